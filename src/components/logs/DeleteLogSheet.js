import { useSelector } from 'react-redux';

import { formatCodeStart } from '../../domain/code';
import { selectClock24h } from '../../store/selectors';
import { deleteCode } from '../../store/thunks/codeThunks';
import ConfirmSheet from '../dialogs/ConfirmSheet';

const DeleteLogSheet = ({ code }) => {
  const clock24h = useSelector(selectClock24h);
  return (
    <ConfirmSheet
      title="Delete this log?"
      message={`The code of ${formatCodeStart(code, clock24h)} and all its events will be deleted for good.`}
      confirmLabel="Delete"
      thunk={deleteCode(code.id)}
    />
  );
};

export default DeleteLogSheet;
