import { useCallback, useRef, useSyncExternalStore } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { selectActiveRecord } from '../store/selectors';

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

/** Renders again only when `getValue()` is no longer shallowly equal. */
const useSubscribedValue = (subscribe, getValue) => {
  const valueRef = useRef();
  return useSyncExternalStore(subscribe, () => {
    const value = getValue();
    if (!shallowEqual(value, valueRef.current)) {
      valueRef.current = value;
    }
    return valueRef.current;
  });
};

/** Returns `getValue(nowMs)`, checked on each tick. The clock runs only while in use. */
export const useClockValue = getValue =>
  useSubscribedValue(subscribeToClock, () => getValue(Date.now()));

/** Returns `getValue(activeRecord, nowMs)`, checked on each tick and store change. */
export const useLiveValue = getValue => {
  const store = useStore();
  const subscribe = useCallback(
    listener => {
      const unsubscribeFromClock = subscribeToClock(listener);
      const unsubscribeFromStore = store.subscribe(listener);
      return () => {
        unsubscribeFromClock();
        unsubscribeFromStore();
      };
    },
    [store],
  );
  return useSubscribedValue(subscribe, () => {
    // Null between the end of the code and the unmounting of the live screen.
    const record = selectActiveRecord(store.getState());
    return record && getValue(record, Date.now());
  });
};
