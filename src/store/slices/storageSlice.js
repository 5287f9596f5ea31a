import { createSlice } from '@reduxjs/toolkit';

const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLaunchComplete: false,
    // The format version of the stored data, or null if it could not be read.
    schemaVersion: null,
    isWriteFailing: false,
    // The ids of codes and events that are shown before their write is confirmed.
    unsavedIds: [],
  },
  reducers: {
    launchCompleted: (state, { payload: schemaVersion }) => {
      state.isLaunchComplete = true;
      state.schemaVersion = schemaVersion;
    },
    writeDeferred: (state, { payload: ids }) => {
      state.unsavedIds = [...new Set([...state.unsavedIds, ...ids])];
    },
    writeFailed: state => {
      state.isWriteFailing = true;
    },
    writesConfirmed: state => {
      state.isWriteFailing = false;
      state.unsavedIds = [];
    },
  },
});

export const { launchCompleted, writeDeferred, writeFailed, writesConfirmed } =
  storageSlice.actions;

export default storageSlice.reducer;
