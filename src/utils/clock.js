// Each timer changes at its own fraction of a second.
const TICK_INTERVAL_MS = 200;

const listeners = new Set();
let intervalId = null;

export const emitTick = () => listeners.forEach(listener => listener());

/** Calls `listener` on each tick. The clock runs only while it has a listener. */
export const subscribeToClock = listener => {
  listeners.add(listener);
  intervalId ??= setInterval(emitTick, TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(intervalId);
      intervalId = null;
    }
  };
};
