import { v4 as createUuid } from 'uuid';

import { DEFAULT_LISTS } from '../src/constants/defaultLists';
import { OUTCOMES } from '../src/constants/outcomes';
import { HOUR_MS, SECOND_MS } from '../src/constants/time';
import { applyCommand } from '../src/domain/commands/applyCommand';
import {
  createRecord,
  endCode,
} from '../src/domain/commands/lifecycleCommands';
import { logEvent } from '../src/domain/commands/liveCommands';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { serializeRecord } from '../src/store/serializeRecord';
import { getUtcOffsetMin } from '../src/utils/time';

const LABELS = [
  'Resus bay 2',
  'Medic 14',
  '',
  'Ward 6 East',
  'ICU bed 3',
  'Night shift drill',
];
const NOTES = ['EtCO2 38, family present', 'Compressor changed', 'Glucose 6.1'];

/** Returns a seeded function that gives an integer from `min` to `max` inclusive. */
const createRandomInteger = seed => {
  let state = seed;
  return (min, max) => {
    state =
      (Math.imul(state ^ (state >>> 15), 2_246_822_519) + 1_013_904_223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  };
};

/** Returns `[seconds since the previous event, draft]` for one round of CPR. */
const listRoundSteps = (getRandomInteger, pickItem) => {
  const { name, dosePresets } = pickItem(DEFAULT_LISTS.medication);
  const rhythm = pickItem(['VF', 'VF', 'pVT', 'PEA', 'Asystole']);
  const treatment = pickItem([
    { type: 'epi', detail: '1 mg' },
    { type: 'epi', detail: '1 mg' },
    { type: 'medication', label: name, detail: dosePresets[0] },
    { type: 'intervention', label: pickItem(DEFAULT_LISTS.intervention).name },
    { type: 'note', detail: pickItem(NOTES) },
  ]);
  return [
    [getRandomInteger(2, 7), { type: 'cpr_start' }],
    [getRandomInteger(20, 60), treatment],
    [getRandomInteger(60, 90), { type: 'cpr_pause' }],
    [getRandomInteger(1, 3), { type: 'rhythm', label: rhythm }],
    ...(['VF', 'pVT'].includes(rhythm)
      ? [[3, { type: 'shock', detail: '200 J' }]]
      : []),
  ];
};

/** Builds a random code through the real commands until it has `eventCount` events. */
export const createSampleRecord = ({
  seed,
  startMs,
  eventCount,
  isActive = false,
}) => {
  const getRandomInteger = createRandomInteger(seed);
  const pickItem = items => items[getRandomInteger(0, items.length - 1)];
  const context = {
    nowMs: startMs,
    getUtcOffsetMin,
    settings: DEFAULT_SETTINGS,
    createId: createUuid,
  };

  let record = createRecord({ isCprInProgress: false }, context);
  let steps = [];
  while (record.events.length < eventCount - (isActive ? 0 : 1)) {
    if (steps.length === 0) {
      steps = listRoundSteps(getRandomInteger, pickItem);
    }
    const [delaySec, draft] = steps.shift();
    context.nowMs += delaySec * SECOND_MS;
    record = applyCommand(record, logEvent, draft, context);
  }
  if (isActive) {
    return record;
  }
  const { code, events } = applyCommand(
    record,
    endCode,
    { outcome: pickItem(OUTCOMES) },
    context,
  );
  const label = pickItem(LABELS);
  return {
    code: { ...code, label, isPractice: label.endsWith('drill') },
    events,
  };
};

/** Returns the storage entries of `codeCount` saved codes before `nowMs`. */
export const createSampleEntries = (codeCount, nowMs, seed = 1) => {
  const getRandomInteger = createRandomInteger(seed);
  const entries = {};
  let startMs = nowMs;
  for (let index = 0; index < codeCount; index += 1) {
    startMs -= getRandomInteger(3 * HOUR_MS, 70 * HOUR_MS);
    const eventCount = getRandomInteger(12, 60);
    const record = createSampleRecord({
      seed: getRandomInteger(1, 2 ** 31),
      startMs,
      eventCount,
    });
    Object.assign(entries, serializeRecord(record));
  }
  return entries;
};

export const fillEmptyStorage = async (storage, codeCount) => {
  if ((await storage.getAllKeys()).length === 0) {
    await storage.multiSet(createSampleEntries(codeCount, Date.now()));
  }
};
