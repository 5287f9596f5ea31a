import { toIsoString } from '../../utils/time';
import { syncCycles } from '../cycleEvents';
import { deriveCode } from '../deriveCode';

/**
 * Returns `record` (`{ code, events }`) after `command`, or `record` itself if
 * nothing changed. A command is `(record, params, context) => record` and throws
 * a ValidationError to refuse. `context` is
 * `{ nowMs, getUtcOffsetMin, settings, createId }`.
 */
export const applyCommand = (record, command, params, context) => {
  const commandResult = command(syncCycles(record, context), params, context);
  const nextRecord = syncCycles(commandResult, context);
  if (nextRecord === record) {
    return record;
  }
  const { code, events } = nextRecord;
  const updatedAt = toIsoString(context.nowMs);
  return { code: deriveCode({ ...code, updatedAt }, events), events };
};
