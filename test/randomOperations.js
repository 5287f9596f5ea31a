import fc from 'fast-check';

import { OUTCOMES } from '../src/constants/outcomes';
import {
  correctEndTime,
  correctOutcome,
  correctStartTime,
} from '../src/domain/commands/codeCorrections';
import {
  addEarlierEvent,
  correctEvent,
  removeEvent,
} from '../src/domain/commands/eventCorrections';
import {
  endCode,
  endCodeAtLastEvent,
  reopenCode,
  resumeCode,
} from '../src/domain/commands/lifecycleCommands';
import {
  logDueCycles,
  logEvent,
  logNote,
  undoEvent,
} from '../src/domain/commands/liveCommands';

const DRAFTS = [
  ...[
    'cpr_start',
    'cpr_pause',
    'cpr_restart',
    'shock',
    'epi',
    'rosc',
    'rearrest',
  ].map(type => ({ type })),
  { type: 'rhythm', label: 'VF' },
  { type: 'medication', label: 'Amiodarone', detail: '300 mg' },
  { type: 'reversible_cause', label: 'Hypoxia', detail: 'Suspected' },
];

const getPastTime = ageSec => ({
  atMs: Date.now() - ageSec * 1000,
  utcOffsetMin: 0,
});

/** Each returns `[command, params]` for a random input and an event chosen by it. */
export const COMMAND_FACTORIES = {
  logEvent: ({ draft }) => [logEvent, draft],
  logNote: () => [logNote, { detail: 'Note' }],
  logDueCycles: () => [logDueCycles],
  undoEvent: (_input, eventId) => [undoEvent, { eventId }],
  removeEvent: (_input, eventId) => [removeEvent, { eventId }],
  correctEvent: ({ ageSec }, eventId) => [
    correctEvent,
    { eventId, time: getPastTime(ageSec), movesStart: true },
  ],
  addEarlierEvent: ({ draft, ageSec }) => [
    addEarlierEvent,
    { draft, time: getPastTime(ageSec), movesStart: true },
  ],
  addEarlierPause: ({ ageSec }) => [
    addEarlierEvent,
    {
      draft: { type: 'cpr_pause' },
      time: getPastTime(ageSec + 9),
      closingTime: getPastTime(ageSec),
    },
  ],
  correctStartTime: ({ ageSec }) => [correctStartTime, getPastTime(ageSec)],
  correctEndTime: ({ ageSec }) => [correctEndTime, getPastTime(ageSec)],
  correctOutcome: ({ outcome }) => [correctOutcome, { outcome }],
  endCode: ({ outcome }) => [endCode, { outcome }],
  endCodeAtLastEvent: ({ outcome }) => [endCodeAtLastEvent, { outcome }],
  reopenCode: () => [reopenCode],
  resumeCode: () => [resumeCode],
};

const OPERATION_WEIGHTS = {
  ...Object.fromEntries(Object.keys(COMMAND_FACTORIES).map(name => [name, 1])),
  logEvent: 10,
  stepClock: 7,
  setStorageMode: 3,
  relaunch: 2,
  startCode: 2,
  deleteCode: 1,
  setCprInterval: 1,
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  draft: fc.constantFrom(...DRAFTS),
  outcome: fc.constantFrom(...OUTCOMES),
  ageSec: fc.nat(400),
  eventIndex: fc.nat(3),
  clockStepMs: fc.constantFrom(
    1,
    900,
    2500,
    9000,
    61_000,
    120_000,
    250_000,
    7_300_000,
    -5000,
    -400_000,
  ),
  storageMode: fc.constantFrom('ok', 'ok', 'failing', 'stalled'),
  cprIntervalSec: fc.constantFrom(60, 120, 300),
});

export const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: 5,
  maxLength: 40,
  size: 'max',
});
