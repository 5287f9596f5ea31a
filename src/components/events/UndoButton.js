import { undoEvent } from '../../domain/commands/liveCommands';
import { useRunAction } from '../../hooks/useRunAction';
import { runCommand } from '../../store/thunks/codeThunks';
import Button from '../common/Button';

const UndoButton = ({ event, remainingSec, onUndone, style }) => {
  const runAction = useRunAction();

  const handlePress = async () => {
    await runAction(runCommand(event.codeId, undoEvent, { eventId: event.id }));
    onUndone?.();
  };

  return (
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
