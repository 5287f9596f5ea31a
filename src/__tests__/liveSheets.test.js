import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  listRowTexts,
  pressButtons,
  renderLiveCode,
  typeText,
} from '../../test/renderApp';
import { DEFAULT_LIST_ITEMS } from '../domain/lists';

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

  test('keeps typed text when another sheet replaces it', async () => {
    await renderLiveCode();
    await pressButtons('Shock');
    typeText('175');

    await pressButtons('Medication', 'Close', 'Add joules');

    expect(screen.getByTestId('dialog-input')).toHaveDisplayValue('175');
  });

  test('does not replace a sheet that was opened during a slow save', async () => {
    const { keyValueStorage } = await renderLiveCode();
    keyValueStorage.mode = 'stalled';

    await pressButtons('Shock', 'Note');
    await advanceTime(1000);

    expect(screen.getByPlaceholderText('What happened?')).toBeOnTheScreen();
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
