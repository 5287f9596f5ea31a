import { logActiveCodeEvent } from '../store/thunks/codeThunks';
import { useRunAction } from './useRunAction';

/** Returns a function that logs an event draft on the active code. */
export const useLogEvent = () => {
  const runAction = useRunAction();
  return (draft, hapticGrade) =>
    runAction(logActiveCodeEvent(draft), hapticGrade);
};
