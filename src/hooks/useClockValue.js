import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

// Each timer changes at its own fraction of a second.
const TICK_INTERVAL_MS = 200;

const listeners = new Set();
let intervalId = null;

const subscribeToClock = listener => {
  listeners.add(listener);
  intervalId ??= setInterval(
    () => listeners.forEach(notify => notify()),
    TICK_INTERVAL_MS,
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(intervalId);
      intervalId = null;
    }
  };
};

/**
 * Returns `getValue(nowMs)`, and renders again on a clock tick only when that
 * value is no longer shallowly equal. The clock runs only while it has a listener.
 */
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
