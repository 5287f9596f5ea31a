import { deriveCode } from '../domain/deriveCode';
import { parseStoredCode, parseStoredEvents } from '../domain/storedFormat';
import { applyTimeout } from '../utils/async';
import { getCodeKey, getEventsKey, listCodeIds } from './storageKeys';

const READ_TIMEOUT_MS = 3000;

// Every read returns `{ value, isUnreadable }`. A null value that is not
// unreadable means that the key is absent.
const UNREADABLE = { value: null, isUnreadable: true };
const ABSENT = { value: null, isUnreadable: false };

const parseValue = (text, parseText) => {
  if (text === null) {
    return ABSENT;
  }
  try {
    return { value: parseText(text), isUnreadable: false };
  } catch {
    return UNREADABLE;
  }
};

export const readValue = (storage, key, parseText) =>
  applyTimeout(storage.get(key), READ_TIMEOUT_MS).then(
    text => parseValue(text, parseText),
    () => UNREADABLE,
  );

/** Reads `keys` in one call. If it fails, reads each key to isolate the cause. */
export const readValues = (storage, keys, parseText) =>
  applyTimeout(storage.multiGet(keys), READ_TIMEOUT_MS).then(
    texts => keys.map(key => parseValue(texts[key] ?? null, parseText)),
    () => Promise.all(keys.map(key => readValue(storage, key, parseText))),
  );

export const readCodeIds = storage =>
  applyTimeout(storage.getAllKeys(), READ_TIMEOUT_MS).then(
    keys => ({ value: listCodeIds(keys), isUnreadable: false }),
    () => UNREADABLE,
  );

/** Reads a code with its events. One without the other is unreadable. */
export const readRecord = async (storage, codeId) => {
  const [code, events] = await Promise.all([
    readValue(storage, getCodeKey(codeId), parseStoredCode),
    readValue(storage, getEventsKey(codeId), parseStoredEvents),
  ]);
  if (code === ABSENT && events === ABSENT) {
    return ABSENT;
  }
  if (code.value?.id !== codeId || events.value === null) {
    return UNREADABLE;
  }
  return {
    value: { code: deriveCode(code.value, events.value), events: events.value },
    isUnreadable: false,
  };
};
