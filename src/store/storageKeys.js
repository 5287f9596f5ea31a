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
