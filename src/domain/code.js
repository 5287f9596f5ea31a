import { OUTCOME_LABELS } from '../constants/outcomes';
import { formatClockTime, formatDateTime } from '../utils/formatTime';
import { getDurationMs, toIsoString } from '../utils/time';

/** Applies `changes` and keeps the earlier values in `revisions`. */
export const reviseCode = (code, changes, nowMs) => {
  const { startedAt, utcOffsetMin, endedAt, outcome, label } = code;
  const editedAt = toIsoString(nowMs);
  return {
    ...code,
    ...changes,
    editedAt,
    revisions: [
      ...code.revisions,
      {
        replacedAt: editedAt,
        startedAt,
        utcOffsetMin,
        endedAt,
        outcome,
        label,
      },
    ],
  };
};

/** Returns the start of a code, or of one of its revisions. */
export const getStartTime = ({ startedAt, utcOffsetMin }) => ({
  atMs: Date.parse(startedAt),
  utcOffsetMin,
});

/** Returns the time at which Start was tapped, before any correction. */
export const getOriginalStartedAt = code =>
  code.revisions[0]?.startedAt ?? code.startedAt;

/** Returns the end of a log. An unfinished one ends at its last stored change. */
export const getLogEndMs = code => Date.parse(code.endedAt ?? code.updatedAt);

export const getLogDurationMs = code =>
  getDurationMs(Date.parse(code.startedAt), getLogEndMs(code));

export const getOutcomeLabel = code =>
  OUTCOME_LABELS[code.outcome] ?? 'Unfinished';

export const formatCodeStart = (code, clock24h) =>
  formatDateTime(code.startedAt, code.utcOffsetMin, clock24h);

/** Returns the lower-case flags that apply to the whole code. */
export const listCodeFlags = (code, clock24h) => {
  const originalStartedAt = getOriginalStartedAt(code);
  const flags = code.isPractice ? ['practice code'] : [];
  if (originalStartedAt !== code.startedAt) {
    const time = formatClockTime(
      originalStartedAt,
      code.revisions[0].utcOffsetMin,
      clock24h,
    );
    flags.push(`start time corrected, was ${time}`);
  }
  return flags;
};
