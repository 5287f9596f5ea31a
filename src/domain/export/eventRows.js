import { formatDuration } from '../../utils/formatTime';
import { formatEventClockTime } from '../events';
import { listEntryFlags, listLogEntries } from '../logEntries';

/** Returns the events to export, oldest first, with formatted times and flags. */
export const listEventRows = (events, clock24h) =>
  listLogEntries(events).map(entry => {
    const { event } = entry;
    return {
      event,
      elapsed: formatDuration(event.offsetMs),
      clockTime: formatEventClockTime(event, clock24h),
      flags: listEntryFlags(entry, clock24h),
    };
  });

export const formatFlags = flags =>
  flags.length === 0 ? '' : `[${flags.join('; ')}]`;
