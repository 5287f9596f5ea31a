import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Values are strings. Every method rejects on failure; a batch is one transaction. */
export const createKeyValueStorage = () => {
  // The default export is the legacy store, whose batch write is not atomic on iOS.
  const storage = createAsyncStorage('pulsemark');
  return {
    get: key => storage.getItem(key),
    set: (key, value) => storage.setItem(key, value),
    remove: key => storage.removeItem(key),
    multiGet: keys => storage.getMany(keys),
    multiSet: entries => storage.setMany(entries),
    multiRemove: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getAllKeys(),
  };
};
