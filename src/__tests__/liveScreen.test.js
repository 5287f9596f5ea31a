import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { buildRecord } from '../../test/builders';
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
  typeText,
} from '../../test/renderApp';
import { DEFAULT_LIST_ITEMS } from '../domain/lists';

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

describe('the joules prompt', () => {
  test('stays open while CPR is started', async () => {
    await renderLiveCode();

    await pressButtons('Shock', 'Start CPR', '360 J');

    expect(listRowTexts('event-row')).toEqual([
      '00:00 CPR started Undo 10',
      '00:00 Shock 360 J 14:02:00',
    ]);
  });

  test('undoes its own shock, not a later event', async () => {
    await renderLiveCode();
    await pressButtons('Shock');
    await advanceTime(2000);

    await pressButtons('Start CPR', 'Undo 8');

    expect(listRowTexts('event-row')).toEqual(['00:02 CPR started Undo 10']);
  });

  test('is not prefilled from another code', async () => {
    await renderLiveCode({
      records: [
        buildRecord([
          [0, 'shock', { detail: '360' }],
          [0, 'end', { outcome: 'rosc' }],
        ]),
      ],
    });

    await pressButtons('Shock');

    expect(screen.getByTestId('dialog-input')).toHaveDisplayValue('');
  });

  test('can be skipped and reopened with "Add joules"', async () => {
    await renderLiveCode();

    await pressButtons('Shock', 'Skip', 'Add joules', '150 J');

    expect(listRowTexts('event-row')).toEqual(['00:00 Shock 150 J Undo 10']);
  });

  test('keeps refused text beside the reason', async () => {
    await renderLiveCode();
    await pressButtons('Shock');

    typeText('2000');
    await pressButtons('Save');

    expect(screen.getByText('Enter 1 to 720 joules.')).toBeOnTheScreen();
    expect(screen.getByTestId('dialog-input')).toHaveDisplayValue('2000');
  });
});

describe('a picker', () => {
  test.each([
    [['Rhythm', 'Sinus'], '00:00 Sinus Undo 10'],
    [['Intervention', 'IO access'], '00:00 IO access Undo 10'],
    [['Medication', 'Amiodarone 300 mg'], '00:00 Amiodarone 300 mg Undo 10'],
    [['Medication', 'Atropine'], '00:00 Atropine Undo 10'],
  ])('logs the choice %j', async (buttonNames, expectedRow) => {
    await renderLiveCode();

    await pressButtons(...buttonNames);

    expect(listRowTexts('event-row')).toEqual([expectedRow]);
  });

  test('times a typed dose at the tap that named the medication', async () => {
    await renderLiveCode();
    await pressButtons('Medication', 'Type a dose of Amiodarone');
    await advanceTime(20_000);

    typeText('5 mg/kg IV');
    await pressButtons('Save');

    expect(listRowTexts('event-row')).toEqual([
      '00:00 Amiodarone 5 mg/kg IV Undo 10',
    ]);
  });

  test('logs a name typed under Other', async () => {
    await renderLiveCode();
    await pressButtons('Intervention', 'Other');

    typeText(' Needle  decompression ');
    await pressButtons('Save');

    expect(listRowTexts('event-row')).toEqual([
      '00:00 Needle decompression Undo 10',
    ]);
  });

  test('leads to its own list when that is empty', async () => {
    await renderLiveCode({
      listItems: DEFAULT_LIST_ITEMS.filter(item => item.kind !== 'medication'),
    });

    await pressButtons('Medication', 'Go to Lists');

    expect(screen.getByText('No medications')).toBeOnTheScreen();
  });
});

describe('a note', () => {
  const typeNote = async text => {
    await renderLiveCode();
    await pressButtons('Note');
    typeText(text);
  };

  test('takes the time at which its field was opened', async () => {
    await typeNote('Family present');
    await advanceTime(15_000);

    await pressButtons('Save');

    expect(listRowTexts('event-row')).toEqual([
      '00:00 Note Family present Undo 10',
    ]);
  });

  test('survives a backdrop tap', async () => {
    await typeNote('Family present');
    await advanceTime(1000);

    fireEvent.press(
      screen.getByTestId('dialog-backdrop', { includeHiddenElements: true }),
    );
    await pressButtons('Keep editing');

    expect(screen.getByTestId('dialog-input')).toHaveDisplayValue(
      'Family present',
    );
  });

  test('is refused over 500 characters', async () => {
    await typeNote('x'.repeat(501));

    await pressButtons('Save');

    expect(
      screen.getByText('Use 500 characters or fewer. This has 501.'),
    ).toBeOnTheScreen();
  });

  test('shows the timers in a bar when the keyboard pushes it over the CPR card', async () => {
    await typeNote('');

    act(() =>
      DeviceEventEmitter.emit('keyboardWillShow', {
        endCoordinates: { height: 1000 },
      }),
    );
    await advanceTime(0);

    expect(
      screen.getByTestId('running-code-bar', { includeHiddenElements: true }),
    ).toHaveTextContent(/CPR 02:00/);
  });
});

test('Android Back closes a sheet', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLiveCode();
  await pressButtons('Medication');

  const [, handleBack] = addBackListener.mock.lastCall;
  act(() => {
    handleBack();
  });

  expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen();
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
