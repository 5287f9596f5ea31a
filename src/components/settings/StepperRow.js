import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RADIUS } from '../../config/theme';
import { SETTING_RANGES, stepSetting } from '../../domain/settings';
import { useRunAction } from '../../hooks/useRunAction';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/preferenceThunks';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import SettingRow from './SettingRow';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 120;

/** Calls `onStep` once per press, and repeatedly while held. */
const StepButton = ({ onStep, disabled, ...buttonProps }) => {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  // A button that is disabled while held receives no press-out.
  if (isHeld && disabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return (
    <IconButton
      color="primary"
      background="primaryContainer"
      disabled={disabled}
      repeatWindowMs={0}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
      {...buttonProps}
    />
  );
};

/** Steps the numeric setting `name` within its range. */
const StepperRow = ({ name, title, description, formatValue = String }) => {
  const runAction = useRunAction();
  const value = useSelector(state => selectSettings(state)[name]);
  const { min, max } = SETTING_RANGES[name];
  const stepValue = direction =>
    runAction(
      updateSettings(settings => stepSetting(settings, name, direction)),
    );

  return (
    <SettingRow
      title={title}
      description={description ?? `${formatValue(min)} to ${formatValue(max)}`}
    >
      <StepButton
        icon="minus"
        label={`Decrease ${title}`}
        disabled={value <= min}
        onStep={() => stepValue(-1)}
      />
      <AppText
        testID={`setting-${name}`}
        aria-live="polite"
        variant="title"
        size={20}
        maxScale={1.15}
        style={styles.value}
      >
        {formatValue(value)}
      </AppText>
      <StepButton
        icon="plus"
        label={`Increase ${title}`}
        disabled={value >= max}
        onStep={() => stepValue(1)}
      />
    </SettingRow>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
  value: { minWidth: 56, textAlign: 'center' },
});

export default StepperRow;
