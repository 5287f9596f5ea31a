import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../config/theme';
import { formatKeyTimes } from '../../domain/keyTimes';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import StatGrid from '../common/StatGrid';

/** Keeps "1 mg" and "at 02:40" each on one line. */
const insertNonBreakingSpaces = text => text.replace(/(\d|\bat) /g, '$1\u00A0');

const KeyTimesCard = ({ record }) => {
  const { stats, series } = formatKeyTimes(record);
  return (
    <Card isPadded>
      <Row style={styles.header}>
        <AppText role="heading" variant="title">
          Key times
        </AppText>
        <AppText variant="secondary">as logged</AppText>
      </Row>
      <StatGrid
        stats={stats.map(stat => ({
          ...stat,
          testID: `metric-${stat.id}`,
        }))}
      />
      <Divider bold />
      {series.map(({ id, label, value }) => (
        <View key={id} accessible style={styles.series}>
          <AppText variant="label" style={styles.seriesText}>
            {label}
          </AppText>
          <AppText
            testID={`metric-${id}`}
            variant="control"
            style={styles.seriesText}
          >
            {insertNonBreakingSpaces(value)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  // A long value wraps below its label.
  series: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
  },
  seriesText: { maxWidth: '100%' },
});

export default KeyTimesCard;
