import { formatJoules, parseJoules } from './joules';
import { parseDetail, parseNote } from './text';

/** Returns the `detail` to store for `text` typed into an event of `type`. */
export const parseEventDetail = (type, text) => {
  if (type === 'note') {
    return parseNote(text);
  }
  if (type === 'shock' && text.trim() !== '') {
    return formatJoules(parseJoules(text));
  }
  return parseDetail(text);
};
