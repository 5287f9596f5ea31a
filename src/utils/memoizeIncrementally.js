import { weakMapMemoize } from '@reduxjs/toolkit';

const isPrefix = (prefix, items) =>
  prefix.every((item, index) => item === items[index]);

/**
 * Returns a memoized function of an immutable array of objects. If the array
 * extends the previous one, only the added items are processed.
 * `extendValue(value, addedItems)` must not mutate `value`.
 */
export const memoizeIncrementally = (emptyValue, extendValue) => {
  const emptyResult = { items: [], value: emptyValue };
  // Keyed by an item, so that a result is freed together with its items.
  const lastResultByFirstItem = new WeakMap();

  return weakMapMemoize(items => {
    const lastResult = lastResultByFirstItem.get(items[0]) ?? emptyResult;
    const base = isPrefix(lastResult.items, items) ? lastResult : emptyResult;
    if (base.items.length === items.length) {
      return base.value;
    }
    const value = extendValue(base.value, items.slice(base.items.length));
    lastResultByFirstItem.set(items[0], { items, value });
    return value;
  });
};
