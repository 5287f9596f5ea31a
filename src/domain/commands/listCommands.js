import { MAX_LIST_ITEM_COUNT, MAX_NAME_LENGTH } from '../../constants/limits';
import { getNameKey, parseDoseText, parseName } from '../input/text';
import { createDefaultItems, listItemsOfKind } from '../lists';
import { ValidationError } from '../ValidationError';

// A list command is `(items, params, context) => items`, over the items of all kinds.

const replaceItemsOfKind = (items, kind, itemsOfKind) => [
  ...items.filter(item => item.kind !== kind),
  ...itemsOfKind.map((item, order) => ({ ...item, order })),
];

const listSiblings = (items, { id, kind }) =>
  listItemsOfKind(items, kind).filter(item => item.id !== id);

const updateItem = (items, itemId, changes) =>
  items.map(item => (item.id === itemId ? { ...item, ...changes } : item));

const parseUniqueName = (text, siblings) => {
  const name = parseName(text, MAX_NAME_LENGTH);
  const nameKey = getNameKey(name);
  const duplicate = siblings.find(item => getNameKey(item.name) === nameKey);
  if (duplicate !== undefined) {
    const suffix = duplicate.hidden ? ', hidden' : '';
    throw new ValidationError(
      `${duplicate.name} is already in this list${suffix}.`,
    );
  }
  return name;
};

export const addItem = (items, { kind, name }, { createId }) => {
  const siblings = listItemsOfKind(items, kind);
  if (siblings.length >= MAX_LIST_ITEM_COUNT) {
    throw new ValidationError(
      `A list holds at most ${MAX_LIST_ITEM_COUNT} items. Delete one first.`,
    );
  }
  const item = {
    id: createId(),
    kind,
    name: parseUniqueName(name, siblings),
    hidden: false,
    isDefault: false,
    dosePresets: [],
  };
  return replaceItemsOfKind(items, kind, [...siblings, item]);
};

/** Sets the name and dose presets. Blank and repeated presets are dropped. */
export const editItem = (items, { item, name, dosePresets }) =>
  updateItem(items, item.id, {
    name: parseUniqueName(name, listSiblings(items, item)),
    dosePresets: [...new Set(dosePresets.map(parseDoseText).filter(Boolean))],
  });

export const setItemHidden = (items, { item, hidden }) =>
  updateItem(items, item.id, { hidden });

export const moveItem = (items, { item, toIndex }) => {
  const itemsOfKind = listSiblings(items, item);
  itemsOfKind.splice(toIndex, 0, ...items.filter(({ id }) => id === item.id));
  return replaceItemsOfKind(items, item.kind, itemsOfKind);
};

export const deleteItem = (items, { item }) =>
  replaceItemsOfKind(items, item.kind, listSiblings(items, item));

export const restoreDefaultItems = (items, { kind }) =>
  replaceItemsOfKind(items, kind, createDefaultItems(kind));
