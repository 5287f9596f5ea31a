import { screen } from '@testing-library/react-native';

import { buildFullRecord, buildRecord } from '../../test/builders';
import {
  getButton,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  relaunchApp,
  renderApp,
  renderLiveCode,
  renderLogDetail,
} from '../../test/renderApp';

const MONTH_MS = 30 * 24 * 3_600_000;

test('all timers include a downtime', async () => {
  const services = await renderLiveCode({
    steps: [['01:00', 'epi']],
    offset: '03:19',
  });

  await relaunchApp(services, 60_000);
  await pressButtons('Resume recovered code');

  expect([getText('elapsed-time'), getText('time-since-epi')]).toEqual([
    '04:19',
    '03:19',
  ]);
});

describe('a recovered code', () => {
  test('disables Start', async () => {
    await renderApp({ records: [buildRecord()] });

    expect(getButton('Start code')).toBeDisabled();
  });

  test('is discarded only after a confirmation', async () => {
    await renderApp({ records: [buildRecord()] });
    await pressButtons('Discard', 'Cancel');
    expect(getButton('Start code')).toBeDisabled();

    await pressButtons('Discard', 'Discard');

    expect(getButton('Start code')).toBeEnabled();
  });

  test('can end at its last event after a month', async () => {
    const services = await renderLiveCode({
      steps: [
        [0, 'cpr_start'],
        ['05:00', 'epi'],
      ],
      offset: '06:00',
    });
    await relaunchApp(services, MONTH_MS);

    await pressButtons('End at last event', 'Terminated');

    expect([getText('metric-duration'), getText('metric-cpr-cycles')]).toEqual([
      '05:00',
      '2',
    ]);
  });
});

describe('an active code that activeCodeId no longer names', () => {
  const record = buildRecord([[30, 'epi']]);
  const entries = { activeCodeId: '' };

  test('is listed as Unfinished', async () => {
    await renderApp({ records: [record], entries });

    await openTab('logs');

    expect(listRowTexts('log-row')).toEqual([
      'Fri 8 Jan, 14:02 Unfinished 00:30 0 shocks 1 epi',
    ]);
  });

  test('can be resumed from its log', async () => {
    await renderLogDetail(record, { entries, offset: '02:00' });

    await pressButtons('Resume code');

    expect(getText('time-since-epi')).toBe('01:30');
  });
});

test('the live screen says when the event limit is reached', async () => {
  await renderApp({ records: [buildFullRecord(3000)] });

  await pressButtons('Resume recovered code');

  expect(
    screen.getByText(/This code is full: it holds 3000 events/),
  ).toBeOnTheScreen();
});
