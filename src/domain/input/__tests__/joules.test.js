import { parseJoules, parseJoulesList } from '../joules';

describe('parseJoules', () => {
  test.each([
    ['200', 200],
    ['200j', 200],
    [' 200 J', 200],
    ['200 Joules', 200],
    ['200,5', 200.5],
    ['200.5', 200.5],
    ['２００', 200],
    ['٢٠٠', 200],
    ['1', 1],
    ['720', 720],
  ])('parses %j as %d', (text, expectedJoules) => {
    expect(parseJoules(text)).toBe(expectedJoules);
  });

  test.each(['', 'max', '-200', '2e2', '1,200', '200 300'])(
    'refuses %j as not a number',
    text => {
      expect(() => parseJoules(text)).toThrow('Enter the joules as a number');
    },
  );

  test.each(['0', '0,5', '721'])('refuses %j as out of range', text => {
    expect(() => parseJoules(text)).toThrow('Enter 1 to 720 joules.');
  });
});

describe('parseJoulesList', () => {
  test.each([
    '200, 300, 360',
    '200,300,360',
    '200 300 360',
    '200J-300J-360J',
    '200 j / 300 j / 360 j',
    '200; 300; 360,',
    '200 -> 300 -> 360',
  ])('parses %j', text => {
    expect(parseJoulesList(text)).toEqual([200, 300, 360]);
  });

  test('parses blank text as no energies', () => {
    expect(parseJoulesList('  ')).toEqual([]);
  });

  test('parses a decimal comma', () => {
    expect(parseJoulesList('200,5 300')).toEqual([200.5, 300]);
  });

  test('refuses a comma that could be a separator or a decimal', () => {
    expect(() => parseJoulesList('50,70')).toThrow(
      '“50,70” could be one energy or two.',
    );
  });
});
