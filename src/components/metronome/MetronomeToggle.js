import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { RADIUS, SPACING } from '../../config/theme';
import {
  selectIsInRosc,
  selectIsMetronomeMuted,
  selectIsMetronomeRunning,
  selectSettings,
} from '../../store/selectors';
import { metronomeSwitched } from '../../store/slices/activeCodeSlice';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import BeatFlash from './BeatFlash';

const MetronomeToggle = () => {
  const isInRosc = useSelector(selectIsInRosc);
  const dispatch = useDispatch();
  const { isMotionReduced } = useTheme();
  const { metronomeBpm } = useSelector(selectSettings);
  const isRunning = useSelector(selectIsMetronomeRunning);
  const isMuted = useSelector(selectIsMetronomeMuted);
  const color = isRunning ? 'onAccent' : 'onHeader';

  return (
    <Touchable
      testID="metronome-toggle"
      role="switch"
      aria-label={`Metronome, ${metronomeBpm} per minute`}
      aria-checked={isRunning}
      disabled={isInRosc}
      background={isRunning ? 'accent' : 'transparent'}
      border={isRunning ? 'accent' : 'headerOutline'}
      onPress={() => dispatch(metronomeSwitched(!isRunning))}
      style={styles.toggle}
    >
      {isRunning && !isMotionReduced && <BeatFlash color="onHeader" />}
      <Icon
        name={isRunning && isMuted ? 'volume-off' : 'metronome'}
        color={color}
      />
      <AppText variant="control" color={color}>
        {metronomeBpm}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});

export default MetronomeToggle;
