import { useState } from 'react';
import { useSelector } from 'react-redux';

import { resolveRecordTime } from '../domain/input/recordTime';
import { catchValidationError } from '../domain/ValidationError';
import { selectClock24h } from '../store/selectors';
import { formatClockTime } from '../utils/formatTime';
import { getUtcOffsetMin } from '../utils/time';
import { useTextField } from './useTextField';

/**
 * A text field for a clock time of `record`, whose value is
 * `{ atMs, utcOffsetMin }`. An optional one starts blank, which parses to null.
 */
export const useTimeField = (record, initialTime, options = {}) => {
  const { isStart = false, isOptional = false } = options;
  const clock24h = useSelector(selectClock24h);
  // The value behind the text that the field itself wrote, to the millisecond.
  const [exactTime, setExactTime] = useState(initialTime);

  const formatTime = ({ atMs, utcOffsetMin }) =>
    formatClockTime(atMs, utcOffsetMin, clock24h);

  const parseTime = text => {
    if (isOptional && text.trim() === '') {
      return null;
    }
    if (text === formatTime(exactTime)) {
      return exactTime;
    }
    const nowMs = Date.now();
    return resolveRecordTime(text, {
      record,
      initialTime,
      isStart,
      nowMs,
      clock24h,
      getUtcOffsetMin,
    });
  };

  const field = useTextField(
    isOptional ? '' : formatTime(initialTime),
    parseTime,
  );
  const time = catchValidationError(() => parseTime(field.text)).value ?? null;

  return {
    ...field,
    time,
    offsetMs: time && time.atMs - Date.parse(record.code.startedAt),
    shiftTime: deltaMs => {
      const baseTime = time ?? initialTime;
      const shiftedTime = { ...baseTime, atMs: baseTime.atMs + deltaMs };
      setExactTime(shiftedTime);
      field.changeText(formatTime(shiftedTime));
    },
  };
};
