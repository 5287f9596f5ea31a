import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import AppText from './AppText';

const MAX_COLUMN_VALUE_LENGTH = 8;

/** Shows `{ label, value, testID }` stats in three columns. A long value gets a row. */
const StatGrid = ({ stats }) => (
  <View style={styles.grid}>
    {stats.map(({ label, value, testID }) => {
      const isLong = String(value).length > MAX_COLUMN_VALUE_LENGTH;
      return (
        <View key={label} accessible style={isLong ? styles.row : styles.cell}>
          <AppText variant="label" maxScale={1}>
            {label}
          </AppText>
          <AppText
            testID={testID}
            weight="semiBold"
            size={isLong ? 18 : 20}
            maxScale={1.15}
          >
            {value}
          </AppText>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { width: '33.3%', justifyContent: 'space-between' },
  row: { width: '100%' },
});

export default StatGrid;
