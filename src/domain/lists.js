import { DEFAULT_LISTS, LIST_KINDS } from '../constants/defaultLists';

export const createDefaultItems = kind =>
  DEFAULT_LISTS[kind].map(({ name, dosePresets = [] }, order) => ({
    id: `default-${kind}-${order}`,
    kind,
    name,
    order,
    hidden: false,
    isDefault: true,
    dosePresets,
  }));

export const DEFAULT_LIST_ITEMS = LIST_KINDS.flatMap(createDefaultItems);

/** Returns the items of `kind` in display order, hidden ones included. */
export const listItemsOfKind = (items, kind) =>
  items
    .filter(item => item.kind === kind)
    .sort((left, right) => left.order - right.order);

const DEFAULT_PRESETS_BY_ID = new Map(
  DEFAULT_LIST_ITEMS.map(item => [item.id, item.dosePresets]),
);

/** Returns whether `all`, `some` or `none` of the presets of `items` are defaults. */
export const getDefaultPresetCoverage = items => {
  const defaultFlags = items.flatMap(({ id, dosePresets }) =>
    dosePresets.map(dose => DEFAULT_PRESETS_BY_ID.get(id)?.includes(dose)),
  );
  if (!defaultFlags.some(Boolean)) {
    return 'none';
  }
  return defaultFlags.every(Boolean) ? 'all' : 'some';
};
