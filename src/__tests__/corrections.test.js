import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  getText,
  listRowTexts,
  pressButtons,
  pressElement,
  renderApp,
  renderLiveCode,
  renderLogDetail,
  typeText,
} from '../../test/renderApp';
import { LATE_ARRIVAL_TAP_MS } from '../../test/scenarios';

const saveTime = async (text, buttonName = 'Save') => {
  typeText(text, 'dialog-time-input');
  await pressButtons(buttonName);
};

describe('a recorder who arrives late', () => {
  const setClockTime = async time => {
    jest.setSystemTime(Date.parse(`2027-01-08T${time}Z`) - 200);
    await advanceTime(200);
  };

  const enterEarlierCpr = async () => {
    jest.setSystemTime(LATE_ARRIVAL_TAP_MS);
    const services = await renderApp();
    await pressButtons('Start code', 'Started 10:51');
    await saveTime('10.45.58');
    await pressButtons('Earlier', 'CPR started');
    await saveTime('104630');
    return services;
  };

  test('gets the past cycles without an alert', async () => {
    const { hapticFeedback } = await enterEarlierCpr();

    expect(getText('cpr-cycle-count')).toBe('2');
    expect(hapticFeedback.vibrateAlert).not.toHaveBeenCalled();
  });

  test('gets key times from the corrected start', async () => {
    await enterEarlierCpr();

    await setClockTime('10:56:00');
    await pressButtons('Epinephrine');
    await setClockTime('10:57:23');
    await pressButtons('Shock', 'Skip');
    await setClockTime('11:06:23');
    await pressButtons('End code', 'ROSC');

    expect(
      ['duration', 'first-cpr', 'first-epi', 'first-shock'].map(id =>
        getText(`metric-${id}`),
      ),
    ).toEqual(['20:25', '00:32', '10:02', '11:25']);
  });
});

describe('on the live screen', () => {
  const openDose = async () => {
    await renderLiveCode({
      steps: [
        [0, 'cpr_start'],
        ['01:00', 'epi'],
      ],
      offset: '01:30',
    });
    await pressElement(screen.getByText('14:03:00'));
  };

  test('a corrected time moves the timer', async () => {
    await openDose();

    await pressButtons('−10 s', '−10 s', 'Save');

    expect(getText('time-since-epi')).toBe('00:50');
  });

  test('a corrected time is flagged in its row', async () => {
    await openDose();

    await pressButtons('−10 s', '−10 s', 'Save');

    expect(listRowTexts('event-row')[0]).toBe(
      '00:40 Epinephrine Time corrected, was 14:03:00 14:02:40',
    );
  });

  test('a future time is refused', async () => {
    await openDose();

    await saveTime('2:32 pm');

    expect(screen.getByText('That time is in the future.')).toBeOnTheScreen();
  });

  test('a time before the start offers to move the start', async () => {
    await openDose();
    await saveTime('1400');

    await pressButtons('Move the start and save');

    expect(getText('elapsed-time')).toBe('03:30');
  });

  test('an event is removed after a confirmation', async () => {
    await openDose();

    await pressButtons('Remove', 'Remove');

    expect(getText('epi-count')).toBe('0');
  });

  test('a late entry can be undone while its row is far down the feed', async () => {
    await renderLiveCode({
      steps: Array.from({ length: 20 }, () => ['01:30', 'shock']),
      offset: '02:00',
    });

    await pressButtons('Earlier', 'Epinephrine', '−1 min', 'Save', 'Undo 10');

    expect(getText('epi-count')).toBe('0');
  });

  test('a missed pause is added with its resume', async () => {
    await renderLiveCode({ steps: [[0, 'cpr_start']], offset: '01:40' });
    await pressButtons('Earlier', 'CPR paused');

    fireEvent.changeText(screen.getByLabelText('CPR resumed at'), '14:02:50');
    await saveTime('14:02:30');

    expect(screen.getByTestId('cpr-card')).toHaveTextContent(/CCF 80%/);
  });
});

describe('in Log detail', () => {
  const record = buildRecord([
    [10, 'note', { detail: 'Family presnet' }],
    [20, 'intervention', { label: 'IV access' }],
    [300, 'end', { outcome: 'rosc' }],
  ]);

  test('an edited note shows when it was edited', async () => {
    await renderLogDetail(record);
    await pressButtons('Family presnet');

    typeText('Family present');
    await pressButtons('Save');

    expect(listRowTexts('event-row')[0]).toBe(
      '00:10 Note Family present Edited 15:02 14:02:10',
    );
  });

  test('the label of an event can be edited', async () => {
    await renderLogDetail(record);
    await pressButtons('IV access');

    fireEvent.changeText(screen.getByLabelText('Name'), 'IO access');
    await pressButtons('Save');

    expect(listRowTexts('event-row')[1]).toBe(
      '00:20 IO access Edited 15:02 14:02:20',
    );
  });

  test('a new note is marked as added after the code', async () => {
    await renderLogDetail(record);
    await pressButtons('Add note');

    typeText('Debriefed');
    await pressButtons('Save');

    expect(listRowTexts('event-row').at(-1)).toBe(
      '60:00 Note Debriefed Added after the code, 15:02 15:02:00',
    );
  });

  test('an added shock changes the key times', async () => {
    await renderLogDetail(record);
    await pressButtons('Add event', 'Shock', '200 J');

    await saveTime('14:03');

    expect(getText('metric-first-shock')).toBe('01:00');
  });

  test('a corrected end changes the duration', async () => {
    await renderLogDetail(record);

    await pressButtons('End', '−1 min', 'Save');

    expect(getText('metric-duration')).toBe('04:00');
  });

  test('a corrected outcome reaches the row in Logs', async () => {
    await renderLogDetail(record);

    await pressElement(screen.getByHintText('Corrects the outcome'));
    await pressButtons('Transferred', 'Back');

    expect(listRowTexts('log-row')[0]).toContain('Transferred');
  });

  test('the label and the practice mark reach the row in Logs', async () => {
    await renderLogDetail(record);
    await pressButtons('Edit label');

    typeText('Night drill');
    await pressElement(screen.getByRole('switch', { name: 'Practice code' }));
    await pressButtons('Save', 'Back');

    expect(screen.getByText('Practice · Night drill')).toBeOnTheScreen();
  });
});
