import { useEffect, useReducer, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { prepareMetronomeTrack } from '../../store/thunks/metronomeThunks';

const TRANSITIONS = {
  starting: { play: 'playing', error: 'failed' },
  playing: {
    interruption: 'interrupted',
    userPause: 'pausedByUser',
    error: 'failed',
  },
  interrupted: { play: 'playing', error: 'failed' },
  failed: { play: 'playing' },
  pausedByUser: {},
};

// The player reports no error for a start that never plays or for a phone call.
// A shorter interruption is the seek at the end of the loop.
const TIMEOUTS_MS = { starting: 3000, interrupted: 600 };

const getNextStatus = (status, signal) => TRANSITIONS[status][signal] ?? status;

/** One attempt to play the metronome track. Reports each status in TRANSITIONS. */
const TrackPlayer = ({ isMuted, onStatusChange }) => {
  const dispatch = useDispatch();
  const { AudioPlayer } = useServices();
  const [url, setUrl] = useState(null);
  const [status, sendSignal] = useReducer(getNextStatus, 'starting');

  useEffect(() => {
    dispatch(prepareMetronomeTrack()).then(setUrl, () => sendSignal('error'));
  }, [dispatch]);

  useEffect(() => {
    onStatusChange(status);
    if (!(status in TIMEOUTS_MS)) {
      return undefined;
    }
    const timer = setTimeout(() => sendSignal('error'), TIMEOUTS_MS[status]);
    return () => clearTimeout(timer);
  }, [onStatusChange, status]);

  return url === null ? null : (
    <AudioPlayer
      url={url}
      isMuted={isMuted}
      onPlay={() => sendSignal('play')}
      onInterruption={() => sendSignal('interruption')}
      onUserPause={() => sendSignal('userPause')}
      onError={() => sendSignal('error')}
    />
  );
};

export default TrackPlayer;
