import { useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Video from 'react-native-video';

/**
 * Loops the audio file at `url`, also in the background. Calls `onPlay` when
 * sound starts, `onInterruption` when the system stops it, and `onUserPause` for
 * a pause from the Android media notification.
 */
const AudioPlayer = ({
  url,
  isMuted,
  onPlay,
  onInterruption,
  onUserPause,
  onError,
}) => {
  const isAndroid = Platform.OS === 'android';
  const source = useMemo(
    () => ({
      uri: url,
      metadata: { title: 'CPR metronome', artist: 'Pulsemark' },
    }),
    [url],
  );

  const handlePlaybackStateChange = ({ isPlaying, isSeeking }) => {
    if (isPlaying) {
      onPlay();
    } else if (isAndroid && !isSeeking) {
      // With disableFocus, no other app can pause the player.
      onUserPause();
    } else {
      onInterruption();
    }
  };

  return (
    <Video
      source={source}
      muted={isMuted}
      repeat
      playInBackground
      playWhenInactive
      ignoreSilentSwitch="ignore"
      mixWithOthers="mix"
      disableFocus
      // Starts the foreground service that background audio needs on Android.
      showNotificationControls={isAndroid}
      preventsDisplaySleepDuringVideoPlayback={false}
      onPlaybackStateChanged={handlePlaybackStateChange}
      onError={onError}
      style={styles.player}
    />
  );
};

const styles = StyleSheet.create({
  player: { position: 'absolute', width: 0, height: 0 },
});

export default AudioPlayer;
