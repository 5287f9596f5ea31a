import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import TitledText from '../common/TitledText';
import Touchable from '../common/Touchable';

/** A title beside a control or value. With `onPress`, the whole row is a button. */
const SettingRow = ({ title, description, onPress, children }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <TitledText
        title={title}
        description={description}
        style={styles.title}
      />
      <Row gap={SPACING.xs} style={styles.control}>
        {children}
        {onPress && (
          <Icon name="chevron-right" size={24} color="secondaryText" />
        )}
      </Row>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  title: { minWidth: 80, paddingVertical: SPACING.xs },
  control: { maxWidth: '100%' },
});

export default SettingRow;
