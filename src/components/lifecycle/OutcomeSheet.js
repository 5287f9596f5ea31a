import { OUTCOME_LABELS, OUTCOMES } from '../../constants/outcomes';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { runCommand } from '../../store/thunks/codeThunks';
import OptionRow from '../common/OptionRow';
import Sheet from '../dialogs/Sheet';

const OUTCOME_OPTIONS = {
  rosc: { icon: 'heart-pulse', description: 'Circulation returned' },
  terminated: {
    icon: 'stop-circle-outline',
    description: 'Resuscitation stopped',
  },
  transferred: { icon: 'ambulance', description: 'Care handed over' },
  other: { icon: 'dots-horizontal', description: 'Add a note afterwards' },
};

/** Runs `command` with the chosen outcome, then calls `onSaved`. */
const OutcomeSheet = ({
  title,
  subtitle,
  codeId,
  command,
  currentOutcome,
  onSaved,
}) => {
  const { submitAction, error } = useSheetSubmit();

  const saveOutcome = async outcome => {
    if (
      await submitAction(runCommand(codeId, command, { outcome }), 'success')
    ) {
      onSaved?.();
    }
  };

  return (
    <Sheet title={title} subtitle={subtitle} error={error}>
      {OUTCOMES.map(outcome => (
        <OptionRow
          key={outcome}
          title={OUTCOME_LABELS[outcome]}
          isSelected={outcome === currentOutcome}
          onPress={() => saveOutcome(outcome)}
          {...OUTCOME_OPTIONS[outcome]}
        />
      ))}
    </Sheet>
  );
};

export default OutcomeSheet;
