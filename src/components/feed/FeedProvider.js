import { useCurrentDialog } from '../../context/DialogContext';
import { FeedContext } from '../../context/FeedContext';
import { isUserEvent } from '../../domain/events';
import { findUndoableEvent } from '../../domain/undo';
import { useLiveValue } from '../../hooks/useLiveValue';

/** Only cycle rows have a known height, so any other row above may hide `event`. */
const isRowVisible = (events, event, visibleRowCount) => {
  const laterEvents = events
    .slice(events.lastIndexOf(event) + 1)
    .filter(({ voided }) => !voided);
  return laterEvents.length < visibleRowCount && !laterEvents.some(isUserEvent);
};

/**
 * Provides what the feed updates after a new row is shown:
 * - `events`, as of the last clock tick;
 * - `promptEventId`, the event whose joules prompt has taken over its buttons;
 * - `rowUndoEvent` or, if its row is out of view, `headerUndoEvent`.
 */
const FeedProvider = ({ visibleRowCount, children }) => {
  const promptEventId = useCurrentDialog()?.eventId;
  const feedState = useLiveValue((record, nowMs) => {
    const { events } = record;
    const event = findUndoableEvent(record, nowMs);
    if (event === null || event.id === promptEventId) {
      return { events, promptEventId };
    }
    return isRowVisible(events, event, visibleRowCount)
      ? { events, promptEventId, rowUndoEvent: event }
      : { events, promptEventId, headerUndoEvent: event };
  });

  return <FeedContext value={feedState}>{children}</FeedContext>;
};

export default FeedProvider;
