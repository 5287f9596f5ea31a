import { StyleSheet } from 'react-native';

import AppText from '../common/AppText';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

const MedicationRow = ({ item: { name, dosePresets }, onLog, onTypeDose }) => (
  <Row gap={6} style={styles.row}>
    <Touchable
      accessibilityHint="Logs it without a dose"
      onPress={() => onLog(name, '')}
      style={styles.name}
    >
      <AppText variant="title">{name}</AppText>
    </Touchable>
    <Row gap={6} style={styles.doses}>
      {dosePresets.map(dose => (
        <Chip
          key={dose}
          label={dose}
          accessibleName={`${name} ${dose}`}
          variant="tonal"
          onPress={() => onLog(name, dose)}
        />
      ))}
      <IconButton
        icon="pencil-outline"
        label={`Type a dose of ${name}`}
        border="outline"
        onPress={() => onTypeDose(name)}
      />
    </Row>
  </Row>
);

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 2,
  },
  name: { flexGrow: 1, justifyContent: 'center', maxWidth: '100%' },
  doses: { flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});

export default MedicationRow;
