import { createSlice, freeze } from '@reduxjs/toolkit';

import {
  activeCodeChanged,
  codeActivated,
  codeDeleted,
  codeSaved,
} from '../actions';

const initialState = {
  record: null,
  // True for a code found at launch, until the user resumes it.
  isRecovered: false,
  isUnreadable: false,
  isMetronomeOn: false,
  dismissedNoticeIds: [],
  // Unconfirmed text of joules prompts, which another sheet can replace.
  joulesTextByEventId: {},
};

const resetIfActive = (state, codeId) =>
  state.record?.code.id === codeId ? initialState : state;

const activeCodeSlice = createSlice({
  name: 'activeCode',
  initialState,
  reducers: {
    activeCodeRead: (_state, { payload: { value, isUnreadable } }) => ({
      ...initialState,
      record: value,
      isRecovered: value !== null,
      isUnreadable,
    }),
    recoveredCodeResumed: state => {
      state.isRecovered = false;
    },
    metronomeSwitched: (state, { payload: isOn }) => {
      state.isMetronomeOn = isOn;
    },
    joulesTyped: (state, { payload: { eventId, text } }) => {
      state.joulesTextByEventId[eventId] = text;
    },
    noticeDismissed: (state, { payload: noticeId }) => {
      state.dismissedNoticeIds.push(noticeId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(codeActivated, (_state, { payload: record }) => ({
        ...initialState,
        record,
      }))
      .addCase(codeSaved, (state, { payload: record }) =>
        resetIfActive(state, record.code.id),
      )
      .addCase(codeDeleted, (state, { payload: codeId }) =>
        resetIfActive(state, codeId),
      ),
});

export const {
  activeCodeRead,
  joulesTyped,
  metronomeSwitched,
  noticeDismissed,
  recoveredCodeResumed,
} = activeCodeSlice.actions;

// Every tap dispatches activeCodeChanged, so that action is reduced without Immer.
// The shallow freeze keeps Immer from visiting each event in later actions.
const reduceActiveCode = (state, action) =>
  activeCodeChanged.match(action)
    ? { ...state, record: freeze(action.payload) }
    : activeCodeSlice.reducer(state, action);

export default reduceActiveCode;
