import { StyleSheet } from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

const TimerLabel = ({ text, icon, color, size }) => (
  <Row gap={3} style={styles.row}>
    {icon !== undefined && <Icon name={icon} size={size + 1} color={color} />}
    <AppText
      variant="label"
      size={size}
      color={color}
      numberOfLines={1}
      style={styles.row}
    >
      {text}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  row: { flexShrink: 1 },
});

export default TimerLabel;
