import { LIST_KINDS } from '../../constants/defaultLists';
import { MAX_DETAIL_LENGTH, MAX_LABEL_LENGTH } from '../../constants/limits';
import { CAUSE_STATUSES } from '../../constants/reversibleCauses';
import { COMMON_JOULES, formatJoules } from '../../domain/input/joules';
import ChipGroup from '../common/ChipGroup';
import TextField from '../common/TextField';

const DETAIL_INPUTS = {
  shock: { label: 'Joules', inputMode: 'decimal', selectTextOnFocus: true },
  epi: { label: 'Dose', autoCapitalize: 'none' },
  medication: { label: 'Dose', autoCapitalize: 'none' },
  note: { label: 'Note', multiline: true, placeholder: 'What happened?' },
};

const DETAIL_PRESETS = {
  shock: COMMON_JOULES.map(formatJoules),
  reversible_cause: CAUSE_STATUSES,
};

const EventTextFields = ({
  fields,
  dosePresets = [],
  isNameEditable = true,
  autoFocus = false,
}) => {
  const { type, isLabelRequired, labelField, detailField } = fields;
  const presets = DETAIL_PRESETS[type] ?? dosePresets;
  const mainInputProps = { testID: 'dialog-input', autoFocus };

  return (
    <>
      {LIST_KINDS.includes(type) && (isNameEditable || isLabelRequired) && (
        <TextField
          field={labelField}
          label="Name"
          lengthLimit={MAX_LABEL_LENGTH}
          {...(isLabelRequired && mainInputProps)}
        />
      )}
      {type !== 'reversible_cause' && (
        <TextField
          field={detailField}
          label="Detail"
          placeholder="Optional"
          lengthLimit={MAX_DETAIL_LENGTH}
          {...DETAIL_INPUTS[type]}
          {...(!isLabelRequired && mainInputProps)}
        />
      )}
      {presets.length > 0 && (
        <ChipGroup
          labels={presets}
          selectedLabel={detailField.text}
          isStretched
          onSelect={detailField.changeText}
        />
      )}
    </>
  );
};

export default EventTextFields;
