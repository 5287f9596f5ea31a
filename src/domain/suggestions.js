import { getNameKey } from './input/text';
import { replayEvents } from './replay';

const ROSC_RHYTHM_KEY = 'rosc rhythm';
const ARREST_RHYTHM_KEYS = ['vf', 'pvt', 'pea', 'asystole'];
const RELEVANT_EVENT_TYPES = ['rhythm', 'shock', 'rosc', 'rearrest'];

const findImpliedType = event => {
  const rhythmKey = event.type === 'rhythm' ? getNameKey(event.label) : null;
  if (event.type === 'shock' || ARREST_RHYTHM_KEYS.includes(rhythmKey)) {
    return 'rearrest';
  }
  return rhythmKey === ROSC_RHYTHM_KEY ? 'rosc' : null;
};

/**
 * Returns `{ suggestedType, sourceEventId }` when the latest rhythm or shock
 * implies a `rosc` or `rearrest` that is not logged. Otherwise returns null.
 */
export const findSuggestedTransition = events => {
  const event = events.findLast(
    ({ type, voided }) => !voided && RELEVANT_EVENT_TYPES.includes(type),
  );
  const suggestedType =
    replayEvents(events).phase === 'rosc' ? 'rearrest' : 'rosc';
  return event && findImpliedType(event) === suggestedType
    ? { suggestedType, sourceEventId: event.id }
    : null;
};
