import '../../../test/nativeModules';

import { DeviceEventEmitter, Platform } from 'react-native';

import { createSilentModeMonitor } from '../silentModeMonitor';

const SILENT_EVENT = Platform.select({
  ios: { isMuted: true },
  android: { status: true, mode: 'VIBRATE' },
});

/** Subscribes, emits one native event, and returns the last reported state. */
const getStateAfterEvent = async (monitor, eventName, payload) => {
  const listener = jest.fn();
  const unsubscribe = monitor.subscribeToSoundState(listener);
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit(eventName, payload);
  unsubscribe();
  return listener.mock.lastCall[0];
};

test.each([
  ['RNVMSilentEvent', SILENT_EVENT, true, false],
  [
    'RNVMSilentEvent',
    Platform.select({
      ios: { isMuted: false },
      android: { status: true, mode: 'MUTED' },
    }),
    false,
    false,
  ],
  ['RNVMEventVolume', { volume: 0 }, false, true],
  ['RNVMEventVolume', { volume: 0, type: 'ring' }, false, false],
])(
  'reports %s %j as isSilentMode %s and isVolumeZero %s',
  async (eventName, payload, isSilentMode, isVolumeZero) => {
    expect(
      await getStateAfterEvent(createSilentModeMonitor(), eventName, payload),
    ).toEqual({ isSilentMode, isVolumeZero });
  },
);

test('a second subscription starts from the last known state', async () => {
  const monitor = createSilentModeMonitor();
  await getStateAfterEvent(monitor, 'RNVMSilentEvent', SILENT_EVENT);

  expect(
    await getStateAfterEvent(monitor, 'RNVMEventVolume', { volume: 1 }),
  ).toMatchObject({ isSilentMode: true });
});
