import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';

import { SECOND_MS } from '../constants/time';

const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  // A provisional notification makes no sound and skips the lock screen.
  [AuthorizationStatus.PROVISIONAL]: 'denied',
};

// A channel is immutable once created, so each vibration setting has its own.
const SOUND_CHANNEL = {
  id: 'timer-alerts-sound',
  name: 'Timer alerts without vibration',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PUBLIC,
  sound: 'default',
  vibration: false,
};
const VIBRATION_CHANNEL = {
  ...SOUND_CHANNEL,
  id: 'timer-alerts-vibration',
  name: 'Timer alerts with vibration',
  vibration: true,
  // Notifee rejects a pattern that contains 0.
  vibrationPattern: [1, 500, 200, 500, 200, 500, 200, 500],
};

const buildNotification = ({ id, title }, vibrate) => ({
  id,
  title,
  body: 'Tap to open the code.',
  android: {
    channelId: (vibrate ? VIBRATION_CHANNEL : SOUND_CHANNEL).id,
    category: AndroidCategory.ALARM,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    // Android 7 has no channels and reads these from the notification.
    importance: SOUND_CHANNEL.importance,
    visibility: SOUND_CHANNEL.visibility,
    sound: SOUND_CHANNEL.sound,
    ...(vibrate && { vibrationPattern: VIBRATION_CHANNEL.vibrationPattern }),
  },
  ios: {
    // iOS vibrates exactly when a notification has a sound.
    ...(vibrate && { sound: 'default' }),
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: {
      alert: false,
      badge: false,
      banner: false,
      list: false,
      sound: false,
    },
  },
});

const buildTrigger = (atMs, canUseExactAlarms) => ({
  type: TriggerType.TIMESTAMP,
  // iOS truncates to whole seconds, which would alert early.
  timestamp: Math.ceil(atMs / SECOND_MS) * SECOND_MS,
  alarmManager: {
    // Without the permission, Notifee drops an exact alarm and reports no error.
    type: canUseExactAlarms
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  },
});

const toPermission = settings => PERMISSIONS[settings.authorizationStatus];

export const createNotificationScheduler = () => {
  const scheduledRequestsById = new Map();
  const pressListeners = new Set();

  const handleEvent = async ({ type }) => {
    if (type === EventType.PRESS) {
      pressListeners.forEach(listener => listener());
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  const cancelOtherAlerts = async alerts => {
    const scheduledIds = await notifee.getTriggerNotificationIds();
    const obsoleteIds = scheduledIds.filter(id =>
      alerts.every(alert => alert.id !== id),
    );
    for (const id of scheduledRequestsById.keys()) {
      if (obsoleteIds.includes(id) || !scheduledIds.includes(id)) {
        scheduledRequestsById.delete(id);
      }
    }
    if (obsoleteIds.length > 0) {
      await notifee.cancelTriggerNotifications(obsoleteIds);
    }
  };

  const scheduleAlert = async (notification, trigger) => {
    const request = JSON.stringify([notification, trigger]);
    const isUnchanged = scheduledRequestsById.get(notification.id) === request;
    // Notifee throws for a timestamp that has passed.
    if (!isUnchanged && trigger.timestamp > Date.now()) {
      await notifee.createTriggerNotification(notification, trigger);
      scheduledRequestsById.set(notification.id, request);
    }
  };

  return {
    getPermission: () => notifee.getNotificationSettings().then(toPermission),

    requestPermission: () =>
      notifee
        .requestPermission({ badge: false, carPlay: false })
        .then(toPermission),

    /** Makes `alerts` the only scheduled notifications. Calls must not overlap. */
    async replaceAlerts(alerts, { vibrate }) {
      await cancelOtherAlerts(alerts);
      if (alerts.length === 0) {
        return;
      }
      const [{ android }] = await Promise.all([
        notifee.getNotificationSettings(),
        notifee.createChannels([SOUND_CHANNEL, VIBRATION_CHANNEL]),
      ]);
      const canUseExactAlarms =
        android.alarm !== AndroidNotificationSetting.DISABLED;
      for (const alert of alerts) {
        await scheduleAlert(
          buildNotification(alert, vibrate),
          buildTrigger(alert.atMs, canUseExactAlarms),
        );
      }
    },

    removeDeliveredAlerts: () => notifee.cancelDisplayedNotifications(),

    /** Calls `listener` for each tapped alert, including one that launched the app. */
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      notifee.getInitialNotification().then(initialNotification => {
        if (initialNotification) {
          listener();
        }
      });
      return () => pressListeners.delete(listener);
    },
  };
};
