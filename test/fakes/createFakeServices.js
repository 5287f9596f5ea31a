import { createFakeAudioServices } from './fakeAudio';
import { createFakeFileServices } from './fakeFiles';
import { createFakeStorage } from './fakeStorage';

const createFakeNotificationScheduler = () => {
  const scheduler = {
    permission: 'granted',
    permissionAnswer: 'granted',
    alerts: [],
    options: null,
    pressAlert: null,
    getPermission: async () => scheduler.permission,
    requestPermission: jest.fn(async () => {
      scheduler.permission = scheduler.permissionAnswer;
      return scheduler.permission;
    }),
    replaceAlerts: async (alerts, options) =>
      Object.assign(scheduler, { alerts, options }),
    removeDeliveredAlerts: jest.fn(),
    subscribeToPresses: listener => {
      scheduler.pressAlert = listener;
      return () => {};
    },
  };
  return scheduler;
};

const createFakeWakeLock = () => {
  const wakeLock = {
    isHeld: false,
    acquireLock: () => Object.assign(wakeLock, { isHeld: true }),
    releaseLock: () => Object.assign(wakeLock, { isHeld: false }),
  };
  return wakeLock;
};

export const createFakeServices = entries => ({
  ...createFakeAudioServices(),
  ...createFakeFileServices(),
  hapticFeedback: { triggerHaptic: jest.fn(), vibrateAlert: jest.fn() },
  keyValueStorage: createFakeStorage(entries),
  notificationScheduler: createFakeNotificationScheduler(),
  screenWakeLock: createFakeWakeLock(),
  systemSettings: { openAppSettings: jest.fn() },
});
