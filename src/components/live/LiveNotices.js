import { memo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useLiveNotice } from '../../hooks/useLiveNotice';
import { selectActiveRecord } from '../../store/selectors';
import { noticeDismissed } from '../../store/slices/activeCodeSlice';
import Notice from '../common/Notice';
import VisualPulse from '../metronome/VisualPulse';

const LiveNotice = memo(function LiveNotice({ notice }) {
  const dispatch = useDispatch();
  const dismissNotice = () => dispatch(noticeDismissed(notice.id));
  return (
    <Notice
      {...notice}
      onDismiss={notice.isPermanent ? undefined : dismissNotice}
    />
  );
});

const LiveNotices = ({ sizes }) => {
  const record = useSelector(selectActiveRecord);
  const isAudioUnavailable = useSelector(
    state => state.device.isAudioUnavailable,
  );
  const notice = useLiveNotice(record);

  return (
    <>
      {isAudioUnavailable && (
        <VisualPulse height={sizes.cprButtonHeight - 12} />
      )}
      {notice && <LiveNotice key={notice.id} notice={notice} />}
    </>
  );
};

export default LiveNotices;
