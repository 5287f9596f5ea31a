import { formatInOffset } from '../../utils/formatTime';

const TIMESTAMP_PATTERN = 'YYYYMMDD_HHmm';

export const getCodeFileName = (code, extension) =>
  `code_${formatInOffset(code.startedAt, code.utcOffsetMin, TIMESTAMP_PATTERN)}.${extension}`;

export const getListFileName = (nowMs, utcOffsetMin) =>
  `codes_${formatInOffset(nowMs, utcOffsetMin, TIMESTAMP_PATTERN)}.csv`;
