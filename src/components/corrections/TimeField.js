import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { formatDuration } from '../../utils/formatTime';
import ChipGroup from '../common/ChipGroup';
import TextField from '../common/TextField';

const STEPS_MS = {
  '−5 min': -5 * MINUTE_MS,
  '−1 min': -MINUTE_MS,
  '−10 s': -10 * SECOND_MS,
  '+10 s': 10 * SECOND_MS,
  '+1 min': MINUTE_MS,
};
const MAX_STEP_TEXT_SCALE = 1.15;

const describeOffset = offsetMs => {
  if (offsetMs === null || offsetMs === 0) {
    return '';
  }
  return offsetMs < 0
    ? `${formatDuration(-offsetMs)} before start`
    : `${formatDuration(offsetMs)} into the code`;
};

/** Edits a `field` from `useTimeField`, by typing or in steps. */
const TimeField = ({ field, stepNamePrefix, ...textFieldProps }) => (
  <>
    <TextField
      field={field}
      variant={field.text === '' ? 'text' : 'value'}
      suffix={describeOffset(field.offsetMs)}
      // Android's numeric keypads have no colon; 1432 and 14.32 are accepted too.
      keyboardType={
        Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
      }
      selectTextOnFocus
      {...textFieldProps}
    />
    <MaxTextScaleContext value={MAX_STEP_TEXT_SCALE}>
      <ChipGroup
        labels={Object.keys(STEPS_MS)}
        isStretched
        accessibleNamePrefix={stepNamePrefix}
        repeatWindowMs={0}
        onSelect={label => field.shiftTime(STEPS_MS[label])}
      />
    </MaxTextScaleContext>
  </>
);

export default TimeField;
