import { useState } from 'react';

import { getStartTime } from '../../domain/code';
import {
  correctEndTime,
  correctStartTime,
} from '../../domain/commands/codeCorrections';
import { findLastEventByType, getEventTime } from '../../domain/events';
import { useRecord } from '../../hooks/useRecord';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useTimeField } from '../../hooks/useTimeField';
import { runCommand } from '../../store/thunks/codeThunks';
import AppText from '../common/AppText';
import Sheet from '../dialogs/Sheet';
import { createConfirmButton } from '../dialogs/SheetButtons';
import TimeField from './TimeField';

const BOUNDARIES = {
  start: {
    title: 'Start time',
    subtitle: 'When did the code begin?',
    command: correctStartTime,
    getTime: ({ code }) => getStartTime(code),
  },
  end: {
    title: 'End time',
    subtitle: 'When did the code end?',
    command: correctEndTime,
    getTime: ({ events }) =>
      getEventTime(findLastEventByType(events, 'outcome')),
  },
};

/** Corrects the `boundary`, start or end, of a code. */
const CodeTimeSheet = ({ codeId, boundary }) => {
  const { title, subtitle, command, getTime } = BOUNDARIES[boundary];
  const record = useRecord(codeId);
  const [initialTime] = useState(() => getTime(record));
  const field = useTimeField(record, initialTime, {
    isStart: boundary === 'start',
  });
  const { submitAction } = useSheetSubmit(field.setError);

  const saveTime = () => {
    const { value: time } = field.validateText();
    if (time) {
      submitAction(runCommand(codeId, command, time));
    }
  };

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={field.isDirty}
      buttons={[createConfirmButton('Save', saveTime)]}
    >
      <TimeField
        testID="dialog-time-input"
        field={field}
        label="Time"
        onSubmitEditing={saveTime}
      />
      <AppText variant="secondary">
        The original time stays in the record.
      </AppText>
    </Sheet>
  );
};

export default CodeTimeSheet;
