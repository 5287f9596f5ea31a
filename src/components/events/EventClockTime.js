import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatEventClockTime } from '../../domain/events';
import AppText from '../common/AppText';

const EventClockTime = ({ event, clock24h }) => (
  <AppText variant="secondary" maxScale={1} style={styles.time}>
    {formatEventClockTime(event, clock24h)}
  </AppText>
);

const styles = StyleSheet.create({
  time: { paddingRight: SPACING.sm },
});

export default memo(EventClockTime);
