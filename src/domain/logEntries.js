import { formatDate, formatShortClockTime } from '../utils/formatTime';
import { memoizeIncrementally } from '../utils/memoizeIncrementally';
import { formatEventClockTime, isAfterClockChange } from './events';

const createLogEntry = (event, previousEntry) => ({
  event,
  isAfterCode:
    previousEntry !== undefined &&
    (previousEntry.isAfterCode || previousEntry.event.type === 'outcome'),
  isClockChanged: isAfterClockChange(event, previousEntry?.event.at ?? null),
});

/**
 * Returns an entry for each event that is not voided, oldest first, with the
 * facts that depend on its predecessors. Screens and exports both list these.
 */
export const listLogEntries = memoizeIncrementally(
  [],
  (previousEntries, addedEvents) => {
    const entries = previousEntries.slice();
    for (const event of addedEvents) {
      if (!event.voided) {
        entries.push(createLogEntry(event, entries.at(-1)));
      }
    }
    return entries;
  },
);

/** Formats `time` in the offset of `event`, with its date if the code started on another. */
const formatEntryTime = (time, event, clock24h) => {
  const { at, offsetMs, utcOffsetMin } = event;
  const date = formatDate(time, utcOffsetMin);
  const startDate = formatDate(Date.parse(at) - offsetMs, utcOffsetMin);
  const clockTime = formatShortClockTime(time, utcOffsetMin, clock24h);
  return date === startDate ? clockTime : `${date} ${clockTime}`;
};

/** Returns the lower-case flags of a log entry. No flag contains earlier text. */
export const listEntryFlags = (entry, clock24h) => {
  const { event } = entry;
  const [original = event] = event.revisions;
  const isTimeCorrected = original.at !== event.at;
  const isTextEdited = event.revisions.some(
    ({ label, detail }) => label !== event.label || detail !== event.detail,
  );

  const flags = [];
  if (entry.isClockChanged) {
    flags.push('clock changed');
  }
  if (entry.isAfterCode) {
    const time = formatEntryTime(event.at, event, clock24h);
    flags.push(`added after the code, ${time}`);
  }
  if (event.isBackdated && event.type !== 'cpr_cycle') {
    const time = formatEntryTime(event.createdAt, event, clock24h);
    flags.push(`entered later, ${time}`);
  }
  if (isTimeCorrected) {
    const time = formatEventClockTime(original, clock24h);
    flags.push(`time corrected, was ${time}`);
  }
  if (isTextEdited) {
    flags.push(`edited ${formatEntryTime(event.editedAt, event, clock24h)}`);
  }
  return flags;
};
