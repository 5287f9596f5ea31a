import { undoEvent } from '../domain/commands/liveCommands';
import { getUndoRemainingSec } from '../domain/undo';
import { runCommand } from '../store/thunks/codeThunks';
import { useClockValue } from './useClockValue';
import { useRunAction } from './useRunAction';

/** Returns `runUndo`, which voids `event`, and a `label` that counts down its undo window. */
export const useUndo = event => {
  const runAction = useRunAction();
  const remainingSec = useClockValue(nowMs =>
    getUndoRemainingSec(event, nowMs),
  );
  const runUndo = () =>
    runAction(runCommand(event.codeId, undoEvent, { eventId: event.id }));
  // The parent can remove the control one tick after the window ends.
  return { label: `Undo ${Math.max(1, remainingSec)}`, runUndo };
};
