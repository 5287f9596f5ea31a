import { screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  relaunchApp,
  renderApp,
  renderLogDetail,
  typeText,
} from '../../test/renderApp';
import { measureWav } from '../../test/wav';

const ALARM_STYLE = { backgroundColor: '#B3172F' };

const startCode = async options => {
  const services = await renderApp(options);
  await pressButtons('Start code');
  return services;
};

describe('a fresh install', () => {
  test('has no saved codes', async () => {
    await renderApp();

    await openTab('logs');

    expect(screen.getByText('No saved codes yet.')).toBeOnTheScreen();
  });

  test.each([
    ['Rhythms', ['VF', 'pVT', 'PEA', 'Asystole', 'Sinus', 'ROSC rhythm']],
    [
      'Medications',
      [
        'Amiodarone 300 mg · 150 mg',
        'Lidocaine 100 mg · 50 mg',
        'Atropine 1 mg',
        'Sodium bicarbonate 50 mEq',
        'Calcium 1 g chloride',
        'Magnesium 2 g',
      ],
    ],
    [
      'Interventions',
      ['Airway placed', 'IV access', 'IO access', 'Intubation', 'Pulse check'],
    ],
  ])('lists the default %s', async (name, expectedRows) => {
    await renderApp();

    await openTab('lists');
    await pressElement(screen.getByRole('radio', { name }));

    expect(listRowTexts('list-item-row')).toEqual(expectedRows);
  });
});

test('two shocks of 200 J are counted, listed and timed', async () => {
  await startCode();

  await pressButtons('Shock');
  typeText('200');
  await pressButtons('Save');
  await advanceTime(30_000);
  await pressButtons('Shock', 'Save');

  expect(getText('shock-count')).toBe('2');
  expect(listRowTexts('event-row')).toEqual([
    '00:30 Shock 200 J Undo 10',
    '00:00 Shock 200 J 14:02:00',
  ]);
  expect(getText('time-since-shock')).toBe('00:00');
});

test('the epinephrine timer turns red and vibrates at its interval', async () => {
  const { hapticFeedback } = await startCode({
    settings: { epiIntervalSec: 180 },
  });
  await pressButtons('Epinephrine');
  await advanceTime(179_000);
  expect(screen.getByTestId('epi-card')).not.toHaveStyle(ALARM_STYLE);

  await advanceTime(1000);

  expect(screen.getByTestId('epi-card')).toHaveStyle(ALARM_STYLE);
  expect(hapticFeedback.vibrateAlert).toHaveBeenCalledTimes(1);
});

test('245 seconds of CPR log two cycles', async () => {
  await startCode();

  await pressButtons('Start CPR');
  await advanceTime(245_000);

  expect(getText('cpr-cycle-count')).toBe('2');
  expect(listRowTexts('event-row')).toEqual([
    '04:00 CPR cycle 2 14:06:00',
    '02:00 CPR cycle 1 14:04:00',
    '00:00 CPR started 14:02:00',
  ]);
});

test('a force-quit code resumes with its events and includes the downtime', async () => {
  const services = await startCode();
  await pressButtons('VF', 'Epinephrine', 'PEA');

  await relaunchApp(services, 90_000);
  await pressButtons('Resume recovered code');

  expect(listRowTexts('event-row')).toEqual([
    '00:00 PEA 14:02:00',
    '00:00 Epinephrine 14:02:00',
    '00:00 VF 14:02:00',
  ]);
  expect(getText('elapsed-time')).toBe('01:30');
});

test('a dismissed code leaves no data', async () => {
  const { keyValueStorage } = await startCode();
  await pressButtons('Epinephrine', 'Dismiss');
  expect(
    screen.getByText('Discard this code? Nothing will be saved'),
  ).toBeOnTheScreen();

  await pressButtons('Discard');

  expect(screen.getByText('0 saved codes')).toBeOnTheScreen();
  expect(keyValueStorage.getEntries()).toEqual({ schemaVersion: '1' });
});

test('a code ended with ROSC gets a row in Logs', async () => {
  await startCode();
  await pressButtons('Shock', 'Skip', 'Epinephrine');
  await advanceTime(65_000);

  await pressButtons('End code', 'ROSC', 'Back');

  expect(listRowTexts('log-row')).toEqual([
    'Fri 8 Jan, 14:02 ROSC 01:05 1 shock 1 epi',
  ]);
});

test('the shared CSV has a header row and quotes a note with a comma', async () => {
  const { files } = await renderLogDetail(
    buildRecord([
      ['00:30', 'note', { detail: 'EtCO2 38, family present' }],
      ['01:00', 'end', { outcome: 'rosc' }],
    ]),
  );

  await pressButtons('Export CSV');

  expect(files.shared).toEqual([
    {
      url: expect.stringMatching(/\/code_20270108_1402\.csv$/),
      mimeType: 'text/csv',
      content:
        '\uFEFFelapsed,clock time,type,label,detail\r\n' +
        '00:30,14:02:30,note,Note,"EtCO2 38, family present"\r\n' +
        '01:00,14:03:00,outcome,Code ended,ROSC\r\n',
    },
  ]);
});

test('an undone dose is neither counted nor exported', async () => {
  const { files } = await startCode();
  await pressButtons('Epinephrine');
  await advanceTime(9000);

  await pressButtons('Undo 1');

  expect(getText('epi-count')).toBe('0');
  await pressButtons('End code', 'Other', 'Export CSV');
  expect(files.shared[0].content).not.toContain('Epinephrine');
});

test('"vf" is rejected as a duplicate of VF', async () => {
  await renderApp();
  await openTab('lists');

  typeText('vf', 'list-item-input');
  await pressButtons('Add');

  expect(screen.getByText('VF is already in this list.')).toBeOnTheScreen();
  expect(listRowTexts('list-item-row')).toHaveLength(6);
});

test('the track handed to the player has 110 ± 1 onsets in 60 seconds', async () => {
  const { audio, files } = await startCode();

  await pressElement(screen.getByTestId('metronome-toggle'));
  await advanceTime(60_000);

  const { onsetsSec } = measureWav(files.readUrl(audio.playerProps.url));
  const onsetCount = onsetsSec.filter(onsetSec => onsetSec < 60).length;
  expect(Math.abs(onsetCount - 110)).toBeLessThanOrEqual(1);
});
