import { useSelector } from 'react-redux';

import { logShock } from '../../domain/commands/liveCommands';
import { formatJoules } from '../../domain/input/joules';
import { getConfiguredJoules } from '../../domain/settings';
import { findLastEnteredEvent } from '../../domain/undo';
import { useRunAction } from '../../hooks/useRunAction';
import { selectActiveCode, selectSettings } from '../../store/selectors';
import { runCommand } from '../../store/thunks/codeThunks';
import { useOpenJoulesSheet } from '../events/useOpenJoulesSheet';
import TreatmentButton from './TreatmentButton';
import TreatmentCard from './TreatmentCard';

const selectNextJoules = state =>
  getConfiguredJoules(
    selectSettings(state),
    selectActiveCode(state)?.shockCount,
  );

const ShockCard = ({ codeId, sizes }) => {
  const runAction = useRunAction();
  const openJoulesSheet = useOpenJoulesSheet();
  const joules = useSelector(selectNextJoules);

  const handlePress = async () => {
    const { value: record } = await runAction(
      runCommand(codeId, logShock),
      'heavy',
    );
    const event = record && findLastEnteredEvent(record);
    if (event?.detail === '') {
      openJoulesSheet(event);
    }
  };

  return (
    <TreatmentCard
      type="shock"
      timerLabel="Since shock"
      color="shock"
      sizes={sizes}
    >
      <TreatmentButton
        icon="flash"
        label="Shock"
        value={joules === null ? '' : formatJoules(joules)}
        color="onPrimary"
        background="shock"
        sizes={sizes}
        onPress={handlePress}
      />
    </TreatmentCard>
  );
};

export default ShockCard;
