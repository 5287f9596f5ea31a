import { act, screen } from '@testing-library/react-native';

import { buildRecord, getTimeMs, START_MS } from '../../test/builders';
import {
  advanceTime,
  advanceToOffset,
  changeAppState,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  renderApp,
  renderLiveCode,
  typeText,
} from '../../test/renderApp';

const STEPS = [
  [0, 'cpr_start'],
  [30, 'epi'],
];
const NO_ALERTS_MESSAGE = 'No alerts while the phone is locked.';

/** Returns the offset in seconds of each scheduled alert, by id. */
const getSchedule = ({ notificationScheduler }) =>
  Object.fromEntries(
    notificationScheduler.alerts.map(({ id, atMs }) => [
      id,
      (atMs - START_MS) / 1000,
    ]),
  );

const renderRunningCode = options =>
  renderLiveCode({ steps: STEPS, offset: 60, ...options });

const createPermissionOptions = (permission, permissionAnswer) => ({
  configureServices: ({ notificationScheduler }) =>
    Object.assign(notificationScheduler, { permission, permissionAnswer }),
});

describe('the schedule', () => {
  test('holds the epinephrine alert and 30 cycles', async () => {
    const schedule = getSchedule(await renderRunningCode());

    expect(schedule).toMatchObject({
      epinephrine: 270,
      'cpr-cycle-1': 120,
      'cpr-cycle-30': 3600,
    });
    expect(Object.keys(schedule)).toHaveLength(31);
  });

  test('loses its cycles at a pause', async () => {
    const services = await renderRunningCode();

    await pressButtons('Pause CPR');

    expect(getSchedule(services)).toEqual({ epinephrine: 270 });
  });

  test.each([
    [['Epinephrine'], { epinephrine: 300 }],
    [['Epinephrine', 'Undo 10'], { epinephrine: 270 }],
    [['Restart'], { 'cpr-cycle-1': 180 }],
    [['ROSC', 'Re-arrest'], { epinephrine: 270, 'cpr-cycle-1': 180 }],
    [['00:30', '−10 s', 'Save'], { epinephrine: 260 }],
  ])('follows %j', async (buttonNames, expectedSchedule) => {
    const services = await renderRunningCode();

    await pressButtons(...buttonNames);

    expect(getSchedule(services)).toMatchObject(expectedSchedule);
  });

  test('is not replaced after an event that moves no deadline', async () => {
    const { notificationScheduler } = await renderRunningCode();
    const { alerts } = notificationScheduler;

    await pressButtons('VF');

    expect(notificationScheduler.alerts).toBe(alerts);
  });

  test('is retried at the next event after a failure', async () => {
    const services = await renderRunningCode();
    const replaceAlerts = jest
      .spyOn(services.notificationScheduler, 'replaceAlerts')
      .mockRejectedValue(new Error('Simulated scheduling failure'));
    await pressButtons('Epinephrine');
    replaceAlerts.mockRestore();

    await pressButtons('VF');

    expect(getSchedule(services)).toMatchObject({ epinephrine: 300 });
  });

  test('gains a cycle when an event postpones the stale time', async () => {
    const services = await renderRunningCode({
      steps: [[0, 'cpr_start']],
      settings: { cprIntervalSec: 300 },
    });
    expect(getSchedule(services)).not.toHaveProperty('cpr-cycle-24');

    await pressButtons('VF');

    expect(getSchedule(services)).toMatchObject({ 'cpr-cycle-24': 7200 });
  });

  test('follows the interval settings', async () => {
    const services = await renderRunningCode();
    await openTab('settings');

    await pressButtons('Increase CPR cycle', 'Decrease Epinephrine');

    expect(getSchedule(services)).toMatchObject({
      epinephrine: 255,
      'cpr-cycle-1': 135,
    });
  });

  test.each([[['End code', 'Other']], [['Dismiss', 'Discard']], [['ROSC']]])(
    'is empty after %j',
    async buttonNames => {
      const services = await renderRunningCode();

      await pressButtons(...buttonNames);

      expect(getSchedule(services)).toEqual({});
    },
  );

  test('is empty after a recovered code is discarded', async () => {
    const services = await renderApp({ records: [buildRecord(STEPS)] });
    expect(getSchedule(services)).toMatchObject({ epinephrine: 270 });

    await pressButtons('Discard', 'Discard');

    expect(getSchedule(services)).toEqual({});
  });

  test('carries the vibration setting', async () => {
    const { notificationScheduler } = await renderRunningCode({
      settings: { vibrate: false },
    });

    expect(notificationScheduler.options).toEqual({ vibrate: false });
  });

  test('carries no note text', async () => {
    const { notificationScheduler } = await renderRunningCode();

    await pressButtons('Note');
    typeText('Mrs Okafor');
    await pressButtons('Save');

    expect(JSON.stringify(notificationScheduler.alerts)).not.toContain(
      'Okafor',
    );
  });

  test('drops an alert that the screen is about to raise', async () => {
    const services = await renderRunningCode({ offset: 115 });

    await advanceToOffset(119);

    expect(getSchedule(services)).not.toHaveProperty('cpr-cycle-1');
  });

  test('regains that alert when the phone is locked just before it', async () => {
    const services = await renderRunningCode({ offset: 119 });

    await changeAppState('background');

    expect(getSchedule(services)).toMatchObject({ 'cpr-cycle-1': 120 });
  });
});

describe('after ten locked minutes', () => {
  const simulateLockedPeriod = async () => {
    const services = await renderLiveCode({
      steps: [[0, 'cpr_start']],
      offset: 30,
    });
    await changeAppState('background');
    jest.setSystemTime(getTimeMs(630));
    await changeAppState('active');
    await advanceTime(1000);
    return services;
  };

  test('every cycle is logged at its true time', async () => {
    await simulateLockedPeriod();

    expect(listRowTexts('event-row').map(text => text.slice(0, 5))).toEqual([
      '10:00',
      '08:00',
      '06:00',
      '04:00',
      '02:00',
      '00:00',
    ]);
  });

  test('past cycles cause no vibration', async () => {
    const { hapticFeedback } = await simulateLockedPeriod();

    expect(hapticFeedback.vibrateAlert).not.toHaveBeenCalled();
  });
});

test('a tapped alert opens a recovered code from another tab', async () => {
  jest.setSystemTime(getTimeMs(125));
  const { notificationScheduler } = await renderApp({
    records: [buildRecord(STEPS)],
  });
  await openTab('lists');

  act(() => notificationScheduler.pressAlert());
  await advanceTime(0);

  expect(getText('elapsed-time')).toBe('02:05');
});

describe('permission', () => {
  test('is not requested by launching or starting a code', async () => {
    const { notificationScheduler } = await renderApp(
      createPermissionOptions('undetermined'),
    );

    await pressButtons('Start code');

    expect(notificationScheduler.requestPermission).not.toHaveBeenCalled();
  });

  test('granted from the idle card enables the schedule', async () => {
    const services = await renderApp(
      createPermissionOptions('undetermined', 'granted'),
    );

    await pressButtons('Allow alerts', 'Start with CPR in progress');

    expect(getSchedule(services)).toMatchObject({ 'cpr-cycle-1': 120 });
  });

  test('is not offered again after "Not now"', async () => {
    await renderApp(createPermissionOptions('undetermined'));

    await pressButtons('Not now');

    expect(screen.queryByText('Allow alerts')).not.toBeOnTheScreen();
  });

  test('refused gives a dismissible notice on the live screen', async () => {
    await renderApp(createPermissionOptions('undetermined', 'denied'));
    await pressButtons('Allow alerts', 'Start code');
    expect(screen.getByText(NO_ALERTS_MESSAGE)).toBeOnTheScreen();

    await pressButtons('Hide notice');

    expect(screen.queryByText(NO_ALERTS_MESSAGE)).not.toBeOnTheScreen();
  });

  test('refused leaves the on-screen alerts', async () => {
    await renderRunningCode({
      offset: 269,
      ...createPermissionOptions('denied'),
    });

    await advanceToOffset(270);

    expect(screen.getByText('Epi due')).toBeOnTheScreen();
  });
});
