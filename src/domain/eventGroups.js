import { DEFAULT_EVENT_LABELS } from '../constants/eventTypes';
import { filterEventsByType } from './events';
import { getNameKey } from './input/text';

/** Returns `{ type, name, events }` for each label of `type`, in order of first use. */
export const groupEventsByName = (events, type) => {
  const groupsByKey = new Map();
  for (const event of filterEventsByType(events, type)) {
    // An epinephrine dose can be labelled with a synonym.
    const name = type === 'epi' ? DEFAULT_EVENT_LABELS.epi : event.label;
    const key = getNameKey(name);
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { type, name, events: [] });
    }
    groupsByKey.get(key).events.push(event);
  }
  return [...groupsByKey.values()];
};
