import { deleteCode } from '../../store/thunks/codeThunks';
import ConfirmSheet from '../dialogs/ConfirmSheet';

const DiscardSheet = ({ codeId }) => (
  <ConfirmSheet
    title="Discard this code? Nothing will be saved"
    message="Its timers stop, and every event logged in it is deleted for good."
    confirmLabel="Discard"
    thunk={deleteCode(codeId)}
  />
);

export default DiscardSheet;
