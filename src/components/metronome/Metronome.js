import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { getTrackFileName } from '../../domain/metronomeTrack';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  selectActiveCodeId,
  selectIsMetronomeRunning,
  selectSettings,
} from '../../store/selectors';
import { deviceStateChanged } from '../../store/slices/deviceSlice';
import { prepareMetronomeTrack } from '../../store/thunks/metronomeThunks';
import MetronomePlayback from './MetronomePlayback';

// A held stepper changes the rate faster than a track should be written.
const TRACK_CHANGE_DELAY_MS = 400;

/** Keeps the track ready and plays it on every screen. Has no visible output. */
const Metronome = () => {
  const dispatch = useDispatch();
  const { silentModeMonitor } = useServices();
  const { metronomeSound, metronomeBpm } = useSelector(selectSettings);
  const hasActiveCode = useSelector(selectActiveCodeId) !== null;
  const isRunning = useSelector(selectIsMetronomeRunning);
  const trackName = useDebouncedValue(
    getTrackFileName(metronomeSound, metronomeBpm),
    TRACK_CHANGE_DELAY_MS,
  );

  useEffect(() => {
    // Playback prepares the track again and reports a failure then.
    dispatch(prepareMetronomeTrack()).catch(() => {});
  }, [dispatch, trackName]);

  useEffect(() => {
    if (!hasActiveCode) {
      return undefined;
    }
    return silentModeMonitor.subscribeToSoundState(soundState =>
      dispatch(deviceStateChanged({ soundState })),
    );
  }, [dispatch, hasActiveCode, silentModeMonitor]);

  return isRunning ? <MetronomePlayback key={trackName} /> : null;
};

export default Metronome;
