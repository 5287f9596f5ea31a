import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../config/theme';
import Card from './Card';

const CARD_COUNT = 4;
const LINE_WIDTHS = ['55%', '30%', '80%'];

const Skeleton = ({ label }) => {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} isPadded>
          {LINE_WIDTHS.map(width => (
            <View
              key={width}
              style={[
                styles.line,
                { width, backgroundColor: colors.neutralContainer },
              ]}
            />
          ))}
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: 'hidden',
  },
  line: { height: 12, borderRadius: 6 },
});

export default Skeleton;
