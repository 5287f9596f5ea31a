import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../src/App';
import { buildEntries, buildRecord, getTimeMs } from './builders';
import { createFakeServices } from './fakes/createFakeServices';

const ADVANCE_STEP_MS = 1000;

/** Advances the clock, letting React render after each simulated second. */
export const advanceTime = async durationMs => {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, ADVANCE_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
};

export const advanceToOffset = offset =>
  advanceTime(getTimeMs(offset) - Date.now());

/** Renders the app on fake services, which `configureServices` can adjust first. */
export const renderApp = async ({
  entries,
  configureServices,
  ...storedValues
} = {}) => {
  const services = createFakeServices({
    ...buildEntries(storedValues),
    ...entries,
  });
  configureServices?.(services);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
};

/** Simulates a force-quit, `downtimeMs` without the app, and a new launch. */
export const relaunchApp = (services, downtimeMs = 0) => {
  const entries = services.keyValueStorage.getEntries();
  screen.unmount();
  const launchMs = Date.now() + downtimeMs;
  // This also resets the clock.
  jest.clearAllTimers();
  jest.setSystemTime(launchMs);
  return renderApp({ entries });
};

export const pressElement = async element => {
  fireEvent.press(element);
  await advanceTime(0);
};

/** Prefers a button labelled `name` to a row that only contains that text. */
export const getButton = name =>
  screen
    .queryAllByLabelText(name)
    .find(element => element.props.role === 'button') ??
  screen.getByRole('button', { name });

/** Presses the buttons with these accessible names, in order. */
export const pressButtons = async (...names) => {
  for (const name of names) {
    await pressElement(getButton(name));
  }
};

export const openTab = name => pressElement(screen.getByTestId(`tab-${name}`));

export const openFirstLog = async () => {
  await openTab('logs');
  await pressElement(screen.getAllByTestId('log-row')[0]);
};

export const typeText = (text, testId = 'dialog-input') =>
  fireEvent.changeText(screen.getByTestId(testId), text);

/** Opens the live screen at `offset` into a code that already holds `steps`. */
export const renderLiveCode = async ({
  steps = [],
  offset = 0,
  ...options
} = {}) => {
  jest.setSystemTime(getTimeMs(offset));
  const records = [
    buildRecord(steps, { settings: options.settings }),
    ...(options.records ?? []),
  ];
  const services = await renderApp({ ...options, records });
  await pressButtons('Resume recovered code');
  return services;
};

/** Opens Log detail for `record`, at `offset` from the usual start time. */
export const renderLogDetail = async (
  record,
  { offset = '60:00', ...options } = {},
) => {
  jest.setSystemTime(getTimeMs(offset));
  const services = await renderApp({ records: [record], ...options });
  await openFirstLog();
  return services;
};

export const changeAppState = async appState => {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(appState)),
  );
  await advanceTime(0);
};

const getNodeText = node =>
  typeof node === 'string' ? node : node.children.map(getNodeText).join('');

export const getText = testId => getNodeText(screen.getByTestId(testId));

/** Returns the visible text of each element with `testId`, without icon glyphs. */
export const listRowTexts = testId =>
  screen
    .queryAllByTestId(testId)
    .map(row => within(row).getAllByText(/./).map(getNodeText).join(' '));
