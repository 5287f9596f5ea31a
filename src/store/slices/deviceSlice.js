import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    // granted, denied or undetermined; null until it is read.
    notificationPermission: null,
    isAlertSchedulingFailing: false,
    // The latest report of the silent mode monitor.
    soundState: { isSilentMode: false, isVolumeZero: false },
    isAudioUnavailable: false,
    // When the metronome track last began to play, or null.
    playbackStartMs: null,
  },
  reducers: {
    deviceStateChanged: (state, { payload: changes }) => {
      Object.assign(state, changes);
    },
  },
});

export const { deviceStateChanged } = deviceSlice.actions;

export default deviceSlice.reducer;
