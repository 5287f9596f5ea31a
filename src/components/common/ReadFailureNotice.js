import { useDispatch, useSelector } from 'react-redux';

import {
  loadActiveCode,
  loadLists,
  loadSettings,
} from '../../store/thunks/launchThunks';
import Notice from './Notice';

const DEFAULTS_IN_USE =
  'The defaults are in use, and changes last until the app closes.';

const FAILURES = {
  activeCode: {
    message:
      'An unfinished code could not be read. It is left as it is, and you can start a new one.',
    createRetry: loadActiveCode,
  },
  lists: {
    message: `Your lists could not be read. ${DEFAULTS_IN_USE}`,
    createRetry: loadLists,
  },
  settings: {
    message: `Your settings could not be read. ${DEFAULTS_IN_USE}`,
    createRetry: loadSettings,
  },
};

/** Offers a retry if the stored value of the slice `sliceName` is unreadable. */
const ReadFailureNotice = ({ sliceName }) => {
  const dispatch = useDispatch();
  const isUnreadable = useSelector(state => state[sliceName].isUnreadable);
  const { message, createRetry } = FAILURES[sliceName];
  return isUnreadable ? (
    <Notice
      message={message}
      actionLabel="Retry"
      onAction={() => dispatch(createRetry())}
    />
  ) : null;
};

export default ReadFailureNotice;
