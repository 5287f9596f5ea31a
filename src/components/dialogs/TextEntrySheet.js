import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useTextField } from '../../hooks/useTextField';
import TextField from '../common/TextField';
import Sheet from './Sheet';
import { createConfirmButton } from './SheetButtons';

/** A sheet with one text field. Save dispatches `createThunk(parseText(text))`. */
const TextEntrySheet = ({
  title,
  subtitle,
  initialText = '',
  parseText,
  createThunk,
  children,
  ...fieldProps
}) => {
  const field = useTextField(initialText, parseText);
  const { submitAction, error } = useSheetSubmit();

  const saveText = () => {
    const result = field.validateText();
    if (!result.error) {
      submitAction(createThunk(result.value));
    }
  };

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={field.isDirty}
      buttons={[createConfirmButton('Save', saveText)]}
      error={error}
    >
      <TextField
        testID="dialog-input"
        field={field}
        label={title}
        isLabelHidden
        autoFocus
        onSubmitEditing={fieldProps.multiline ? undefined : saveText}
        {...fieldProps}
      />
      {children}
    </Sheet>
  );
};

export default TextEntrySheet;
