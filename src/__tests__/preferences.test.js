import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  getButton,
  getText,
  listRowTexts,
  openTab,
  pressButtons,
  pressElement,
  relaunchApp,
  renderApp,
  renderLiveCode,
  typeText,
} from '../../test/renderApp';
import { REFERENCE_STEPS } from '../../test/scenarios';

const renderTab = async (tabName, options) => {
  const services = await renderApp(options);
  await openTab(tabName);
  return services;
};

describe('Lists', () => {
  test('keeps an added item across a relaunch', async () => {
    const services = await renderTab('lists');
    typeText('Torsades', 'list-item-input');
    await pressButtons('Add');

    await relaunchApp(services);
    await openTab('lists');

    expect(listRowTexts('list-item-row').at(-1)).toBe('Torsades');
  });

  test.each([
    [['Move up'], ['pVT', 'VF', 'PEA']],
    [['Move down'], ['VF', 'PEA', 'pVT']],
    [
      ['Delete', 'Delete'],
      ['VF', 'PEA', 'Asystole'],
    ],
    [
      ['Delete', 'Delete', 'Restore defaults', 'Restore'],
      ['VF', 'pVT', 'PEA'],
    ],
  ])('applies %j to the second item', async (buttonNames, expectedNames) => {
    await renderTab('lists');

    await pressButtons('More actions for pVT', ...buttonNames);

    expect(listRowTexts('list-item-row').slice(0, 3)).toEqual(expectedNames);
  });

  test('keeps typed text when another list is selected', async () => {
    await renderTab('lists');
    typeText('Naloxone', 'list-item-input');

    await pressElement(screen.getByRole('radio', { name: 'Medications' }));

    expect(screen.getByTestId('list-item-input')).toHaveDisplayValue(
      'Naloxone',
    );
  });

  test('a hidden rhythm gives its one-tap chip to the next one', async () => {
    await renderLiveCode();
    await openTab('lists');

    await pressButtons('Hide VF');
    await openTab('code');

    expect(screen.queryByText('VF')).not.toBeOnTheScreen();
    expect(getButton('Sinus')).toBeOnTheScreen();
  });

  test('a rename does not alter a logged event', async () => {
    await renderLiveCode({
      steps: [[0, 'rhythm', { label: 'VF' }]],
      offset: 30,
    });
    await openTab('lists');
    await pressButtons('More actions for VF', 'Rename');
    typeText('Coarse VF');
    await pressButtons('Save');

    await openTab('code');
    await pressButtons('Coarse VF');

    expect(listRowTexts('event-row')).toEqual([
      '00:30 Coarse VF Undo 10',
      '00:00 VF 14:02:00',
    ]);
  });

  test('an edited dose preset is not labelled as an adult dose in the picker', async () => {
    await renderLiveCode();
    await openTab('lists');
    await pressElement(screen.getByRole('radio', { name: 'Medications' }));
    await pressButtons('Amiodarone');
    fireEvent.changeText(screen.getByLabelText('Dose 3'), '5 mg/kg');
    await pressButtons('Save');

    await openTab('code');
    await pressButtons('Medication');

    expect(getButton('Amiodarone 5 mg/kg')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Default doses are adult doses/),
    ).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('keeps a change across a relaunch', async () => {
    const services = await renderTab('settings');
    await pressButtons('Decrease Epinephrine', 'Decrease Epinephrine');

    await relaunchApp(services);

    expect(screen.getByText('3:30')).toBeOnTheScreen();
  });

  test('a held stepper repeats until it is released', async () => {
    await renderTab('settings');

    fireEvent(getButton('Increase Rate'), 'longPress');
    await advanceTime(500);
    fireEvent(getButton('Increase Rate'), 'pressOut');
    await advanceTime(1000);

    expect(getText('setting-metronomeBpm')).toBe('114');
  });

  test('a held stepper stops at the limit', async () => {
    await renderTab('settings');
    fireEvent(getButton('Decrease CPR cycle'), 'longPress');
    await advanceTime(2000);

    await pressButtons('Increase CPR cycle');
    await advanceTime(1000);

    expect(getText('setting-cprIntervalSec')).toBe('1:15');
  });

  test('turning off the 24-hour clock changes every time in a log', async () => {
    await renderTab('settings', { records: [buildRecord(REFERENCE_STEPS)] });

    await pressElement(screen.getByRole('switch', { name: '24-hour clock' }));
    await openTab('logs');
    await pressElement(screen.getByTestId('log-row'));

    expect(
      screen.getByText('Fri 8 Jan 2027 · 2:02 PM to 2:13 PM'),
    ).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/14:\d\d/, { includeHiddenElements: true }),
    ).toEqual([]);
  });

  test('Dark overrides the system appearance', async () => {
    await renderTab('settings');

    await pressButtons('Appearance', 'Dark');

    expect(screen.getByText('Rate')).toHaveStyle({ color: '#F1EEE8' });
  });

  test('the text size multiplies the system size, which is 2 in Jest', async () => {
    await renderTab('settings');

    await pressButtons('Text size', 'Small');

    expect(screen.getByText('Rate')).toHaveStyle({ fontSize: 28.8 });
  });

  test('refused alerts lead to the system settings', async () => {
    const { systemSettings } = await renderTab('settings', {
      configureServices: services =>
        (services.notificationScheduler.permission = 'denied'),
    });

    await pressButtons('Off', 'Open phone settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    /gives no clinical advice/,
    /in no backup/,
    /shortcuts for entry, not advice/,
  ])('About says %s', async expectedText => {
    await renderTab('settings');

    await pressButtons('About Pulsemark');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
