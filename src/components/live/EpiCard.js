import { memo } from 'react';
import { useSelector } from 'react-redux';

import { logEpinephrine } from '../../domain/commands/liveCommands';
import { getEpiTimer } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { useRunAction } from '../../hooks/useRunAction';
import { selectActiveRecord, selectSettings } from '../../store/selectors';
import { runCommand } from '../../store/thunks/codeThunks';
import TreatmentButton from './TreatmentButton';
import TreatmentCard from './TreatmentCard';

const EpiCardView = memo(function EpiCardView({ codeId, level, sizes }) {
  const runAction = useRunAction();
  const { epiDoseText } = useSelector(selectSettings);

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
});

const EpiCard = ({ sizes }) => {
  const record = useSelector(selectActiveRecord);
  const { epiIntervalSec } = useSelector(selectSettings);
  const level = useClockValue(
    nowMs => getEpiTimer(record, epiIntervalSec, nowMs).level,
  );
  return <EpiCardView codeId={record.code.id} level={level} sizes={sizes} />;
};

export default EpiCard;
