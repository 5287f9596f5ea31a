import { useRef, useState } from 'react';

import { useCurrentDialog } from '../context/DialogContext';
import { useRunAction } from './useRunAction';

/**
 * Returns `submitAction(thunk, hapticGrade)`, which closes the sheet and resolves
 * to true on success. A refusal goes to `onError`, or else to `error`. Calls made
 * while one is pending are ignored, so slow storage cannot double an entry.
 */
export const useSheetSubmit = onError => {
  const runAction = useRunAction();
  const { closeDialog } = useCurrentDialog();
  const [error, setError] = useState(null);
  const isPendingRef = useRef(false);

  const submitAction = async (thunk, hapticGrade) => {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    const result = await runAction(thunk, hapticGrade);
    isPendingRef.current = false;
    if (result.error) {
      (onError ?? setError)(result.error);
      return false;
    }
    closeDialog();
    return true;
  };

  return { submitAction, error };
};
