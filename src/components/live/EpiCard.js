import { useSelector } from 'react-redux';

import { logEpinephrine } from '../../domain/commands/liveCommands';
import { getEpiTimer } from '../../domain/timers';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useRunAction } from '../../hooks/useRunAction';
import { selectSettings } from '../../store/selectors';
import { runCommand } from '../../store/thunks/codeThunks';
import TreatmentButton from './TreatmentButton';
import TreatmentCard from './TreatmentCard';

const EpiCard = ({ codeId, sizes }) => {
  const runAction = useRunAction();
  const { epiDoseText, epiIntervalSec } = useSelector(selectSettings);
  const level = useLiveValue(
    (record, nowMs) => getEpiTimer(record, epiIntervalSec, nowMs).level,
  );

  const isDue = level === 'alarm';
  const accentColor = isDue ? 'onAlarm' : 'medication';

  const handlePress = () =>
    runAction(runCommand(codeId, logEpinephrine), 'heavy');

  return (
    <TreatmentCard
      type="epi"
      timerLabel={isDue ? 'Epi due' : 'Since epi'}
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
