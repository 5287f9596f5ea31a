import { useState } from 'react';
import { useSelector } from 'react-redux';

import { MAX_DETAIL_LENGTH } from '../../constants/limits';
import { logNote } from '../../domain/commands/liveCommands';
import { parseNote } from '../../domain/input/text';
import { selectClock24h } from '../../store/selectors';
import { runCommand } from '../../store/thunks/codeThunks';
import { formatClockTime } from '../../utils/formatTime';
import { getUtcOffsetMin } from '../../utils/time';
import TextEntrySheet from '../dialogs/TextEntrySheet';

const NoteSheet = ({ codeId }) => {
  const clock24h = useSelector(selectClock24h);
  const [atMs] = useState(Date.now);

  return (
    <TextEntrySheet
      title="Note"
      subtitle={`Timed at ${formatClockTime(atMs, getUtcOffsetMin(atMs), clock24h)}`}
      placeholder="What happened?"
      multiline
      lengthLimit={MAX_DETAIL_LENGTH}
      parseText={parseNote}
      createThunk={detail => runCommand(codeId, logNote, { detail, atMs })}
    />
  );
};

export default NoteSheet;
