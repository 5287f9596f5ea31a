import { useUndo } from '../../hooks/useUndo';
import Button from '../common/Button';

const UndoButton = ({ event, onUndone, style }) => {
  const { label, runUndo } = useUndo(event);

  const handlePress = async () => {
    await runUndo();
    onUndone?.();
  };

  return (
    <Button
      label={label}
      icon="undo-variant"
      variant="tonal"
      isSmall
      onPress={handlePress}
      style={style}
    />
  );
};

export default UndoButton;
