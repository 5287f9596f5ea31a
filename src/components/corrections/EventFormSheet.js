import { BEFORE_START_REASON } from '../../domain/commands/eventCorrections';
import { useEventTextFields } from '../../hooks/useEventTextFields';
import { useRecord } from '../../hooks/useRecord';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { validateFields } from '../../hooks/useTextField';
import { useTimeField } from '../../hooks/useTimeField';
import AppText from '../common/AppText';
import Sheet from '../dialogs/Sheet';
import { createConfirmButton } from '../dialogs/SheetButtons';
import EventTextFields from '../events/EventTextFields';
import TimeField from './TimeField';

/**
 * The form of a corrected or earlier event. Save dispatches
 * `createThunk({ time, closingTime, label, detail, movesStart })`.
 */
const EventFormSheet = ({
  codeId,
  draft,
  initialTime,
  isTimeEditable = true,
  closingTimeLabel,
  textFieldsProps,
  footnote,
  extraButtons = [],
  createThunk,
  ...sheetProps
}) => {
  const record = useRecord(codeId);
  const timeField = useTimeField(record, initialTime);
  const closingTimeField = useTimeField(record, timeField.time ?? initialTime, {
    isOptional: true,
  });
  const textFields = useEventTextFields(draft);
  const errorField = isTimeEditable ? timeField : textFields.detailField;
  const { submitAction } = useSheetSubmit(errorField.setError);
  const fields = [
    timeField,
    closingTimeField,
    textFields.labelField,
    textFields.detailField,
  ];
  const movesStart = timeField.error?.reason === BEFORE_START_REASON;

  const saveEvent = () => {
    const values = validateFields(fields);
    if (values !== null) {
      const [time, closingTime, label, detail] = values;
      submitAction(
        createThunk({ time, closingTime, label, detail, movesStart }),
      );
    }
  };
  const saveLabel = movesStart ? 'Move the start and save' : 'Save';

  return (
    <Sheet
      hasUnsavedInput={fields.some(field => field.isDirty)}
      buttons={[...extraButtons, createConfirmButton(saveLabel, saveEvent)]}
      firstFieldError={timeField.error}
      {...sheetProps}
    >
      {isTimeEditable && (
        <TimeField testID="dialog-time-input" field={timeField} label="Time" />
      )}
      {closingTimeLabel !== undefined && (
        <TimeField
          field={closingTimeField}
          label={closingTimeLabel}
          stepNamePrefix={`${closingTimeLabel} `}
          placeholder="Optional"
        />
      )}
      <EventTextFields fields={textFields} {...textFieldsProps} />
      <AppText variant="secondary">{footnote}</AppText>
    </Sheet>
  );
};

export default EventFormSheet;
