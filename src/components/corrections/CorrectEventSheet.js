import { useSelector } from 'react-redux';

import { useOpenDialog } from '../../context/DialogContext';
import {
  correctEvent,
  removeEvent,
} from '../../domain/commands/eventCorrections';
import { findDependentChange } from '../../domain/cprOrder';
import { formatEventClockTime, getEventTime } from '../../domain/events';
import { useRecord } from '../../hooks/useRecord';
import { selectClock24h } from '../../store/selectors';
import { runCommand } from '../../store/thunks/codeThunks';
import { formatDuration } from '../../utils/formatTime';
import ConfirmSheet from '../dialogs/ConfirmSheet';
import EventFormSheet from './EventFormSheet';

const formatEventName = ({ label, offsetMs }) =>
  `“${label}” at ${formatDuration(offsetMs)}`;

const describeRemoval = (events, event) => {
  const removal = `${formatEventName(event)} will be left out of the log, its counts and its exports.`;
  const change = findDependentChange(events, event);
  if (change === null) {
    return removal;
  }
  const effect = change.nextType ? 'will become a CPR start' : 'goes with it';
  return `${removal} ${formatEventName(change.event)} ${effect}.`;
};

const CorrectEventSheet = ({ entry: { event, isAfterCode } }) => {
  const openDialog = useOpenDialog();
  const clock24h = useSelector(selectClock24h);
  const { codeId, id: eventId } = event;
  const { events } = useRecord(codeId);

  const confirmRemoval = () =>
    openDialog(
      <ConfirmSheet
        title="Remove this event?"
        message={describeRemoval(events, event)}
        confirmLabel="Remove"
        thunk={runCommand(codeId, removeEvent, { eventId })}
      />,
    );

  return (
    <EventFormSheet
      title={event.label}
      subtitle={`Logged at ${formatEventClockTime(event, clock24h)}`}
      codeId={codeId}
      draft={event}
      initialTime={getEventTime(event)}
      isTimeEditable={!isAfterCode}
      footnote="The original entry stays in the record."
      extraButtons={[
        {
          label: 'Remove',
          icon: 'trash-can-outline',
          variant: 'destructiveText',
          onPress: confirmRemoval,
        },
      ]}
      createThunk={values =>
        runCommand(codeId, correctEvent, { eventId, ...values })
      }
    />
  );
};

export default CorrectEventSheet;
