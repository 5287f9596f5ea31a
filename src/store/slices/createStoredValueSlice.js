import { createSlice } from '@reduxjs/toolkit';

/** Creates the slice of one stored value. An absent or unreadable one is `defaultValue`. */
export const createStoredValueSlice = (name, defaultValue) =>
  createSlice({
    name,
    initialState: { value: defaultValue, isUnreadable: false },
    reducers: {
      valueRead: (state, { payload: { value, isUnreadable } }) => {
        state.value = value ?? state.value;
        state.isUnreadable = isUnreadable;
      },
      valueChanged: (state, { payload: value }) => {
        state.value = value;
      },
    },
  });
