import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import BeatFlash from './BeatFlash';

const MESSAGE = 'Audio unavailable.';

/** Replaces the sound, so it also animates when reduced motion is on. */
const VisualPulse = ({ height }) => {
  useAnnouncement(MESSAGE);
  return (
    <Card
      testID="visual-pulse"
      background="primaryContainer"
      border="primary"
      style={[styles.card, { height }]}
    >
      <AppText variant="control" style={styles.message}>
        {MESSAGE}
      </AppText>
      <View style={styles.flash}>
        <Icon name="metronome" size={18} />
        <BeatFlash color="primary" />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexShrink: 1,
    minHeight: 23,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  message: { alignSelf: 'center', paddingHorizontal: SPACING.md },
  flash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default VisualPulse;
