import {
  advanceTime,
  getText,
  openTab,
  pressButtons,
  renderLiveCode,
} from '../../test/renderApp';
import { REFERENCE_STEPS } from '../../test/scenarios';
import Touchable from '../components/common/Touchable';
import EventRow from '../components/events/EventRow';

jest.mock('../components/events/EventRow', () =>
  jest.fn(jest.requireActual('../components/events/EventRow').default),
);
jest.mock('../components/common/Touchable', () =>
  jest.fn(jest.requireActual('../components/common/Touchable').default),
);

const renderReferenceCode = () =>
  renderLiveCode({ steps: REFERENCE_STEPS.slice(0, 13), offset: '04:50' });

test('a tick renders no feed row, also while Undo counts down', async () => {
  await renderReferenceCode();
  await pressButtons('PEA');
  expect(EventRow).toHaveBeenCalled();
  EventRow.mockClear();

  await advanceTime(30_000);

  expect(getText('elapsed-time')).toBe('05:20');
  expect(EventRow).not.toHaveBeenCalled();
});

test('a tick renders no button', async () => {
  await renderReferenceCode();
  await advanceTime(2000);
  Touchable.mockClear();

  await advanceTime(30_000);

  expect(Touchable).not.toHaveBeenCalled();
});

test('ticks write only when a cycle is logged', async () => {
  const { keyValueStorage } = await renderReferenceCode();
  keyValueStorage.writeCount = 0;

  await advanceTime(120_000);

  expect(keyValueStorage.writeCount).toBe(1);
});

test('a new event renders only its own row', async () => {
  await renderReferenceCode();
  await pressButtons('PEA', 'Undo 10');
  EventRow.mockClear();

  await pressButtons('Epinephrine');

  expect(EventRow.mock.calls.map(([props]) => props.entry.event.label)).toEqual(
    ['Epinephrine'],
  );
});

test('an undo renders none of the remaining rows', async () => {
  await renderLiveCode({ steps: REFERENCE_STEPS.slice(0, 4), offset: '01:30' });
  await pressButtons('PEA');
  EventRow.mockClear();

  await pressButtons('Undo 10');

  expect(EventRow).not.toHaveBeenCalled();
});

test('the idle screen runs no timer after a code has ended', async () => {
  await renderReferenceCode();
  await pressButtons('End code', 'ROSC');

  await openTab('code');
  await advanceTime(5000);

  expect(jest.getTimerCount()).toBe(0);
});
