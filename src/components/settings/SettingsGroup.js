import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DividedList from '../common/DividedList';

const SettingsGroup = ({ title, children }) => (
  <View style={styles.group}>
    <AppText role="heading" variant="label">
      {title}
    </AppText>
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { overflow: 'hidden' },
});

export default SettingsGroup;
