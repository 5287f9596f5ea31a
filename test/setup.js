import { START_MS } from './builders';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Silences the InteractionManager deprecation that react-native-modal triggers.
jest.mock('react-native/Libraries/Utilities/warnOnce');

beforeEach(() => {
  jest.useFakeTimers({
    now: START_MS,
    doNotFake: ['nextTick', 'setImmediate'],
  });
});
