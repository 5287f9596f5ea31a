import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { formatEventClockTime } from '../../domain/events';
import { selectClock24h } from '../../store/selectors';
import AppText from '../common/AppText';

const EventClockTime = ({ event }) => {
  const clock24h = useSelector(selectClock24h);
  return (
    <AppText variant="secondary" maxScale={1} style={styles.time}>
      {formatEventClockTime(event, clock24h)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  time: { paddingRight: 8 },
});

export default EventClockTime;
