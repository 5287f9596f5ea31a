import { createKeyValueStorage } from '../../src/services/keyValueStorage';
import BrowserAudioPlayer from './BrowserAudioPlayer';
import { createBrowserFileServices } from './browserFiles';
import { createBrowserNotificationScheduler } from './browserNotifications';

const createWakeLock = () => {
  let request = null;
  return {
    acquireLock: () => {
      // The browser refuses a hidden page and an insecure origin.
      request = navigator.wakeLock?.request().catch(() => null);
    },
    releaseLock: async () => (await request)?.release(),
  };
};

export const createBrowserServices = () => ({
  ...createBrowserFileServices(),
  AudioPlayer: BrowserAudioPlayer,
  keyValueStorage: createKeyValueStorage(),
  notificationScheduler: createBrowserNotificationScheduler(),
  screenWakeLock: createWakeLock(),
  hapticFeedback: {
    // A browser has no tap haptics.
    triggerHaptic: () => {},
    vibrateAlert: () => navigator.vibrate?.([500, 200, 500, 200, 500]),
  },
  silentModeMonitor: {
    // A browser cannot detect silent mode, so a `soundstate` event simulates it.
    subscribeToSoundState: listener => {
      const handleEvent = event => listener(event.detail);
      addEventListener('soundstate', handleEvent);
      return () => removeEventListener('soundstate', handleEvent);
    },
  },
  systemSettings: {
    openAppSettings: () =>
      alert('In the preview, use the browser’s site settings.'),
  },
});
