import AudioPlayer from './AudioPlayer';
import { fileCache } from './fileCache';
import { fileSharing } from './fileSharing';
import { hapticFeedback } from './hapticFeedback';
import { createKeyValueStorage } from './keyValueStorage';
import { createNotificationScheduler } from './notificationScheduler';
import { pdfRenderer } from './pdfRenderer';
import { screenWakeLock } from './screenWakeLock';
import { createSilentModeMonitor } from './silentModeMonitor';
import { systemSettings } from './systemSettings';

export const createDeviceServices = () => ({
  AudioPlayer,
  fileCache,
  fileSharing,
  hapticFeedback,
  keyValueStorage: createKeyValueStorage(),
  notificationScheduler: createNotificationScheduler(),
  pdfRenderer,
  screenWakeLock,
  silentModeMonitor: createSilentModeMonitor(),
  systemSettings,
});
