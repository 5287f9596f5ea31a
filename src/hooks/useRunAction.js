import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../context/ServicesContext';

/**
 * Returns a function that dispatches a thunk which resolves to `{ value }` or
 * `{ error }`, and confirms the result with a haptic.
 */
export const useRunAction = () => {
  const dispatch = useDispatch();
  const { hapticFeedback } = useServices();
  return useCallback(
    async (thunk, hapticGrade = 'light') => {
      const result = await dispatch(thunk);
      hapticFeedback.triggerHaptic(result.error ? 'error' : hapticGrade);
      return result;
    },
    [dispatch, hapticFeedback],
  );
};
