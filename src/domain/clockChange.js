import { replayEvents } from './replay';

/** True when the record holds a time after `nowMs`: the clock has moved backward. */
export const isClockBehindRecord = ({ code, events }, nowMs) =>
  [code.startedAt, code.updatedAt, replayEvents(events).lastEventAt].some(
    at => Date.parse(at) > nowMs,
  );

export const hasClockChanged = events => replayEvents(events).hasClockChanged;
