import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntries, buildRecord, START_MS } from '../../test/builders';
import { parseCsv } from '../../test/parseCsv';
import {
  advanceTime,
  getButton,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  renderApp,
  renderLogDetail,
} from '../../test/renderApp';

const DAY_MS = 86_400_000;

const buildSavedRecord = (ageDays, outcome, label = '') =>
  buildRecord([[60, 'end', { outcome }]], {
    startMs: START_MS - ageDays * DAY_MS,
    codeFields: { label },
  });

const RECORDS = [
  buildSavedRecord(10, 'rosc', 'Medic 14'),
  buildSavedRecord(0, 'rosc', 'Bay 2'),
  buildSavedRecord(1, 'terminated', 'Bay 1'),
];

const renderLogs = async options => {
  const services = await renderApp({ records: RECORDS, ...options });
  await openTab('logs');
  return services;
};

const searchLogs = async query => {
  fireEvent.changeText(
    screen.getByPlaceholderText('Search by label or date'),
    query,
  );
  await advanceTime(0);
};

const listLabels = () =>
  screen
    .queryAllByText(/^(Bay|Medic) \d+$|^\w+ 202\d$/)
    .map(element => element.props.children);

test('lists codes newest first, under their months', async () => {
  await renderLogs();

  expect(listLabels()).toEqual([
    'January 2027',
    'Bay 2',
    'Bay 1',
    'December 2026',
    'Medic 14',
  ]);
});

test('combines the search with an outcome chip', async () => {
  await renderLogs();

  await searchLogs('bay');
  await pressButtons('ROSC');

  expect(listLabels()).toEqual(['January 2027', 'Bay 2']);
});

test('offers to show all codes when none matches', async () => {
  await renderLogs();
  await searchLogs('theatre');

  await pressButtons('Show all codes');

  expect(listRowTexts('log-row')).toHaveLength(3);
});

test('deletes a row through its screen reader action, after a confirmation', async () => {
  const { keyValueStorage } = await renderLogs({
    records: RECORDS.slice(0, 1),
  });

  fireEvent(screen.getByTestId('log-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressButtons('Delete');

  expect(screen.getByText('No saved codes yet.')).toBeOnTheScreen();
  expect(keyValueStorage.getEntries()).toEqual({});
});

test('reports an unparsable record', async () => {
  await renderLogs({ entries: { 'code:damaged': '{' } });

  expect(screen.getByText(/1 saved code could not be read/)).toBeOnTheScreen();
});

test('opens a log beside an unparsable record', async () => {
  await renderLogs({ entries: { 'code:damaged': '{' } });

  await pressElement(screen.getAllByTestId('log-row')[0]);

  expect(getText('metric-duration')).toBe('01:00');
});

test('does not show a failed read as an empty list', async () => {
  await renderLogs({
    configureServices: ({ keyValueStorage }) => {
      keyValueStorage.getAllKeys = () =>
        Promise.reject(new Error('Simulated read failure'));
    },
  });

  expect(
    screen.getByText('Your saved codes could not be read.'),
  ).toBeOnTheScreen();
});

test('Retry opens a log whose events failed to load', async () => {
  const [record] = RECORDS;
  const { keyValueStorage } = await renderLogDetail(record, {
    configureServices: services =>
      services.keyValueStorage.unreadableKeys.push(`events:${record.code.id}`),
  });
  keyValueStorage.unreadableKeys = [];

  await pressButtons('Retry');

  expect(getText('metric-duration')).toBe('01:00');
});

describe('Export list', () => {
  test('has a row for each code in the current search', async () => {
    const { files } = await renderLogs();
    await searchLogs('bay');

    await pressButtons('Export list');

    expect(parseCsv(files.shared[0].content)).toMatchObject([
      {
        date: '2027-01-08',
        'utc offset': 'UTC+00:00',
        label: 'Bay 2',
        outcome: 'ROSC',
        practice: 'no',
      },
      { date: '2027-01-07', label: 'Bay 1', outcome: 'Terminated' },
    ]);
  });

  const entries = {
    [`events:${RECORDS[0].code.id}`]: '{',
    'code:damaged': '{',
  };

  test('marks each unreadable record in the file', async () => {
    const { files } = await renderLogs({ entries });

    await pressButtons('Export list');

    expect(parseCsv(files.shared[0].content).map(row => row.remarks)).toEqual([
      '',
      '',
      'events could not be read',
      'record damaged could not be read',
    ]);
  });

  test('names each unreadable record on screen', async () => {
    await renderLogs({ entries });

    await pressButtons('Export list');

    expect(
      screen.getByText('Tue 29 Dec 2026, 14:02 Record damaged'),
    ).toBeOnTheScreen();
  });

  test('shares nothing after Cancel', async () => {
    const { files, keyValueStorage } = await renderLogs();
    keyValueStorage.areReadsStalled = true;
    await pressButtons('Export list');
    expect(screen.getByText('0 of 3 codes')).toBeOnTheScreen();

    await pressButtons('Cancel');
    await advanceTime(10_000);

    expect(files.shared).toEqual([]);
  });
});

describe('with 5,000 saved codes', () => {
  const entries = buildEntries({
    records: Array.from({ length: 5000 }, (_, index) =>
      buildSavedRecord(index, 'rosc'),
    ),
  });

  test.each([
    ['none', {}],
    ['all of them', entries],
  ])(
    'Start is usable after four reads, with %s stored',
    async (_description, storedEntries) => {
      const { keyValueStorage } = await renderApp({
        entries: storedEntries,
        // Start must not wait for the list of keys.
        configureServices: services =>
          (services.keyValueStorage.getAllKeys = () => new Promise(() => {})),
      });

      expect(getButton('Start code')).toBeEnabled();
      expect(keyValueStorage.readKeys).toEqual([
        'schemaVersion',
        'settings',
        'lists',
        'activeCodeId',
      ]);
    },
  );

  test('Logs mounts one screen of rows', async () => {
    await renderLogs({ records: [], entries });

    expect(screen.getByText('5000 saved codes')).toBeOnTheScreen();
    expect(listRowTexts('log-row')).toHaveLength(7);
  });
});
