import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import {
  getBeatIntervalMs,
  getTrackFileName,
} from '../../domain/metronomeTrack';
import { useChangeSetting } from '../../hooks/useChangeSetting';
import {
  selectIsMetronomeRunning,
  selectSettings,
} from '../../store/selectors';
import Button from '../common/Button';
import SegmentedControl from '../common/SegmentedControl';
import TrackPlayer from '../metronome/TrackPlayer';
import SettingRow from './SettingRow';

const SOUND_LABELS = { click: 'Click', beep: 'Beep' };
// Ends between the fourth and the fifth beat.
const TEST_DURATION_BEATS = 3.5;
const ACTIVE_STATUSES = ['starting', 'playing', 'interrupted'];

const SoundRow = () => {
  const changeSetting = useChangeSetting();
  const { metronomeSound, metronomeBpm } = useSelector(selectSettings);
  const isMetronomeRunning = useSelector(selectIsMetronomeRunning);
  const [testStatus, setTestStatus] = useState(null);

  useEffect(() => {
    if (testStatus !== 'playing') {
      return undefined;
    }
    const durationMs = TEST_DURATION_BEATS * getBeatIntervalMs(metronomeBpm);
    const timer = setTimeout(() => setTestStatus(null), durationMs);
    return () => clearTimeout(timer);
  }, [metronomeBpm, testStatus]);

  return (
    <SettingRow
      title="Sound"
      description={testStatus === 'failed' ? 'Audio unavailable.' : undefined}
    >
      {ACTIVE_STATUSES.includes(testStatus) && (
        <TrackPlayer
          key={getTrackFileName(metronomeSound, metronomeBpm)}
          isMuted={false}
          onStatusChange={setTestStatus}
        />
      )}
      <Button
        label="Test"
        icon="volume-high"
        variant="text"
        isSmall
        disabled={isMetronomeRunning || ACTIVE_STATUSES.includes(testStatus)}
        onPress={() => setTestStatus('starting')}
      />
      <SegmentedControl
        label="Metronome sound"
        labelsByValue={SOUND_LABELS}
        value={metronomeSound}
        background="background"
        onChange={sound => changeSetting('metronomeSound', sound)}
      />
    </SettingRow>
  );
};

export default SoundRow;
