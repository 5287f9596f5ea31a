const createPendingPromise = () => new Promise(() => {});

/**
 * An in-memory key-value storage. `mode` is ok, failing or stalled for writes.
 * `values` is the disk, which a relaunch passes to a new instance.
 */
export const createFakeStorage = (entries = {}) => {
  const values = new Map(Object.entries(entries));
  const stalledWrites = [];

  const runWrite = async applyWrite => {
    storage.writeCount += 1;
    if (storage.mode === 'failing') {
      throw new Error('Simulated SQLITE_FULL');
    }
    if (storage.mode === 'stalled') {
      await new Promise(resolve => stalledWrites.push(resolve));
    }
    storage.onWrite?.('before');
    applyWrite();
    storage.onWrite?.('after');
  };

  const readValues = async keys => {
    if (storage.areReadsStalled) {
      await createPendingPromise();
    }
    if (keys.some(key => storage.unreadableKeys.includes(key))) {
      throw new Error(`Simulated read failure for keys ${keys}`);
    }
    storage.readKeys.push(...keys);
    return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
  };

  const storage = {
    values,
    mode: 'ok',
    areReadsStalled: false,
    unreadableKeys: [],
    readKeys: [],
    writeCount: 0,
    getEntries: () => Object.fromEntries(values),
    completeStalledWrites: () => {
      storage.mode = 'ok';
      stalledWrites.splice(0).forEach(resolve => resolve());
    },

    get: async key => (await readValues([key]))[key],
    set: (key, value) => storage.multiSet({ [key]: value }),
    remove: key => storage.multiRemove([key]),
    multiGet: readValues,
    multiSet: batch =>
      runWrite(() =>
        Object.entries(batch).forEach(([key, value]) => values.set(key, value)),
      ),
    multiRemove: keys =>
      runWrite(() => keys.forEach(key => values.delete(key))),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
};
