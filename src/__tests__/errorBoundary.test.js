import { getTimeMs } from '../../test/builders';
import { getText, pressButtons, renderLiveCode } from '../../test/renderApp';
import EventRow from '../components/events/EventRow';

jest.mock('../components/events/EventRow', () =>
  jest.fn(jest.requireActual('../components/events/EventRow').default),
);

test('the retry of the error boundary keeps a dose that is only in memory', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { keyValueStorage } = await renderLiveCode();
  keyValueStorage.mode = 'failing';
  const renderRow = EventRow.getMockImplementation();
  EventRow.mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await pressButtons('Epinephrine');
  EventRow.mockImplementation(renderRow);
  jest.setSystemTime(getTimeMs(20));

  await pressButtons('Try again');

  expect(getText('time-since-epi')).toBe('00:20');
});
