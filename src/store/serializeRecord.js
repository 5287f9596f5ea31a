import { memoizeIncrementally } from '../utils/memoizeIncrementally';
import { getCodeKey, getEventsKey } from './storageKeys';

const EMPTY_ARRAY_JSON = '[]';

const concatJsonArrays = (leftJson, rightJson) =>
  leftJson === EMPTY_ARRAY_JSON
    ? rightJson
    : `${leftJson.slice(0, -1)},${rightJson.slice(1)}`;

const serializeEvents = memoizeIncrementally(
  EMPTY_ARRAY_JSON,
  (json, addedEvents) => concatJsonArrays(json, JSON.stringify(addedEvents)),
);

/** Returns the storage entries of a record. */
export const serializeRecord = ({ code, events }) => ({
  [getCodeKey(code.id)]: JSON.stringify(code),
  [getEventsKey(code.id)]: serializeEvents(events),
});
