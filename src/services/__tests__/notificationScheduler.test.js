import '../../../test/nativeModules';

import { AlarmType, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { buildRecord, START_MS } from '../../../test/builders';
import { listUpcomingAlerts } from '../../domain/alertSchedule';
import { createNotificationScheduler } from '../notificationScheduler';

const { NotifeeApiModule } = NativeModules;
const ALERTS = listUpcomingAlerts(
  buildRecord([
    [0.4, 'cpr_start'],
    [0.4, 'epi'],
  ]),
  240,
  START_MS,
  false,
);

/** Returns the `[notification, trigger]` pairs that passed Notifee's validators. */
const scheduleAlerts = async (alerts, { vibrate = true, alarm = 1 } = {}) => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm },
  });
  await createNotificationScheduler().replaceAlerts(alerts, { vibrate });
  return NotifeeApiModule.createTriggerNotification.mock.calls;
};

test.each([
  { vibrate: true, alarm: 1 },
  { vibrate: true, alarm: 0 },
  { vibrate: false, alarm: 1 },
  { vibrate: false, alarm: 0 },
])('all 31 alerts pass validation with %j', async options => {
  expect(await scheduleAlerts(ALERTS, options)).toHaveLength(31);
});

test.each([
  [1, AlarmType.SET_ALARM_CLOCK],
  [
    0,
    Platform.select({
      android: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      ios: AlarmType.SET_ALARM_CLOCK,
    }),
  ],
])(
  'with the exact alarm setting %d, uses alarm type %d',
  async (alarm, expectedType) => {
    const [[, trigger]] = await scheduleAlerts(ALERTS, { alarm });

    expect(trigger.alarmManager.type).toBe(expectedType);
  },
);

test.each([
  [true, { android: 'timer-alerts-vibration', ios: 'default' }],
  [false, { android: 'timer-alerts-sound', ios: undefined }],
])(
  'with vibrate %s, selects the channel or sound %j',
  async (vibrate, expectedValues) => {
    const [[{ android, ios }]] = await scheduleAlerts(ALERTS, { vibrate });

    expect(android?.channelId ?? ios.sound).toBe(expectedValues[Platform.OS]);
  },
);

test('rounds a deadline up to a whole second', async () => {
  const [[, trigger]] = await scheduleAlerts(ALERTS);

  expect(trigger.timestamp - START_MS).toBe(241_000);
});

test('skips a deadline that has passed', async () => {
  jest.setSystemTime(START_MS + 125_000);

  expect(await scheduleAlerts(ALERTS)).toHaveLength(30);
});

test('does not schedule an unchanged alert again', async () => {
  const scheduler = createNotificationScheduler();
  await scheduler.replaceAlerts(ALERTS, { vibrate: true });
  NotifeeApiModule.getTriggerNotificationIds.mockResolvedValueOnce(
    ALERTS.map(alert => alert.id),
  );

  await scheduler.replaceAlerts(ALERTS, { vibrate: true });

  expect(NotifeeApiModule.createTriggerNotification).toHaveBeenCalledTimes(31);
});

test('cancels an alert that an earlier launch scheduled', async () => {
  NotifeeApiModule.getTriggerNotificationIds.mockResolvedValueOnce([
    'epinephrine',
  ]);
  const cancelWithIds = Platform.select({
    android: NotifeeApiModule.cancelAllNotificationsWithIds,
    ios: NotifeeApiModule.cancelTriggerNotificationsWithIds,
  });

  await createNotificationScheduler().replaceAlerts([], { vibrate: true });

  expect(cancelWithIds.mock.lastCall[0]).toEqual(['epinephrine']);
});

test('reports a refused permission as denied', async () => {
  expect(await createNotificationScheduler().requestPermission()).toBe(
    'denied',
  );
});

test('reports a press and ignores a delivery', () => {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToPresses(listener);

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.DELIVERED,
  });
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
  });

  expect(listener).toHaveBeenCalledTimes(1);
});
