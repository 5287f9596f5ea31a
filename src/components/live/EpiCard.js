import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { logEpinephrine } from '../../domain/commands/liveCommands';
import { getEpiTimer } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { useRunAction } from '../../hooks/useRunAction';
import { selectSettings } from '../../store/selectors';
import { runCommand } from '../../store/thunks/codeThunks';
import TreatmentButton from './TreatmentButton';
import TreatmentCard from './TreatmentCard';

const EpiCard = ({ record, sizes }) => {
  const runAction = useRunAction();
  const { epiIntervalSec, epiDoseText } = useSelector(selectSettings);
  const { elapsedMs, level } = useClockValue(nowMs =>
    getEpiTimer(record, epiIntervalSec, nowMs),
  );
  const codeId = record.code.id;
  const isDue = level === 'alarm';
  const accentColor = isDue ? 'onAlarm' : 'medication';

  const handlePress = useCallback(
    () => runAction(runCommand(codeId, logEpinephrine), 'heavy'),
    [codeId, runAction],
  );

  return (
    <TreatmentCard
      type="epi"
      timerLabel={isDue ? 'Epi due' : 'Since epi'}
      elapsedMs={elapsedMs}
      countLabel="Doses"
      count={record.code.epiCount}
      color={accentColor}
      level={level}
      sizes={sizes}
    >
      <TreatmentButton
        icon="needle"
        label="Epinephrine"
        value={epiDoseText}
        color={isDue ? 'alarm' : 'onPrimary'}
        background={accentColor}
        sizes={sizes}
        onPress={handlePress}
      />
    </TreatmentCard>
  );
};

export default EpiCard;
