import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsMetronomeMuted } from '../../store/selectors';
import { metronomeSwitched } from '../../store/slices/activeCodeSlice';
import { deviceStateChanged } from '../../store/slices/deviceSlice';
import TrackPlayer from './TrackPlayer';

const RETRY_DELAY_MS = 2000;

/** Plays the track, publishes its state, and replaces the player after a failure. */
const MetronomePlayback = () => {
  const dispatch = useDispatch();
  const isMuted = useSelector(selectIsMetronomeMuted);
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  const handleStatusChange = useCallback(
    status => {
      setHasFailed(status === 'failed');
      if (status === 'playing') {
        const playbackStartMs = Date.now();
        dispatch(
          deviceStateChanged({ isAudioUnavailable: false, playbackStartMs }),
        );
      } else if (status === 'failed') {
        dispatch(deviceStateChanged({ isAudioUnavailable: true }));
      } else if (status === 'pausedByUser') {
        dispatch(metronomeSwitched(false));
      }
    },
    [dispatch],
  );

  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const timer = setTimeout(
      () => setAttemptCount(attemptCount + 1),
      RETRY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [attemptCount, hasFailed]);

  useEffect(
    () => () => {
      dispatch(deviceStateChanged({ isAudioUnavailable: false }));
    },
    [dispatch],
  );

  return (
    <TrackPlayer
      key={attemptCount}
      isMuted={isMuted}
      onStatusChange={handleStatusChange}
    />
  );
};

export default MetronomePlayback;
