import { useDispatch, useSelector } from 'react-redux';

import { useLiveNotice } from '../../hooks/useLiveNotice';
import { noticeDismissed } from '../../store/slices/activeCodeSlice';
import Notice from '../common/Notice';
import VisualPulse from '../metronome/VisualPulse';

const LiveNotices = ({ sizes }) => {
  const dispatch = useDispatch();
  const isAudioUnavailable = useSelector(
    state => state.device.isAudioUnavailable,
  );
  const notice = useLiveNotice();
  const dismissNotice = () => dispatch(noticeDismissed(notice.id));

  return (
    <>
      {isAudioUnavailable && (
        <VisualPulse height={sizes.cprButtonHeight - 12} />
      )}
      {notice && (
        <Notice
          key={notice.id}
          {...notice}
          onDismiss={notice.isPermanent ? undefined : dismissNotice}
        />
      )}
    </>
  );
};

export default LiveNotices;
