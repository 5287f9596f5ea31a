import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectClock24h } from '../../store/selectors';
import { formatClockTime } from '../../utils/formatTime';
import AppText from '../common/AppText';

const EventClockTime = ({ event }) => {
  const clock24h = useSelector(selectClock24h);
  return (
    <AppText variant="secondary" maxScale={1} style={styles.time}>
      {formatClockTime(event.at, event.utcOffsetMin, clock24h)}
    </AppText>
  );
};

const styles = StyleSheet.create({
  time: { paddingRight: 8 },
});

export default EventClockTime;
