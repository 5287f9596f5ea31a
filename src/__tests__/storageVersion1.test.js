// The fixture is data as version 1 stored it. Never regenerate it: every later
// release must open it, unchanged or through a migration.
import { getTimeMs } from '../../test/builders';
import entries from '../../test/fixtures/storageVersion1.json';
import {
  getText,
  listRowTexts,
  openFirstLog,
  openTab,
  pressButtons,
  renderApp,
} from '../../test/renderApp';

const renderFixture = () => {
  jest.setSystemTime(getTimeMs('10:00'));
  return renderApp({ entries });
};

test('the active code resumes with its timers', async () => {
  await renderFixture();

  await pressButtons('Resume recovered code');

  expect(
    ['elapsed-time', 'cpr-remaining-time', 'time-since-epi'].map(getText),
  ).toEqual(['10:00', '01:00', '09:00']);
});

test('the saved code exports with its corrections and without its removed note', async () => {
  const { files } = await renderFixture();
  await openFirstLog();

  await pressButtons('Export TXT');

  const eventLines = files.shared[0].content
    .split('\nEvents\n')[1]
    .trimEnd()
    .split('\n');
  expect(eventLines.filter(line => !line.includes('CPR cycle'))).toEqual([
    '00:32  10:46:30  CPR started  [entered later, 10:51]',
    '07:20  10:53:18  VF',
    '09:02  10:55:00  IV access',
    '10:02  10:56:00  Epinephrine',
    '11:25  10:57:23  Shock: 200.5 J',
    '11:30  10:57:28  Amiodarone: 300 mg  [time corrected, was 10:57:40; edited 11:08]',
    '20:02  11:06:00  Shock',
    '20:25  11:06:23  Code ended: ROSC',
    '24:00  11:09:58  Note: =1+1 <script> "quoted", 🫀 / النبض موجود  [added after the code, 11:09]',
  ]);
});

test('the lists keep their added item', async () => {
  await renderFixture();

  await openTab('lists');

  expect(listRowTexts('list-item-row').at(-1)).toBe('Torsades');
});

test('the settings keep their values', async () => {
  await renderFixture();

  await openTab('settings');

  expect(getText('setting-cprIntervalSec')).toBe('1:30');
});
