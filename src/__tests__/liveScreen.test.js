import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  advanceToOffset,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  renderApp,
  renderLiveCode,
} from '../../test/renderApp';

const AMBER_STYLE = { backgroundColor: '#FFB020' };
const RED_STYLE = { backgroundColor: '#B3172F' };

test('"Start with CPR in progress" starts the CPR timer', async () => {
  await renderApp();

  await pressButtons('Start with CPR in progress');
  await advanceTime(5000);

  expect(getText('cpr-remaining-time')).toBe('01:55');
});

test('shows --:-- before the first shock and dose', async () => {
  await renderLiveCode();

  expect([getText('time-since-shock'), getText('time-since-epi')]).toEqual([
    '--:--',
    '--:--',
  ]);
});

describe('the CPR card', () => {
  const renderRunningCpr = settings =>
    renderLiveCode({ steps: [[0, 'cpr_start']], offset: 104, settings });

  test('turns amber in the last 15 seconds', async () => {
    await renderRunningCpr();

    await advanceToOffset(105);

    expect(screen.getByTestId('cpr-card')).toHaveStyle(AMBER_STYLE);
    expect(screen.getByText('Cycle ending')).toBeOnTheScreen();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'turns red at 0, and with vibrate %s vibrates %d times',
    async (vibrate, expectedCount) => {
      const { hapticFeedback } = await renderRunningCpr({ vibrate });

      await advanceToOffset(125);

      expect(screen.getByTestId('cpr-card')).toHaveStyle(RED_STYLE);
      expect(hapticFeedback.vibrateAlert).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('returns to a full cycle on Restart', async () => {
    await renderRunningCpr();

    await pressButtons('Restart');

    expect(getText('cpr-remaining-time')).toBe('02:00');
  });
});

describe('Epinephrine', () => {
  test('logs one dose for a double tap', async () => {
    await renderLiveCode();

    await pressButtons('Epinephrine');
    await advanceTime(400);
    await pressButtons('Epinephrine');

    expect(getText('epi-count')).toBe('1');
  });

  test('is logged at the instant that a cycle ends', async () => {
    await renderLiveCode({ steps: [[0, 'cpr_start']], offset: 119 });
    await advanceToOffset(120);

    await pressButtons('Epinephrine');

    expect(listRowTexts('event-row').slice(0, 2)).toEqual([
      '02:00 Epinephrine Undo 10',
      '02:00 CPR cycle 1 14:04:00',
    ]);
  });

  test('alerts by the earlier dose after an undo', async () => {
    const { hapticFeedback } = await renderLiveCode({
      steps: [['01:00', 'epi']],
      offset: '04:00',
    });
    await pressButtons('Epinephrine', 'Undo 10');
    await advanceToOffset('04:59');
    expect(hapticFeedback.vibrateAlert).not.toHaveBeenCalled();

    await advanceToOffset('05:00');

    expect(hapticFeedback.vibrateAlert).toHaveBeenCalledTimes(1);
  });

  test('does not vibrate again when the interval changes while it is overdue', async () => {
    const { hapticFeedback } = await renderLiveCode({
      steps: [[0, 'epi']],
      offset: 400,
    });
    await openTab('settings');

    await pressButtons('Increase Epinephrine', 'Increase Epinephrine');

    expect(hapticFeedback.vibrateAlert).toHaveBeenCalledTimes(1);
  });

  test('shares one vibration with a cycle that ends at the same time', async () => {
    const { hapticFeedback } = await renderLiveCode({
      steps: [
        [0, 'cpr_start'],
        [0, 'epi'],
      ],
      offset: 238,
    });

    await advanceToOffset(243);

    expect(hapticFeedback.vibrateAlert).toHaveBeenCalledTimes(1);
  });
});

test('a pause shows its duration once CPR resumes', async () => {
  await renderLiveCode({
    steps: [
      [0, 'cpr_start'],
      [30, 'cpr_pause'],
    ],
    offset: 39,
  });

  await pressButtons('Resume CPR');

  expect(listRowTexts('event-row')[1]).toBe('00:30 CPR paused 9 s 14:02:30');
});

test('Undo stays in its row when a cycle is logged above it', async () => {
  await renderLiveCode({ steps: [[0, 'cpr_start']], offset: 118 });
  await pressButtons('VF');

  await advanceToOffset(121);

  expect(listRowTexts('event-row').slice(0, 2)).toEqual([
    '02:00 CPR cycle 1 14:04:00',
    '01:58 VF Undo 7',
  ]);
});

test('keeps the screen awake only while the live screen is in view', async () => {
  const { screenWakeLock } = await renderLiveCode();
  expect(screenWakeLock.isHeld).toBe(true);

  await openTab('lists');

  expect(screenWakeLock.isHeld).toBe(false);
});

describe('the running code bar', () => {
  const renderOtherTab = async offset => {
    await renderLiveCode({
      steps: [
        [0, 'cpr_start'],
        [20, 'epi'],
      ],
      offset,
    });
    await openTab('settings');
  };

  test('shows the timers', async () => {
    await renderOtherTab(60);

    expect(listRowTexts('running-code-bar')).toEqual([
      'Code running 01:00 CPR 01:00 · Epi 00:40',
    ]);
  });

  test('turns red when epinephrine is due', async () => {
    await renderOtherTab(260);

    expect(screen.getByTestId('running-code-bar')).toHaveStyle(RED_STYLE);
  });

  test('leads back to the live screen', async () => {
    await renderOtherTab(60);

    await pressElement(screen.getByTestId('running-code-bar'));

    expect(getText('elapsed-time')).toBe('01:00');
  });
});
