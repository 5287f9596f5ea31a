import { useSelector } from 'react-redux';

import { logEvent } from '../domain/commands/liveCommands';
import { selectActiveCodeId } from '../store/selectors';
import { runCommand } from '../store/thunks/codeThunks';
import { useRunAction } from './useRunAction';

/** Returns a function that logs an event draft on the active code. */
export const useLogEvent = () => {
  const runAction = useRunAction();
  const codeId = useSelector(selectActiveCodeId);
  return (draft, hapticGrade) =>
    runAction(runCommand(codeId, logEvent, draft), hapticGrade);
};
