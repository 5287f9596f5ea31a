import '../../../test/nativeModules';

import { NativeModules, Platform, Vibration } from 'react-native';

import { hapticFeedback } from '../hapticFeedback';

test('maps a grade to a native haptic type', () => {
  hapticFeedback.triggerHaptic('heavy');

  expect(NativeModules.RNHapticFeedback.trigger.mock.lastCall[0]).toBe(
    'impactHeavy',
  );
});

test('vibrates an alert as four pulses, in the pattern format of the platform', () => {
  hapticFeedback.vibrateAlert();

  expect(Vibration.vibrate).toHaveBeenCalledWith(
    Platform.select({
      ios: [0, 700, 700, 700],
      android: [0, 500, 200, 500, 200, 500, 200, 500],
    }),
  );
});
