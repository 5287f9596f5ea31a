import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

/** Shows the message of `error`, or nothing when it is null. */
const ErrorText = ({ error }) => {
  useAnnouncement(error?.message);
  return error ? (
    <AppText variant="secondary" weight="medium" color="destructive">
      {error.message}
    </AppText>
  ) : null;
};

export default ErrorText;
