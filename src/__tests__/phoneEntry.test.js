import '../../test/nativeModules';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { advanceTime, pressButtons, pressElement } from '../../test/renderApp';

const { NotifeeApiModule, ReactNativeFs, ReactNativeKCKeepAwake, RNShare } =
  NativeModules;

describe('a code run in the app that index.js registers', () => {
  let DeviceApp;
  let playedUri;

  beforeAll(() => {
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getComponent] = registerComponent.mock.calls.find(
      ([name]) => name === 'Pulsemark',
    );
    DeviceApp = getComponent();
  });

  beforeEach(async () => {
    render(<DeviceApp />);
    await advanceTime(0);
    await pressButtons('Start with CPR in progress', 'Epinephrine');
    await pressElement(screen.getByTestId('metronome-toggle'));
    playedUri = screen.UNSAFE_getByType('RCTVideo').props.src.uri;
    await pressButtons('End code', 'ROSC', 'Export CSV');
  });

  test('plays the cached metronome track', () => {
    expect(playedUri).toBe('file:///cache/metronome/click_110.wav');
  });

  test('writes its CSV to the file system', () => {
    const [, base64] = ReactNativeFs.writeFile.mock.lastCall;

    expect(atob(base64)).toContain('00:00,14:02:00,epi,Epinephrine');
  });

  test('opens the share sheet', () => {
    expect(RNShare.open).toHaveBeenCalledTimes(1);
  });

  test('schedules notifications', () => {
    expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalled();
  });

  test('acquires and releases the wake lock', () => {
    expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(1);
    expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalledTimes(1);
  });
});
