import { memoizeIncrementally } from '../memoizeIncrementally';

const [A, B, C] = ['a', 'b', 'c'].map(name => ({ name }));

const appendNames = (text, items) =>
  text + items.map(item => item.name).join('');

test.each([
  ['an item is appended', [A, B, C], 'abc'],
  ['the array is copied', [A, B], 'ab'],
  ['an item is replaced', [A, C], 'ac'],
  ['an item is inserted', [A, C, B], 'acb'],
  ['an item is prepended', [C, A, B], 'cab'],
  ['the last item is removed', [A], 'a'],
  ['every item is removed', [], ''],
])(
  'returns the value of all items after %s',
  (_change, items, expectedText) => {
    const joinNames = memoizeIncrementally('', appendNames);
    joinNames([A, B]);

    expect(joinNames(items)).toBe(expectedText);
  },
);

test('processes only the appended items', () => {
  const extendValue = jest.fn(appendNames);
  const joinNames = memoizeIncrementally('', extendValue);
  joinNames([A, B]);

  joinNames([A, B, C]);

  expect(extendValue).toHaveBeenLastCalledWith('ab', [C]);
});
