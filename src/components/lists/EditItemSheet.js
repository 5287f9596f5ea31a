import { MAX_NAME_LENGTH } from '../../constants/limits';
import { editItem } from '../../domain/commands/listCommands';
import { parseDoseText } from '../../domain/input/text';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useTextField, validateFields } from '../../hooks/useTextField';
import { updateLists } from '../../store/thunks/preferenceThunks';
import TextField from '../common/TextField';
import Sheet from '../dialogs/Sheet';
import { createConfirmButton } from '../dialogs/SheetButtons';

const EditItemSheet = ({ item }) => {
  const nameField = useTextField(item.name);
  const doseFields = [
    useTextField(item.dosePresets[0] ?? '', parseDoseText),
    useTextField(item.dosePresets[1] ?? '', parseDoseText),
    useTextField(item.dosePresets[2] ?? '', parseDoseText),
  ];
  const { submitAction } = useSheetSubmit(nameField.setError);
  const isMedication = item.kind === 'medication';

  const saveItem = () => {
    const dosePresets = validateFields(doseFields);
    if (dosePresets !== null) {
      submitAction(
        updateLists(editItem, { item, name: nameField.text, dosePresets }),
      );
    }
  };

  return (
    <Sheet
      title={`Edit ${item.kind}`}
      subtitle={
        isMedication ? 'Doses are shortcuts for entry, not advice' : undefined
      }
      hasUnsavedInput={[nameField, ...doseFields].some(field => field.isDirty)}
      buttons={[createConfirmButton('Save', saveItem)]}
    >
      <TextField
        testID="dialog-input"
        field={nameField}
        label="Name"
        lengthLimit={MAX_NAME_LENGTH}
        autoFocus={!isMedication}
        onSubmitEditing={saveItem}
      />
      {isMedication &&
        doseFields.map((field, index) => (
          <TextField
            key={index}
            field={field}
            label={`Dose ${index + 1}`}
            placeholder="Optional"
            autoCapitalize="none"
            lengthLimit={MAX_NAME_LENGTH}
          />
        ))}
    </Sheet>
  );
};

export default EditItemSheet;
