import { screen } from '@testing-library/react-native';

import { buildFullRecord, buildRecord, getTimeMs } from '../../test/builders';
import {
  advanceTime,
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
import EventRow from '../components/events/EventRow';

jest.mock('../components/events/EventRow', () =>
  jest.fn(jest.requireActual('../components/events/EventRow').default),
);

const SAVE_FAILURE_MESSAGE = 'Could not save — event kept in memory, retrying';
const MONTH_MS = 30 * 24 * 3_600_000;

const renderWithStorageMode = async mode => {
  const services = await renderLiveCode();
  services.keyValueStorage.mode = mode;
  return services;
};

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

describe('on a full disk', () => {
  test('a dose is counted and marked as not saved', async () => {
    await renderWithStorageMode('failing');

    await pressButtons('Epinephrine');

    expect(listRowTexts('event-row')).toEqual([
      '00:00 Epinephrine Not saved yet Undo 10',
    ]);
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('a successful retry clears the marks', async () => {
    const { keyValueStorage } = await renderWithStorageMode('failing');
    await pressButtons('Epinephrine');

    keyValueStorage.mode = 'ok';
    await advanceTime(2000);

    expect(
      screen.queryByText(/Not saved yet|Could not save/),
    ).not.toBeOnTheScreen();
  });

  test('a code can start, end and be exported from memory', async () => {
    const { files, keyValueStorage } = await renderApp();
    keyValueStorage.mode = 'failing';

    await pressButtons(
      'Start code',
      'Epinephrine',
      'End code',
      'ROSC',
      'Export TXT',
    );

    expect(screen.getAllByText('Not saved yet')).toHaveLength(3);
    expect(files.shared[0].content).toContain('Epinephrine doses: 1');
  });

  test('a retry does not restore a dismissed code', async () => {
    const { keyValueStorage } = await renderWithStorageMode('failing');
    await pressButtons('Epinephrine', 'Dismiss', 'Discard');

    keyValueStorage.mode = 'ok';
    await advanceTime(2000);

    expect(keyValueStorage.getEntries()).toEqual({ schemaVersion: '1' });
  });
});

describe('with a write that never settles', () => {
  test('an event appears after 250 ms, not before', async () => {
    await renderWithStorageMode('stalled');
    await pressButtons('Epinephrine');
    expect(getText('epi-count')).toBe('0');

    await advanceTime(250);

    expect(getText('epi-count')).toBe('1');
  });

  test('the failure is shown after 2 seconds', async () => {
    await renderWithStorageMode('stalled');

    await pressButtons('Epinephrine');
    await advanceTime(2000);

    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });
});

test('a code can start when reads never settle', async () => {
  await renderApp({
    configureServices: services =>
      (services.keyValueStorage.areReadsStalled = true),
  });
  await advanceTime(3000);

  await pressButtons('Start code');

  expect(getText('elapsed-time')).toBe('00:00');
});

test('Retry recovers an active code whose read failed', async () => {
  const { keyValueStorage } = await renderApp({
    records: [buildRecord()],
    configureServices: services =>
      (services.keyValueStorage.unreadableKeys = ['activeCodeId']),
  });
  keyValueStorage.unreadableKeys = [];

  await pressButtons('Retry');

  expect(screen.getByText('Unfinished code found')).toBeOnTheScreen();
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

test('the retry of the error boundary keeps a dose that is only in memory', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderWithStorageMode('failing');
  const renderRow = EventRow.getMockImplementation();
  EventRow.mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await pressButtons('Epinephrine');
  EventRow.mockImplementation(renderRow);
  jest.setSystemTime(getTimeMs(20));

  await pressButtons('Try again');

  expect(getText('time-since-epi')).toBe('00:20');
});
