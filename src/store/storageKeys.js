export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const SETTINGS_KEY = 'settings';
export const LISTS_KEY = 'lists';
export const ACTIVE_CODE_ID_KEY = 'activeCodeId';

const CODE_KEY_PREFIX = 'code:';

export const getCodeKey = codeId => CODE_KEY_PREFIX + codeId;

export const getEventsKey = codeId => `events:${codeId}`;

export const listCodeIds = keys =>
  keys
    .filter(key => key.startsWith(CODE_KEY_PREFIX))
    .map(key => key.slice(CODE_KEY_PREFIX.length));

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
