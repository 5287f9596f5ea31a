import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useUndo } from '../../hooks/useUndo';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

/** Undo for an `event` whose row is out of view. It names that event. */
const HeaderUndoButton = ({ event }) => {
  const { remainingSec, runUndo } = useUndo(event);
  const { isCompact } = useWindowLayout();
  const label = `Undo ${Math.max(1, remainingSec)}`;

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={`Removes ${event.label}`}
      background="primaryContainer"
      onPress={runUndo}
      style={styles.button}
    >
      <Row gap={SPACING.xs}>
        {!isCompact && <Icon name="undo-variant" size={16} />}
        <AppText
          variant="control"
          color="primary"
          maxScale={1}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </Row>
      <AppText variant="caption" size={12} maxScale={1} numberOfLines={1}>
        {event.label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

export default HeaderUndoButton;
