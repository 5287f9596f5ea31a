import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import AudioPlayer from '../AudioPlayer';

const renderPlayer = () => {
  const calledNames = [];
  const handlers = Object.fromEntries(
    ['onPlay', 'onInterruption', 'onUserPause', 'onError'].map(name => [
      name,
      () => calledNames.push(name),
    ]),
  );
  render(
    <AudioPlayer
      url="file:///cache/click_110.wav"
      isMuted={false}
      {...handlers}
    />,
  );
  return {
    calledNames,
    nativeProps: screen.UNSAFE_getByType('RCTVideo').props,
  };
};

test('loops the local file in the background', () => {
  expect(renderPlayer().nativeProps).toMatchObject({
    src: { uri: 'file:///cache/click_110.wav', isNetwork: false },
    repeat: true,
    playInBackground: true,
    showNotificationControls: Platform.OS === 'android',
  });
});

test.each([
  [{ isPlaying: true, isSeeking: false }, 'onPlay'],
  [{ isPlaying: false, isSeeking: true }, 'onInterruption'],
  [
    { isPlaying: false, isSeeking: false },
    Platform.select({ android: 'onUserPause', ios: 'onInterruption' }),
  ],
])('maps the playback state %j to %s', (nativeEvent, expectedName) => {
  const { calledNames, nativeProps } = renderPlayer();

  nativeProps.onVideoPlaybackStateChanged({ nativeEvent });

  expect(calledNames).toEqual([expectedName]);
});

test('reports a native error', () => {
  const { calledNames, nativeProps } = renderPlayer();

  nativeProps.onVideoError({ nativeEvent: { error: {} } });

  expect(calledNames).toEqual(['onError']);
});
