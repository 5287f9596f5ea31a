import { useState } from 'react';

import { addEarlierEvent } from '../../domain/commands/eventCorrections';
import { findLastEventByType, getEventTime } from '../../domain/events';
import { useRecord } from '../../hooks/useRecord';
import { runCommand } from '../../store/thunks/codeThunks';
import { getUtcOffsetMin } from '../../utils/time';
import EventFormSheet from './EventFormSheet';

const CLOSING_TIME_LABELS = {
  cpr_start: 'CPR paused at',
  cpr_pause: 'CPR resumed at',
  rosc: 'Re-arrest at',
  rearrest: 'ROSC at',
};

/** The second step of a late entry: when it happened. */
const EarlierEventFormSheet = ({ codeId, title, draft }) => {
  const [nowMs] = useState(Date.now);
  const outcomeEvent = findLastEventByType(useRecord(codeId).events, 'outcome');
  const initialTime = outcomeEvent
    ? getEventTime(outcomeEvent)
    : { atMs: nowMs, utcOffsetMin: getUtcOffsetMin(nowMs) };

  return (
    <EventFormSheet
      title={title}
      subtitle="When did it happen?"
      codeId={codeId}
      draft={draft}
      initialTime={initialTime}
      closingTimeLabel={CLOSING_TIME_LABELS[draft.type]}
      textFieldsProps={{
        isNameEditable: false,
        dosePresets: draft.dosePresets,
      }}
      footnote="The log will show that this was entered later."
      createThunk={({ label, detail, ...times }) =>
        runCommand(codeId, addEarlierEvent, {
          ...times,
          draft: { type: draft.type, label, detail },
        })
      }
    />
  );
};

export default EarlierEventFormSheet;
