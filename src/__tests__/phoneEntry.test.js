import '../../test/nativeModules';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

import { advanceTime, pressButtons, pressElement } from '../../test/renderApp';

const { NotifeeApiModule, ReactNativeFs, ReactNativeKCKeepAwake, RNShare } =
  NativeModules;

test('index.js registers an app that runs a code on the real device services', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Pulsemark',
  );
  const DeviceApp = getComponent();
  render(<DeviceApp />);
  await advanceTime(0);

  await pressButtons('Start with CPR in progress', 'Epinephrine');
  await pressElement(screen.getByTestId('metronome-toggle'));
  expect(screen.UNSAFE_getByType('RCTVideo').props.src.uri).toBe(
    'file:///cache/metronome/click_110.wav',
  );
  await pressButtons('End code', 'ROSC', 'Export CSV');

  const [, base64] = ReactNativeFs.writeFile.mock.lastCall;
  expect(atob(base64)).toContain('00:00,14:02:00,epi,Epinephrine');
  expect(RNShare.open).toHaveBeenCalledTimes(1);
  expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalled();
  expect(ReactNativeKCKeepAwake.activate).toHaveBeenCalledTimes(1);
  expect(ReactNativeKCKeepAwake.deactivate).toHaveBeenCalledTimes(1);
});
