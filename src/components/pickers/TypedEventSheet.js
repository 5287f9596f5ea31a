import { useState } from 'react';

import { useEventTextFields } from '../../hooks/useEventTextFields';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { validateFields } from '../../hooks/useTextField';
import { logActiveCodeEvent } from '../../store/thunks/codeThunks';
import Sheet from '../dialogs/Sheet';
import { createConfirmButton } from '../dialogs/SheetButtons';
import EventTextFields from '../events/EventTextFields';

/** Logs a typed dose or, when `label` is empty, a typed name, at the time it opened. */
const TypedEventSheet = ({ type, label }) => {
  const { submitAction, error } = useSheetSubmit();
  const [atMs] = useState(Date.now);
  const fields = useEventTextFields({ type, label });
  const { labelField, detailField } = fields;

  const saveEvent = () => {
    const values = validateFields([labelField, detailField]);
    if (values !== null) {
      const [name, detail] = values;
      submitAction(logActiveCodeEvent({ type, label: name, detail, atMs }));
    }
  };

  return (
    <Sheet
      title={label || `Other ${type}`}
      hasUnsavedInput={labelField.isDirty || detailField.isDirty}
      buttons={[createConfirmButton('Save', saveEvent)]}
      error={error}
    >
      <EventTextFields fields={fields} isNameEditable={false} autoFocus />
    </Sheet>
  );
};

export default TypedEventSheet;
