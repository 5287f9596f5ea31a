import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUndo } from '../../hooks/useUndo';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** Undo for an `event` whose row is out of view. It names that event. */
const HeaderUndoButton = ({ event }) => {
  const { label, runUndo } = useUndo(event);
  const description = `${event.label} at ${formatDuration(event.offsetMs)}`;
  useAnnouncement(`Added ${description}.`);

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={`Removes ${description}`}
      background="primaryContainer"
      onPress={runUndo}
      style={styles.button}
    >
      <AppText variant="control" color="primary" maxScale={1} numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="caption" size={12} maxScale={1} numberOfLines={1}>
        {event.label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: 64,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

export default HeaderUndoButton;
