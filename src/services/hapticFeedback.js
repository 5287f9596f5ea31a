import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

const HAPTIC_TYPES = {
  light: 'impactLight',
  medium: 'impactMedium',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
};

// Four pulses. Android alternates delays and durations; iOS lists the delays
// between pulses of a fixed duration.
const ANDROID_ALERT_PATTERN_MS = [0, 500, 200, 500, 200, 500, 200, 500];
const IOS_ALERT_PATTERN_MS = [0, 700, 700, 700];

export const hapticFeedback = {
  triggerHaptic: grade => trigger(HAPTIC_TYPES[grade]),
  vibrateAlert: () =>
    Vibration.vibrate(
      Platform.OS === 'ios' ? IOS_ALERT_PATTERN_MS : ANDROID_ALERT_PATTERN_MS,
    ),
};
