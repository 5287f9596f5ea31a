import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useOpenDialog } from '../../context/DialogContext';
import {
  canReopenCode,
  reopenCode,
} from '../../domain/commands/lifecycleCommands';
import { useClockValue } from '../../hooks/useClockValue';
import { useRunAction } from '../../hooks/useRunAction';
import { selectActiveCodeId } from '../../store/selectors';
import { resumeStoredCode, runCommand } from '../../store/thunks/codeThunks';
import Button from '../common/Button';
import EndCodeSheet from '../lifecycle/EndCodeSheet';

const ReopenButton = ({ record }) => {
  const runAction = useRunAction();
  const canReopen = useClockValue(nowMs => canReopenCode(record, nowMs));
  return canReopen ? (
    <Button
      label="Reopen code"
      icon="backup-restore"
      variant="outlined"
      onPress={() => runAction(runCommand(record.code.id, reopenCode), 'heavy')}
    />
  ) : null;
};

/** Reopens a code that just ended, or ends or resumes an unfinished one. */
const ContinueActions = ({ record }) => {
  const runAction = useRunAction();
  const openDialog = useOpenDialog();
  // The screen stays mounted behind other tabs, where it must run no timer.
  const isFocused = useIsFocused();
  const canActivate = useSelector(selectActiveCodeId) === null;
  const { id: codeId, status } = record.code;

  if (status === 'saved') {
    return canActivate && isFocused ? <ReopenButton record={record} /> : null;
  }
  return (
    <>
      <Button
        label="End at last event"
        onPress={() =>
          openDialog(<EndCodeSheet codeId={codeId} isAtLastEvent />)
        }
      />
      {canActivate && (
        <Button
          label="Resume code"
          variant="outlined"
          onPress={() => runAction(resumeStoredCode(codeId), 'heavy')}
        />
      )}
    </>
  );
};

export default ContinueActions;
