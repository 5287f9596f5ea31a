import { undoEvent } from '../domain/commands/liveCommands';
import { getUndoRemainingSec } from '../domain/undo';
import { runCommand } from '../store/thunks/codeThunks';
import { useClockValue } from './useClockValue';
import { useRunAction } from './useRunAction';

/** Returns the seconds left to undo `event`, and the function that undoes it. */
export const useUndo = event => {
  const runAction = useRunAction();
  const remainingSec = useClockValue(nowMs =>
    getUndoRemainingSec(event, nowMs),
  );
  const runUndo = () =>
    runAction(runCommand(event.codeId, undoEvent, { eventId: event.id }));
  return { remainingSec, runUndo };
};
