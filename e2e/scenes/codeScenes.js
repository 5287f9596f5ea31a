import { MAX_EVENT_COUNT } from '../../src/constants/limits';
import { buildFullRecord, buildRecord } from '../../test/builders';
import { LONG_CODE_STEPS, REFERENCE_STEPS } from '../../test/scenarios';
import { failStorageWrites, tapButton } from '../support/app';
import { buildLiveScene, createTapSequence, SAVED_RECORDS } from './sceneData';

const UNFINISHED_RECORDS = [
  buildRecord(REFERENCE_STEPS.slice(0, 15)),
  ...SAVED_RECORDS.slice(1),
];

const buildSheetScene = (...buttonNames) =>
  buildLiveScene('05:40', { open: createTapSequence(...buttonNames) });

const startMetronome = page => page.getByTestId('metronome-toggle').tap();

const startFailingMetronome = async page => {
  await page.evaluate(() =>
    addEventListener('playing', event => event.stopPropagation(), true),
  );
  await startMetronome(page);
  await page.getByTestId('visual-pulse').waitFor();
};

const logUnsavedRhythm = async page => {
  await page.getByTestId('cpr-card').waitFor();
  await failStorageWrites(page);
  await tapButton(page, /^PEA/);
};

const buildSoundScene = soundState =>
  buildLiveScene('05:40', {
    open: async page => {
      await startMetronome(page);
      await page.evaluate(
        detail => dispatchEvent(new CustomEvent('soundstate', { detail })),
        soundState,
      );
    },
  });

const openLatestEvent = page => page.getByTestId('event-row').first().tap();

export const CODE_SCENES = {
  idle: { records: SAVED_RECORDS.slice(1) },
  'idle-fresh-install': { notificationPermission: 'default' },
  'idle-recovered': { records: UNFINISHED_RECORDS, offset: '06:58' },
  'idle-stale': { records: UNFINISHED_RECORDS, offset: '4400:00' },
  'idle-unreadable': {
    entries: {
      activeCodeId: 'a',
      'code:a': '{',
      lists: '{',
      schemaVersion: '2',
    },
  },
  live: buildLiveScene('05:20', { open: startMetronome }),
  'live-empty': {
    notificationPermission: 'denied',
    open: createTapSequence('Start code'),
  },
  'live-cycle-ending-save-failed': buildLiveScene('06:08', {
    open: logUnsavedRhythm,
  }),
  'live-alarms': buildLiveScene('06:22', { settings: { epiIntervalSec: 180 } }),
  'live-long-pause': buildLiveScene('06:45'),
  'live-rosc': buildLiveScene('10:32'),
  'live-rearrest-suggested': buildLiveScene('10:32', {
    open: createTapSequence('Shock', 'Skip'),
  }),
  'live-long-code': buildLiveScene('125:03', {
    steps: LONG_CODE_STEPS.slice(0, -1),
    settings: { shockEnergies: [200, 360], epiDoseText: '1 mg' },
  }),
  'live-long-timers': buildLiveScene('119:03', {
    steps: [
      ...Array.from({ length: 12 }, (_, index) => [
        [index, 'shock'],
        [index, 'epi'],
      ]).flat(),
      [20, 'rosc'],
    ],
  }),
  'live-audio-unavailable': buildLiveScene('05:40', {
    open: startFailingMetronome,
  }),
  'live-audio-and-save-failed': buildLiveScene('05:40', {
    open: async page => {
      await startFailingMetronome(page);
      await logUnsavedRhythm(page);
    },
  }),
  'live-silent-mode': buildSoundScene({ isSilentMode: true }),
  'live-zero-volume': buildSoundScene({ isVolumeZero: true }),
  'live-clock-changed': { ...buildLiveScene('05:40'), offset: '01:00' },
  'live-late-entry': buildSheetScene(
    'Earlier',
    'Epinephrine',
    '−5 min',
    'Save',
  ),
  'live-full': {
    ...buildLiveScene('01:00'),
    records: [buildFullRecord(MAX_EVENT_COUNT)],
  },
  'sheet-joules': buildLiveScene('04:29', { open: createTapSequence('Shock') }),
  'sheet-joules-refused': buildLiveScene('04:29', {
    open: async page => {
      await tapButton(page, 'Shock');
      await page.getByTestId('dialog-input').fill('2000');
      await tapButton(page, 'Save');
    },
  }),
  'sheet-rhythm': buildSheetScene('Rhythm'),
  'sheet-medication': buildSheetScene('Medication'),
  'sheet-typed-medication': buildSheetScene('Medication', 'Other'),
  'sheet-typed-dose': buildSheetScene(
    'Medication',
    /^Type a dose of Amiodarone/,
  ),
  'sheet-intervention': buildSheetScene('Intervention'),
  'sheet-empty-picker': { ...buildSheetScene('Intervention'), listItems: [] },
  'sheet-note': buildSheetScene('Note'),
  'sheet-note-unsaved': buildLiveScene('05:40', {
    open: async page => {
      await tapButton(page, 'Note');
      await page.getByTestId('dialog-input').fill('EtCO2 38, family present');
      await tapButton(page, 'Close');
    },
  }),
  'sheet-correct-event': buildLiveScene('05:40', { open: openLatestEvent }),
  'sheet-time-before-start': buildLiveScene('05:40', {
    open: async page => {
      await openLatestEvent(page);
      await createTapSequence('−5 min', '−1 min', 'Save')(page);
    },
  }),
  'sheet-remove-event': buildLiveScene('05:40', {
    open: async page => {
      await openLatestEvent(page);
      await tapButton(page, 'Remove');
    },
  }),
  'sheet-earlier': buildSheetScene('Earlier'),
  'sheet-earlier-pause': buildSheetScene('Earlier', 'CPR paused'),
  'sheet-start-time': buildSheetScene(/Started/),
  'sheet-causes': buildSheetScene(
    'Causes',
    'Hypoxia: Ruled out',
    'Hypovolemia: Suspected',
  ),
  'sheet-summary': buildSheetScene('Summary'),
  'sheet-summary-empty': { open: createTapSequence('Start code', 'Summary') },
  'sheet-outcome': buildSheetScene('End code'),
  'sheet-dismiss': buildSheetScene('Dismiss'),
  'detail-unsaved': buildLiveScene('05:40', {
    open: async page => {
      await logUnsavedRhythm(page);
      await createTapSequence('End code', 'Transferred')(page);
    },
  }),
  'error-boundary': buildLiveScene('05:40', {
    open: async page => {
      await page.evaluate(() => {
        // Makes the next render of a timer throw.
        String.prototype.padStart = null;
      });
      await page.getByText('Try again').waitFor();
    },
  }),
};
