import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { setSilentModeWarning } from '../domain/commands/liveCommands';
import {
  selectIsMetronomeMuted,
  selectIsMetronomeRunning,
} from '../store/selectors';
import { noticeDismissed } from '../store/slices/activeCodeSlice';
import { runCommand } from '../store/thunks/codeThunks';
import { useActiveCodeField } from './useActiveCodeField';

const SILENT_MODE_NOTICE = {
  id: 'silentMode',
  icon: 'volume-off',
  message: 'Metronome muted by silent mode.',
  actionLabel: 'Play anyway',
};

const ZERO_VOLUME_NOTICE = {
  id: 'zeroVolume',
  icon: 'volume-low',
  message: 'The volume is at zero. Turn it up to hear the metronome.',
};

const storeWarning = (codeId, silentModeWarning) =>
  runCommand(codeId, setSilentModeWarning, { silentModeWarning });

/** Returns the notice that explains an inaudible metronome, or null. */
export const useSoundNotice = () => {
  const dispatch = useDispatch();
  const codeId = useActiveCodeField('id');
  const warningStatus = useActiveCodeField('silentModeWarning');
  const isRunning = useSelector(selectIsMetronomeRunning);
  const isMuted = useSelector(selectIsMetronomeMuted);
  const isVolumeZero = useSelector(
    state => state.device.soundState.isVolumeZero,
  );
  const [wasWarnedBeforeMount] = useState(warningStatus !== 'pending');
  const isWarning = isRunning && isMuted && !wasWarnedBeforeMount;

  useEffect(() => {
    if (!isWarning) {
      return undefined;
    }
    dispatch(storeWarning(codeId, 'shown'));
    return () => {
      dispatch(noticeDismissed(SILENT_MODE_NOTICE.id));
    };
  }, [codeId, dispatch, isWarning]);

  if (isWarning) {
    const onAction = () => dispatch(storeWarning(codeId, 'overridden'));
    return { ...SILENT_MODE_NOTICE, onAction };
  }
  return isRunning && !isMuted && isVolumeZero ? ZERO_VOLUME_NOTICE : null;
};
