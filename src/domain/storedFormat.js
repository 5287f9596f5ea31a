import * as v from 'valibot';

import { LIST_KINDS } from '../constants/defaultLists';
import {
  APPEARANCE_OPTIONS,
  TEXT_SCALE_OPTIONS,
} from '../constants/displayOptions';
import { EVENT_TYPES } from '../constants/eventTypes';
import { OUTCOMES } from '../constants/outcomes';
import { METRONOME_SOUNDS, SETTING_RANGES } from './settings';

export const SCHEMA_VERSION = 1;

// Times are compared as strings, so only the form of toISOString is valid.
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const timeSchema = v.custom(
  value =>
    typeof value === 'string' &&
    ISO_TIME_PATTERN.test(value) &&
    !Number.isNaN(Date.parse(value)),
);
const outcomeSchema = v.nullable(v.picklist(OUTCOMES));

const createRangeSchema = ({ min, max }) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const cprIntervalSchema = createRangeSchema(SETTING_RANGES.cprIntervalSec);

// Objects are loose: a field written by a newer release survives an edit.
const codeSchema = v.looseObject({
  id: v.string(),
  status: v.picklist(['active', 'saved']),
  startedAt: timeSchema,
  endedAt: v.nullable(timeSchema),
  outcome: outcomeSchema,
  label: v.string(),
  cprCycles: v.number(),
  shockCount: v.number(),
  epiCount: v.number(),
  cprRunning: v.boolean(),
  cprSegmentStartedAt: v.nullable(timeSchema),
  cprAccumulatedMs: v.number(),
  lastShockAt: v.nullable(timeSchema),
  lastEpiAt: v.nullable(timeSchema),
  updatedAt: timeSchema,
  utcOffsetMin: v.number(),
  editedAt: v.nullable(timeSchema),
  isPractice: v.boolean(),
  initialCprIntervalSec: cprIntervalSchema,
  cprIntervalChanges: v.array(
    v.looseObject({ at: timeSchema, intervalSec: cprIntervalSchema }),
  ),
  lastEnteredEventId: v.nullable(v.string()),
  silentModeWarning: v.picklist(['pending', 'shown', 'overridden']),
  revisions: v.array(
    v.looseObject({
      replacedAt: timeSchema,
      startedAt: timeSchema,
      utcOffsetMin: v.number(),
      endedAt: v.nullable(timeSchema),
      outcome: outcomeSchema,
      label: v.string(),
    }),
  ),
});

const eventsSchema = v.array(
  v.looseObject({
    id: v.string(),
    codeId: v.string(),
    at: timeSchema,
    offsetMs: v.number(),
    type: v.picklist(EVENT_TYPES),
    label: v.string(),
    detail: v.string(),
    editedAt: v.nullable(timeSchema),
    voided: v.boolean(),
    createdAt: timeSchema,
    utcOffsetMin: v.number(),
    restartsCycle: v.boolean(),
    isBackdated: v.boolean(),
    revisions: v.array(
      v.looseObject({
        replacedAt: timeSchema,
        at: timeSchema,
        utcOffsetMin: v.number(),
        label: v.string(),
        detail: v.string(),
      }),
    ),
  }),
);

const listItemsSchema = v.array(
  v.looseObject({
    id: v.string(),
    kind: v.picklist(LIST_KINDS),
    name: v.string(),
    order: v.number(),
    hidden: v.boolean(),
    isDefault: v.boolean(),
    dosePresets: v.array(v.string()),
  }),
);

const settingsSchema = v.looseObject({
  metronomeBpm: createRangeSchema(SETTING_RANGES.metronomeBpm),
  metronomeSound: v.picklist(METRONOME_SOUNDS),
  cprIntervalSec: cprIntervalSchema,
  epiIntervalSec: createRangeSchema(SETTING_RANGES.epiIntervalSec),
  vibrate: v.boolean(),
  clock24h: v.boolean(),
  restartCycleOnRhythmOrShock: v.boolean(),
  shockEnergies: v.array(v.number()),
  epiDoseText: v.string(),
  appearance: v.picklist(APPEARANCE_OPTIONS.map(({ value }) => value)),
  textScale: v.picklist(TEXT_SCALE_OPTIONS.map(({ value }) => value)),
  isAlertPromptDismissed: v.boolean(),
});

/** Returns a parser that throws on invalid JSON or on a value of the wrong shape. */
const createParser = schema => json => {
  const value = JSON.parse(json);
  v.assert(schema, value);
  return value;
};

export const parseStoredCode = createParser(codeSchema);
export const parseStoredEvents = createParser(eventsSchema);
export const parseStoredListItems = createParser(listItemsSchema);
export const parseStoredSettings = createParser(settingsSchema);
