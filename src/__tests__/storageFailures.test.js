import { screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  getText,
  listRowTexts,
  pressButtons,
  renderApp,
  renderLiveCode,
} from '../../test/renderApp';

const SAVE_FAILURE_MESSAGE = 'Could not save — event kept in memory, retrying';

const renderWithStorageMode = async mode => {
  const services = await renderLiveCode();
  services.keyValueStorage.mode = mode;
  return services;
};

describe('on a full disk', () => {
  test('a dose is listed as not saved', async () => {
    await renderWithStorageMode('failing');

    await pressButtons('Epinephrine');

    expect(listRowTexts('event-row')).toEqual([
      '00:00 Epinephrine Not saved yet Undo 10',
    ]);
  });

  test('the failure is shown at once', async () => {
    await renderWithStorageMode('failing');

    await pressButtons('Epinephrine');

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
