import { memo } from 'react';

import { replayEvents } from '../../domain/replay';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useLogEvent } from '../../hooks/useLogEvent';
import { REPEAT_WINDOW_MS } from '../../utils/pressFilter';
import StackedButton from '../common/StackedButton';

// A pause for a rhythm check can be shorter than the usual window.
const CPR_REPEAT_WINDOW_MS = 500;

const ACTIONS_BY_PHASE = {
  waiting: { label: 'Start CPR', icon: 'play', type: 'cpr_start' },
  running: { label: 'Pause CPR', icon: 'pause', type: 'cpr_pause' },
  paused: { label: 'Resume CPR', icon: 'play', type: 'cpr_start' },
  rosc: { label: 'Re-arrest', icon: 'heart-flash', type: 'rearrest' },
};

const RestartButton = memo(function RestartButton({ disabled, tone, sizes }) {
  const logDraft = useLogEvent();
  return (
    <StackedButton
      icon="restart"
      label="Restart"
      iconSize={sizes.iconSize}
      fontSize={sizes.labelFontSize - 1}
      accessibilityHint="Begins a new CPR cycle"
      color={tone.accent}
      background={tone.control}
      disabled={disabled}
      onPress={() => logDraft({ type: 'cpr_restart' }, 'medium')}
      style={{ width: sizes.restartButtonWidth, height: sizes.cprButtonHeight }}
    />
  );
});

const CprButtons = ({ tone, sizes }) => {
  const phase = useLiveValue(({ events }) => replayEvents(events).phase);
  const logDraft = useLogEvent();
  const { label, icon, type } = ACTIONS_BY_PHASE[phase];
  const height = sizes.cprButtonHeight;

  return (
    <>
      {phase !== 'rosc' && (
        <RestartButton
          disabled={phase === 'waiting'}
          tone={tone}
          sizes={sizes}
        />
      )}
      <StackedButton
        icon={icon}
        iconSize={sizes.iconSize + 8}
        label={label}
        fontSize={sizes.buttonFontSize}
        color={tone.onAccent}
        background={tone.accent}
        repeatWindowMs={
          phase === 'rosc' ? REPEAT_WINDOW_MS : CPR_REPEAT_WINDOW_MS
        }
        onPress={() => logDraft({ type }, 'medium')}
        style={{ width: sizes.cprButtonWidth, height }}
      />
    </>
  );
};

export default CprButtons;
