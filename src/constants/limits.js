export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 80;
export const MAX_DETAIL_LENGTH = 500;

// Android cannot read a stored value over 2 MB. Together these two limits keep
// the events of one code below that size.
export const MAX_EVENT_COUNT = 3000;
export const MAX_CODE_TEXT_LENGTH = 250_000;

export const MIN_JOULES = 1;
export const MAX_JOULES = 720;

export const LONG_PAUSE_MS = 10_000;

export const MAX_LIST_ITEM_COUNT = 200;
export const MAX_SHOCK_ENERGY_COUNT = 10;
