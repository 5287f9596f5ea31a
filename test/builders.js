import { applyCommand } from '../src/domain/commands/applyCommand';
import {
  createRecord,
  endCode,
} from '../src/domain/commands/lifecycleCommands';
import { logEvent } from '../src/domain/commands/liveCommands';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { serializeRecord } from '../src/store/serializeRecord';

export const START_MS = Date.parse('2027-01-08T14:02:00.000Z');

/** Converts "mm:ss" or a number of seconds to milliseconds. */
export const toOffsetMs = offset => {
  if (typeof offset === 'number') {
    return Math.round(offset * 1000);
  }
  const [minutes, seconds] = offset.split(':').map(Number);
  return (minutes * 60 + seconds) * 1000;
};

export const getTimeMs = offset => START_MS + toOffsetMs(offset);

/** Returns the `time` parameter of a correction. */
export const buildTime = offset => ({
  atMs: getTimeMs(offset),
  utcOffsetMin: 0,
});

let idCount = 0;
const createId = () => {
  idCount += 1;
  return `id-${idCount}`;
};

const buildContext = (
  offset,
  {
    startMs = START_MS,
    utcOffsetMin = 0,
    getUtcOffsetMin = () => utcOffsetMin,
    settings,
  } = {},
) => ({
  nowMs: startMs + toOffsetMs(offset),
  getUtcOffsetMin,
  settings: { ...DEFAULT_SETTINGS, ...settings },
  createId,
});

export const applyCommandAt = (record, offset, command, params, options) =>
  applyCommand(record, command, params, buildContext(offset, options));

/**
 * Applies `steps` through the real commands. A step is `[offset, type, fields]`. The
 * type is an event type, `end` with `{ outcome }`, or a command function.
 */
export const buildRecord = (steps = [], options = {}) => {
  let record = createRecord(
    { isCprInProgress: false },
    buildContext(0, options),
  );
  for (const [offset, type, fields] of steps) {
    const command = type === 'end' ? endCode : type;
    record =
      typeof command === 'function'
        ? applyCommandAt(record, offset, command, fields, options)
        : applyCommandAt(
            record,
            offset,
            logEvent,
            { type, ...fields },
            options,
          );
  }
  return { ...record, code: { ...record.code, ...options.codeFields } };
};

/** Returns the storage entries that the app would have written. */
export const buildEntries = ({ records = [], settings, listItems } = {}) => {
  const entries = Object.assign({}, ...records.map(serializeRecord));
  const activeRecord = records.find(({ code }) => code.status === 'active');
  return {
    ...entries,
    ...(activeRecord && { activeCodeId: activeRecord.code.id }),
    ...(settings && {
      settings: JSON.stringify({ ...DEFAULT_SETTINGS, ...settings }),
    }),
    ...(listItems && { lists: JSON.stringify(listItems) }),
  };
};

/** Returns the offsets, in seconds, of the visible events of `type`. */
export const listOffsetsSec = ({ events }, type) =>
  events
    .filter(event => event.type === type && !event.voided)
    .map(event => event.offsetMs / 1000);

export const findEventId = ({ events }, type, index = 0) =>
  events.filter(event => event.type === type).at(index).id;

/** Returns an active record of `eventCount` identical notes. */
export const buildFullRecord = (eventCount, detail = 'Compressor changed') => {
  const { code, events } = buildRecord([[0, 'note', { detail }]]);
  return {
    code,
    events: Array.from({ length: eventCount }, () => ({
      ...events[0],
      id: createId(),
    })),
  };
};
