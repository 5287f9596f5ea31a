import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import { subscribeToClock } from '../utils/clock';

/** Returns `getValue(nowMs)`, and renders again on a tick at which it is not shallowly equal. */
export const useClockValue = getValue => {
  const valueRef = useRef();
  return useSyncExternalStore(subscribeToClock, () => {
    const value = getValue(Date.now());
    if (!shallowEqual(value, valueRef.current)) {
      valueRef.current = value;
    }
    return valueRef.current;
  });
};
