import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';

const Row = ({ gap = SPACING.sm, style, ...viewProps }) => (
  <View style={[styles.row, { gap }, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});

export default Row;
