import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import {
  advanceTime,
  getButton,
  getText,
  openTab,
  pressButtons,
  pressElement,
  relaunchApp,
  renderApp,
} from '../../test/renderApp';
import { REFERENCE_STEPS } from '../../test/scenarios';

const renderSettings = async options => {
  const services = await renderApp(options);
  await openTab('settings');
  return services;
};

test('keeps a change across a relaunch', async () => {
  const services = await renderSettings();
  await pressButtons('Decrease Epinephrine', 'Decrease Epinephrine');

  await relaunchApp(services);

  expect(screen.getByText('3:30')).toBeOnTheScreen();
});

test('a held stepper repeats until it is released', async () => {
  await renderSettings();

  fireEvent(getButton('Increase Rate'), 'longPress');
  await advanceTime(500);
  fireEvent(getButton('Increase Rate'), 'pressOut');
  await advanceTime(1000);

  expect(getText('setting-metronomeBpm')).toBe('114');
});

test('a held stepper stops at the limit', async () => {
  await renderSettings();
  fireEvent(getButton('Decrease CPR cycle'), 'longPress');
  await advanceTime(2000);

  await pressButtons('Increase CPR cycle');
  await advanceTime(1000);

  expect(getText('setting-cprIntervalSec')).toBe('1:15');
});

test('turning off the 24-hour clock changes every time in a log', async () => {
  await renderSettings({ records: [buildRecord(REFERENCE_STEPS)] });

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
  await renderSettings();

  await pressButtons('Appearance', 'Dark');

  expect(screen.getByText('Rate')).toHaveStyle({ color: '#F1EEE8' });
});

test('the text size multiplies the system size, which is 2 in Jest', async () => {
  await renderSettings();

  await pressButtons('Text size', 'Small');

  expect(screen.getByText('Rate')).toHaveStyle({ fontSize: 28.8 });
});

test('refused alerts lead to the system settings', async () => {
  const { systemSettings } = await renderSettings({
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
  await renderSettings();

  await pressButtons('About Pulsemark');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
