import { useUndo } from '../../hooks/useUndo';
import Button from '../common/Button';

/** Counts down the undo window of `event`, and renders nothing after it. */
const UndoButton = ({ event, onUndone, style }) => {
  const { remainingSec, runUndo } = useUndo(event);

  const handlePress = async () => {
    await runUndo();
    onUndone?.();
  };

  return remainingSec === 0 ? null : (
    <Button
      label={`Undo ${remainingSec}`}
      icon="undo-variant"
      variant="tonal"
      isSmall
      onPress={handlePress}
      style={style}
    />
  );
};

export default UndoButton;
