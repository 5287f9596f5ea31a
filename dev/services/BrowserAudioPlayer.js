const BrowserAudioPlayer = ({
  url,
  isMuted,
  onPlay,
  onInterruption,
  onError,
}) => (
  <audio
    src={url}
    autoPlay
    loop
    muted={isMuted}
    onPlaying={onPlay}
    onPause={onInterruption}
    onError={onError}
  />
);

export default BrowserAudioPlayer;
