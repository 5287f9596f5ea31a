import { memo, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { getBeatIntervalMs } from '../../domain/metronomeTrack';
import { useIsForeground } from '../../hooks/useIsForeground';
import { selectSettings } from '../../store/selectors';

// Each iteration is rounded to whole frames, so a loop of one beat would drift.
const BEATS_PER_ITERATION = 200;

/** Fills its parent with the theme token `color` on each beat, then fades. */
const BeatFlash = ({ color }) => {
  const { colors } = useTheme();
  const { metronomeBpm } = useSelector(selectSettings);
  const playbackStartMs = useSelector(state => state.device.playbackStartMs);
  const isForeground = useIsForeground();
  const [beatCount] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isForeground) {
      return undefined;
    }
    const intervalMs = getBeatIntervalMs(metronomeBpm);
    const phase = ((Date.now() - (playbackStartMs ?? 0)) / intervalMs) % 1;
    const animation = Animated.loop(
      Animated.timing(beatCount, {
        toValue: phase + BEATS_PER_ITERATION,
        duration: BEATS_PER_ITERATION * intervalMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    beatCount.setValue(phase);
    animation.start();
    return () => animation.stop();
  }, [beatCount, isForeground, metronomeBpm, playbackStartMs]);

  const opacity = Animated.modulo(beatCount, 1).interpolate({
    inputRange: [0, 0.2, 0.6, 1],
    outputRange: [1, 1, 0, 0],
  });

  return (
    <Animated.View
      style={[styles.flash, { backgroundColor: colors[color], opacity }]}
    />
  );
};

const styles = StyleSheet.create({
  flash: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

export default memo(BeatFlash);
