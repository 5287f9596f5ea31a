export const REPEAT_WINDOW_MS = 1000;

const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_DISTANCE = 24;

const isRepeat = (previous, press) => {
  const elapsedMs = press.timeMs - previous.timeMs;
  if (elapsedMs < 0 || elapsedMs >= previous.repeatWindowMs) {
    return false;
  }
  if (press.controlId === previous.controlId) {
    return true;
  }
  // The first tap replaced its control, so the second landed on another one.
  const distance = Math.hypot(press.x - previous.x, press.y - previous.y);
  // A press from a keyboard or a screen reader has no position.
  const isTouch = press.x > 0 || press.y > 0;
  return isTouch && elapsedMs < DOUBLE_TAP_MS && distance < DOUBLE_TAP_DISTANCE;
};

export const createPressFilter = () => {
  let previous = null;
  return {
    /**
     * Returns false for the second half of a double tap. `press` is
     * `{ controlId, timeMs, x, y, repeatWindowMs }`.
     */
    acceptPress: press => {
      if (previous !== null && isRepeat(previous, press)) {
        return false;
      }
      previous = press;
      return true;
    },
    resetFilter: () => {
      previous = null;
    },
  };
};
