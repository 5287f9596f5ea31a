import { useEffect, useEffectEvent } from 'react';

/** Returns the audio services, and the `audio` object that records and controls them. */
export const createFakeAudioServices = () => {
  const audio = { playerProps: null, canPlay: true, reportSoundState: null };

  const registerPlayer = props => {
    audio.playerProps = props;
    return () => {
      audio.playerProps = null;
    };
  };

  const AudioPlayer = props => {
    const startPlayback = useEffectEvent(() => audio.canPlay && props.onPlay());
    useEffect(() => registerPlayer(props));
    useEffect(() => {
      startPlayback();
    }, []);
    return null;
  };

  const subscribeToSoundState = listener => {
    audio.reportSoundState = listener;
    return () => {
      audio.reportSoundState = null;
    };
  };

  return { audio, AudioPlayer, silentModeMonitor: { subscribeToSoundState } };
};
