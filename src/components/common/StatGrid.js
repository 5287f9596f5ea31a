import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import AppText from './AppText';

const MAX_LARGE_VALUE_LENGTH = 8;

/** Shows `{ label, value, testID }` figures in three columns. */
const StatGrid = ({ stats }) => (
  <View style={styles.grid}>
    {stats.map(({ label, value, testID }) => (
      <View key={label} accessible style={styles.cell}>
        <AppText variant="label">{label}</AppText>
        <AppText
          testID={testID}
          weight="semiBold"
          size={String(value).length > MAX_LARGE_VALUE_LENGTH ? 16 : 22}
        >
          {value}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: {
    width: '33.3%',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
});

export default StatGrid;
