import { createPressFilter } from '../pressFilter';

const FIRST_PRESS = {
  controlId: 'epi',
  timeMs: 5000,
  x: 100,
  y: 100,
  repeatWindowMs: 1000,
};

const acceptAfterFirstPress = (...changes) => {
  const { acceptPress } = createPressFilter();
  acceptPress(FIRST_PRESS);
  return changes
    .map(change => acceptPress({ ...FIRST_PRESS, ...change }))
    .at(-1);
};

test.each([
  ['the same control within its window', { timeMs: 5999 }, false],
  ['the same control after its window', { timeMs: 6000 }, true],
  ['the same control after the clock moved backward', { timeMs: 4000 }, true],
  [
    'another control elsewhere',
    { controlId: 'shock', timeMs: 5050, x: 200 },
    true,
  ],
  [
    'a control that replaced it at the same position',
    { controlId: 'rosc', timeMs: 5400, x: 118 },
    false,
  ],
])('a second press on %s', (_description, change, isAccepted) => {
  expect(acceptAfterFirstPress(change)).toBe(isAccepted);
});

test('accepts a repeat when another press came between', () => {
  expect(
    acceptAfterFirstPress(
      { controlId: 'shock', timeMs: 5100, x: 200 },
      { timeMs: 5200 },
    ),
  ).toBe(true);
});

test('accepts quick presses on two controls that have no position', () => {
  const position = { x: 0, y: 0 };

  expect(
    acceptAfterFirstPress(
      { ...position, controlId: 'shock' },
      { ...position, controlId: 'rosc' },
    ),
  ).toBe(true);
});
