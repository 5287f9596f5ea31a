import { MAX_NAME_LENGTH } from '../../constants/limits';
import { addItem } from '../../domain/commands/listCommands';
import { useRunAction } from '../../hooks/useRunAction';
import { updateLists } from '../../store/thunks/preferenceThunks';
import Button from '../common/Button';
import TextField from '../common/TextField';

const AddItemField = ({ kind, field }) => {
  const runAction = useRunAction();

  const saveItem = async () => {
    const { error } = await runAction(
      updateLists(addItem, { kind, name: field.text }),
    );
    if (error) {
      field.setError(error);
    } else {
      field.changeText('');
    }
  };

  return (
    <TextField
      testID="list-item-input"
      field={field}
      label={`New ${kind}`}
      placeholder={`New ${kind}`}
      isLabelHidden
      lengthLimit={MAX_NAME_LENGTH}
      enterKeyHint="done"
      onSubmitEditing={saveItem}
    >
      <Button label="Add" icon="plus" onPress={saveItem} />
    </TextField>
  );
};

export default AddItemField;
