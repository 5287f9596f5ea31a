import { screen } from '@testing-library/react-native';

import { buildRecord, getTimeMs } from '../../test/builders';
import {
  advanceTime,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  renderApp,
  renderLiveCode,
} from '../../test/renderApp';

const setDeviceUtcOffset = utcOffsetMin =>
  jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-utcOffsetMin);

afterEach(() => setDeviceUtcOffset(0).mockRestore());

describe('when daylight saving time ends during a code', () => {
  const logEventAfterOffsetChange = async () => {
    await renderLiveCode({ steps: [[30, 'epi']], offset: 60 });
    setDeviceUtcOffset(-60);
    await pressButtons('VF');
    await advanceTime(10_000);
  };

  test('the timers are unaffected', async () => {
    await logEventAfterOffsetChange();

    expect([getText('elapsed-time'), getText('time-since-epi')]).toEqual([
      '01:10',
      '00:40',
    ]);
  });

  test('each event keeps its own clock time, without a flag', async () => {
    await logEventAfterOffsetChange();

    expect(listRowTexts('event-row')).toEqual([
      '01:00 VF 13:03:00',
      '00:30 Epinephrine 14:02:30',
    ]);
  });
});

test('a saved code keeps its date and time in another time zone', async () => {
  setDeviceUtcOffset(720);
  await renderApp({
    records: [buildRecord([[60, 'end', { outcome: 'rosc' }]])],
  });

  await openTab('logs');

  expect(screen.getByText('Fri 8 Jan, 14:02')).toBeOnTheScreen();
});

describe('when the clock moves back before the start', () => {
  const moveClockBackward = async () => {
    await renderLiveCode({ steps: [[0, 'cpr_start']], offset: 130 });
    jest.setSystemTime(getTimeMs(-600));
    await advanceTime(1000);
  };

  test('the live screen shows a notice', async () => {
    await moveClockBackward();

    expect(screen.getByText(/The clock changed/)).toBeOnTheScreen();
  });

  test('a new event shows 00:00 and is flagged', async () => {
    await moveClockBackward();

    await pressButtons('Epinephrine');

    expect(listRowTexts('event-row')[0]).toBe(
      '00:00 Epinephrine Clock changed Undo 10',
    );
  });

  test('Restart makes the CPR timer count again', async () => {
    await moveClockBackward();

    await pressButtons('Restart');
    await advanceTime(5000);

    expect(getText('cpr-remaining-time')).toBe('01:55');
  });
});
