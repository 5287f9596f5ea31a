import { VolumeManager } from 'react-native-volume-manager';

// The library's other silent mode, MUTED, only means that the media volume is 0.
const SILENT_RINGER_MODES = ['SILENT', 'VIBRATE'];

export const createSilentModeMonitor = () => {
  // Kept between subscriptions: after the first, iOS reports changes only.
  let soundState = { isSilentMode: false, isVolumeZero: false };

  return {
    /** Calls `listener` with `{ isSilentMode, isVolumeZero }`. Returns the unsubscribe function. */
    subscribeToSoundState(listener) {
      const reportChanges = changes => {
        soundState = { ...soundState, ...changes };
        listener(soundState);
      };
      // Android reports every audio stream; iOS reports one, without a type.
      const reportVolume = ({ volume, type = 'music' }) => {
        if (type === 'music') {
          reportChanges({ isVolumeZero: volume === 0 });
        }
      };

      const iosSubscription = VolumeManager.addSilentListener(({ isMuted }) =>
        reportChanges({ isSilentMode: isMuted }),
      );
      const androidSubscription = VolumeManager.addRingerListener(({ mode }) =>
        reportChanges({ isSilentMode: SILENT_RINGER_MODES.includes(mode) }),
      );
      const volumeSubscription = VolumeManager.addVolumeListener(reportVolume);
      VolumeManager.getVolume().then(reportVolume);

      return () => {
        iosSubscription.remove();
        VolumeManager.removeRingerListener(androidSubscription);
        volumeSubscription.remove();
      };
    },
  };
};
