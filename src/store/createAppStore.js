import { configureStore } from '@reduxjs/toolkit';

import { createSerialQueue } from '../utils/async';
import activeCode from './slices/activeCodeSlice';
import device from './slices/deviceSlice';
import lists from './slices/listsSlice';
import logs from './slices/logsSlice';
import settings from './slices/settingsSlice';
import storage, { writeFailed, writesConfirmed } from './slices/storageSlice';
import { createWriteQueue } from './writeQueue';

export const createAppStore = services => {
  const writeQueue = createWriteQueue(services.keyValueStorage, {
    onFailure: () => store.dispatch(writeFailed()),
    onDrain: () => {
      // A dispatch runs every selector, so it is skipped when no state would change.
      const { isWriteFailing, unsavedIds } = store.getState().storage;
      if (isWriteFailing || unsavedIds.length > 0) {
        store.dispatch(writesConfirmed());
      }
    },
  });
  const extraArgument = {
    services,
    writeQueue,
    enqueueCommand: createSerialQueue(),
    enqueueAlertUpdate: createSerialQueue(),
    enqueueTrackUpdate: createSerialQueue(),
  };
  const store = configureStore({
    reducer: { activeCode, device, lists, logs, settings, storage },
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks traverse every saved code on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
};
