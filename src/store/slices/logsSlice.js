import { createSlice, freeze, original } from '@reduxjs/toolkit';

import { codeActivated, codeDeleted, codeSaved } from '../actions';
import { activeCodeRead } from './activeCodeSlice';

const compareNewestFirst = (left, right) =>
  left.startedAt < right.startedAt ? 1 : -1;

// `original` and `freeze` keep Immer from visiting each of thousands of codes.
const listOtherCodes = (state, codeId) =>
  original(state).codes.filter(code => code.id !== codeId);

const removeCode = (state, codeId) => {
  state.codes = freeze(listOtherCodes(state, codeId));
  state.unreadableCodeIds = state.unreadableCodeIds.filter(id => id !== codeId);
  delete state.eventsByCodeId[codeId];
};

const logsSlice = createSlice({
  name: 'logs',
  initialState: {
    // loading, ready or failed.
    status: 'loading',
    // Every stored code but the active one, newest first.
    codes: [],
    // The events of the logs that were opened since launch.
    eventsByCodeId: {},
    unreadableCodeIds: [],
    // A read can return these while their removal is still queued.
    deletedCodeIds: [],
  },
  reducers: {
    logsRequested: state => {
      state.status = 'loading';
    },
    logsReadFailed: state => {
      state.status = 'failed';
    },
    logsRead: (state, { payload }) => {
      // A code in memory is at least as recent as its stored value.
      const { codes, deletedCodeIds } = original(state);
      const knownIds = new Set([
        payload.activeCodeId,
        ...deletedCodeIds,
        ...codes.map(code => code.id),
      ]);
      const newCodes = payload.codes.filter(code => !knownIds.has(code.id));
      state.status = 'ready';
      state.codes = freeze(codes.concat(newCodes).sort(compareNewestFirst));
      state.unreadableCodeIds = payload.unreadableCodeIds.filter(
        codeId => !knownIds.has(codeId),
      );
    },
    logEventsRead: (state, { payload: { code, events } }) => {
      state.eventsByCodeId[code.id] = events;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(codeActivated, (state, { payload: record }) =>
        removeCode(state, record.code.id),
      )
      .addCase(activeCodeRead, (state, { payload: { value: record } }) =>
        removeCode(state, record?.code.id),
      )
      .addCase(codeSaved, (state, { payload: { code, events } }) => {
        const codes = listOtherCodes(state, code.id);
        const index = codes.findIndex(
          other => other.startedAt <= code.startedAt,
        );
        codes.splice(index === -1 ? codes.length : index, 0, code);
        state.codes = freeze(codes);
        state.eventsByCodeId[code.id] = events;
      })
      .addCase(codeDeleted, (state, { payload: codeId }) => {
        removeCode(state, codeId);
        state.deletedCodeIds.push(codeId);
      }),
});

export const { logEventsRead, logsRead, logsReadFailed, logsRequested } =
  logsSlice.actions;

export default logsSlice.reducer;
