import { getCodeKey, getEventsKey } from './storageKeys';

// Events are immutable, so a tap serializes only the one that it added.
const jsonByEvent = new WeakMap();

const serializeEvent = event => {
  let json = jsonByEvent.get(event);
  if (json === undefined) {
    json = JSON.stringify(event);
    jsonByEvent.set(event, json);
  }
  return json;
};

/** Returns the storage entries of a record. */
export const serializeRecord = ({ code, events }) => ({
  [getCodeKey(code.id)]: JSON.stringify(code),
  [getEventsKey(code.id)]: `[${events.map(serializeEvent).join()}]`,
});
