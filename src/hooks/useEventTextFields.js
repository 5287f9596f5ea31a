import { parseEventDetail } from '../domain/input/eventDetail';
import { parseName } from '../domain/input/text';
import { useTextField } from './useTextField';

/** Returns the `labelField` and `detailField` of an event or draft. */
export const useEventTextFields = ({ type, label, detail = '' }) => ({
  type,
  isLabelRequired: label === '',
  labelField: useTextField(label, parseName),
  detailField: useTextField(detail, text => parseEventDetail(type, text)),
});
