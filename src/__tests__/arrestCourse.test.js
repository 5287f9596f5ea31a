import { screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  getButton,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  renderLiveCode,
  renderLogDetail,
} from '../../test/renderApp';
import { REFERENCE_STEPS } from '../../test/scenarios';

const renderRosc = () =>
  renderLiveCode({
    steps: [
      [0, 'cpr_start'],
      [60, 'rosc'],
    ],
    offset: 90,
  });

describe('during ROSC', () => {
  test('the CPR card counts the time since ROSC', async () => {
    await renderRosc();

    expect(screen.getByTestId('cpr-card')).toHaveTextContent(/Since ROSC00:30/);
  });

  test('a medication can be logged', async () => {
    await renderRosc();

    await pressButtons('Medication', 'Amiodarone 150 mg');

    expect(listRowTexts('event-row')[0]).toBe(
      '01:30 Amiodarone 150 mg Undo 10',
    );
  });

  test('Re-arrest starts CPR on a new cycle', async () => {
    await renderRosc();

    await pressButtons('Re-arrest');
    await advanceTime(5000);

    expect(getText('cpr-remaining-time')).toBe('01:55');
  });

  test('an undone Re-arrest returns to ROSC', async () => {
    await renderRosc();

    await pressButtons('Re-arrest', 'Undo 10');

    expect(screen.getByTestId('cpr-card')).toHaveTextContent(/Since ROSC00:30/);
  });

  test.each([[['VF']], [['Shock', 'Skip']]])(
    '%j offers Re-arrest in one tap',
    async buttonNames => {
      await renderRosc();

      await pressButtons(...buttonNames, 'Log re-arrest');

      expect(getButton('Pause CPR')).toBeOnTheScreen();
    },
  );
});

test('"ROSC rhythm" offers ROSC in one tap', async () => {
  await renderLiveCode();

  await pressButtons('Rhythm', 'ROSC rhythm', 'Log ROSC');

  expect(screen.getByText('Since ROSC')).toBeOnTheScreen();
});

test('Causes shows the latest status of a cause', async () => {
  await renderLiveCode();
  await pressButtons('Causes', 'Hypoxia: Suspected');
  await advanceTime(20_000);

  await pressButtons('Hypoxia: Ruled out');

  expect(screen.getByText('Ruled out at 00:20')).toBeOnTheScreen();
  expect(getButton('Hypoxia: Suspected')).not.toBeSelected();
});

test('Summary lists what was given and how long ago', async () => {
  await renderLiveCode({
    steps: REFERENCE_STEPS.slice(0, 14),
    offset: '05:21',
  });

  await pressButtons('Summary');

  expect(listRowTexts('dialog')[0]).toBe(
    [
      'Summary Started 14:02 · 05:21 ago',
      'First rhythm VF Latest rhythm VF CPR fraction 95%',
      '3 shocks 200 J, 200 J, 200 J 00:50 ago',
      'Epinephrine × 1 At 14:04 02:41 ago',
      'Amiodarone × 1 300 mg at 14:07 00:02 ago',
      'IO access At 14:03 04:10 ago',
    ].join(' '),
  );
});

describe('Reopen code', () => {
  const record = buildRecord(REFERENCE_STEPS);

  test('returns to the live screen with the gap on the clock', async () => {
    await renderLogDetail(record, { offset: '20:00' });

    await pressButtons('Reopen code');

    expect([getText('elapsed-time'), getText('shock-count')]).toEqual([
      '20:00',
      '3',
    ]);
  });

  test('leaves one log after a second End', async () => {
    await renderLogDetail(record, { offset: '20:00' });

    await pressButtons('Reopen code', 'End code', 'Transferred', 'Back');

    expect(listRowTexts('log-row')).toEqual([
      'Fri 8 Jan, 14:02 Transferred 20:00 3 shocks 2 epi',
    ]);
  });

  test('disappears 30 minutes after End', async () => {
    await renderLogDetail(record, { offset: '41:19' });
    expect(screen.getByText('Reopen code')).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.queryByText('Reopen code')).not.toBeOnTheScreen();
  });

  test('is not offered while another code is active', async () => {
    await renderLiveCode({ records: [record], offset: '20:00' });

    await openTab('logs');
    await pressElement(screen.getByTestId('log-row'));

    expect(getText('metric-duration')).toBe('11:20');
    expect(screen.queryByText('Reopen code')).not.toBeOnTheScreen();
  });
});
