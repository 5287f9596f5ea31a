import { DEFAULT_LIST_ITEMS, listItemsOfKind } from '../../lists';
import {
  addItem,
  deleteItem,
  editItem,
  moveItem,
  restoreDefaultItems,
  setItemHidden,
} from '../listCommands';

const [VF_ITEM] = DEFAULT_LIST_ITEMS;

const addName = (items, name, kind = 'rhythm') =>
  addItem(items, { kind, name }, { createId: () => name });

const listNames = (items, kind = 'rhythm') =>
  listItemsOfKind(items, kind).map(item => item.name);

describe('addItem', () => {
  test('appends the normalized name', () => {
    expect(
      listNames(addName(DEFAULT_LIST_ITEMS, '  Torsades   de pointes ')).at(-1),
    ).toBe('Torsades de pointes');
  });

  test.each([
    [' vf ', 'VF is already in this list.'],
    ['Vf', 'VF is already in this list.'],
    ['rosc\u00A0 RHYTHM', 'ROSC rhythm is already in this list.'],
    [' \u200B', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer. This has 41.'],
  ])('refuses %j', (name, expectedMessage) => {
    expect(() => addName(DEFAULT_LIST_ITEMS, name)).toThrow(expectedMessage);
  });

  test('treats a decomposed accent as the composed one', () => {
    const items = addName(DEFAULT_LIST_ITEMS, 'Rythme acc\u00E9l\u00E9r\u00E9');

    expect(() => addName(items, 'Rythme acce\u0301le\u0301re\u0301')).toThrow(
      'already in this list',
    );
  });

  test('refuses the name of a hidden item', () => {
    const items = setItemHidden(DEFAULT_LIST_ITEMS, {
      item: VF_ITEM,
      hidden: true,
    });

    expect(() => addName(items, 'vf')).toThrow(
      'VF is already in this list, hidden.',
    );
  });

  test('accepts a name that another kind has', () => {
    expect(listNames(addName(DEFAULT_LIST_ITEMS, 'Calcium')).at(-1)).toBe(
      'Calcium',
    );
  });

  test('refuses the 201st item', () => {
    const items = Array.from({ length: 200 }, (_, index) => ({
      ...VF_ITEM,
      name: `Rhythm ${index}`,
    }));

    expect(() => addName(items, 'Paced')).toThrow('at most 200 items');
  });
});

describe('editItem', () => {
  test('accepts another case of the same name', () => {
    expect(
      listNames(
        editItem(DEFAULT_LIST_ITEMS, {
          item: VF_ITEM,
          name: 'vf',
          dosePresets: [],
        }),
      )[0],
    ).toBe('vf');
  });

  test('drops blank and repeated presets', () => {
    const params = {
      item: VF_ITEM,
      name: 'VF',
      dosePresets: [' 1  mg', '', '1 mg'],
    };

    expect(editItem(DEFAULT_LIST_ITEMS, params)[0].dosePresets).toEqual([
      '1 mg',
    ]);
  });
});

test('moveItem moves an item to its index', () => {
  expect(
    listNames(
      moveItem(DEFAULT_LIST_ITEMS, { item: VF_ITEM, toIndex: 2 }),
    ).slice(0, 3),
  ).toEqual(['pVT', 'PEA', 'VF']);
});

test('restoreDefaultItems leaves the other kinds unchanged', () => {
  const items = deleteItem(DEFAULT_LIST_ITEMS, { item: VF_ITEM });

  expect(
    listNames(restoreDefaultItems(items, { kind: 'medication' })),
  ).not.toContain('VF');
});
