// Mocks the native half of each library, so that its own JavaScript runs.
// Import this before any module that loads one of the libraries.
import { NativeModules } from 'react-native';

const mockResolved = value => jest.fn(async () => value);

const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

const storedValues = new Map();

Object.assign(NativeModules, {
  RNAsyncStorage: {
    getKeys: async () => [...storedValues.keys()],
    getValues: async (_databaseName, keys) =>
      keys.map(key => ({ key, value: storedValues.get(key) ?? null })),
    setValues: jest.fn(async (_databaseName, entries) =>
      entries.forEach(({ key, value }) => storedValues.set(key, value)),
    ),
    removeValues: async (_databaseName, keys) =>
      keys.forEach(key => storedValues.delete(key)),
  },
  ReactNativeFs: {
    ...createEmitterMethods(),
    getConstants: () => ({
      CachesDirectoryPath: '/cache',
      LibraryDirectoryPath: '/Library',
    }),
    exists: mockResolved(false),
    mkdir: mockResolved(),
    moveFile: mockResolved(),
    unlink: mockResolved(),
    writeFile: mockResolved(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: mockResolved(false),
    open: mockResolved({ success: true }),
  },
  HtmlToPdf: { convert: mockResolved({ filePath: '/tmp/PDF_8f2c.pdf' }) },
  RNHapticFeedback: { trigger: jest.fn() },
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  VolumeManager: {
    ...createEmitterMethods(),
    getVolume: mockResolved({ volume: 0.5 }),
  },
  VolumeManagerSilentListener: {
    ...createEmitterMethods(),
    registerObserver: jest.fn(),
    unregisterObserver: jest.fn(),
  },
  NotifeeApiModule: {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: mockResolved(),
    cancelDisplayedNotifications: mockResolved(),
    cancelTriggerNotificationsWithIds: mockResolved(),
    createChannels: mockResolved(),
    createTriggerNotification: mockResolved(),
    getInitialNotification: mockResolved(null),
    getNotificationSettings: mockResolved({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    getTriggerNotificationIds: mockResolved([]),
    requestPermission: mockResolved({ authorizationStatus: 0 }),
  },
});

afterEach(() => {
  storedValues.clear();
  jest.clearAllMocks();
});
