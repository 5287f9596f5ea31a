import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useCurrentDialog } from '../../context/DialogContext';
import { addShockEnergy } from '../../domain/commands/liveCommands';
import { filterEventsByType } from '../../domain/events';
import {
  COMMON_JOULES,
  formatJoules,
  parseJoules,
  stripJoulesUnit,
} from '../../domain/input/joules';
import { getUndoRemainingSec } from '../../domain/undo';
import { useClockValue } from '../../hooks/useClockValue';
import { useRecord } from '../../hooks/useRecord';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { useTextField } from '../../hooks/useTextField';
import { joulesTyped } from '../../store/slices/activeCodeSlice';
import { runCommand } from '../../store/thunks/codeThunks';
import { formatDuration } from '../../utils/formatTime';
import Button from '../common/Button';
import ChipGroup from '../common/ChipGroup';
import TextField from '../common/TextField';
import Sheet from '../dialogs/Sheet';
import { createConfirmButton } from '../dialogs/SheetButtons';
import UndoButton from './UndoButton';

const findLastEnergy = events =>
  filterEventsByType(events, 'shock').findLast(shock => shock.detail !== '')
    ?.detail ?? '';

const JoulesSheet = ({ event }) => {
  const { closeDialog } = useCurrentDialog();
  const { submitAction, error } = useSheetSubmit();
  const { events } = useRecord(event.codeId);
  const [lastEnergy] = useState(() => findLastEnergy(events));
  const dispatch = useDispatch();
  const typedText = useSelector(
    state => state.activeCode.joulesTextByEventId[event.id],
  );
  const field = useTextField(
    typedText ?? stripJoulesUnit(lastEnergy),
    parseJoules,
  );
  const canUndo = useClockValue(nowMs => getUndoRemainingSec(event, nowMs) > 0);

  const changeText = text => {
    field.changeText(text);
    dispatch(joulesTyped({ eventId: event.id, text }));
  };

  const saveEnergy = joulesText =>
    submitAction(
      runCommand(event.codeId, addShockEnergy, {
        eventId: event.id,
        joulesText,
      }),
    );

  const saveTypedEnergy = () => {
    if (!field.validateText().error) {
      saveEnergy(field.text);
    }
  };

  return (
    <Sheet
      title={`Shock logged at ${formatDuration(event.offsetMs)}`}
      subtitle="How many joules?"
      headerAction={
        canUndo ? <UndoButton event={event} onUndone={closeDialog} /> : null
      }
      // At a larger size the sheet would cover live controls.
      maxTextScale={1}
      error={error}
    >
      <ChipGroup
        labels={COMMON_JOULES.map(formatJoules)}
        selectedLabel={formatJoules(field.text)}
        isStretched
        onSelect={saveEnergy}
      />
      <TextField
        testID="dialog-input"
        field={{ ...field, changeText }}
        label="Joules"
        isLabelHidden
        variant="value"
        suffix="J"
        inputMode="decimal"
        selectTextOnFocus
        onSubmitEditing={saveTypedEnergy}
      >
        <Button
          label="Skip"
          variant="outlined"
          onPress={closeDialog}
          style={styles.button}
        />
        <Button
          {...createConfirmButton('Save', saveTypedEnergy)}
          style={styles.button}
        />
      </TextField>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  button: { width: 88 },
});

export default JoulesSheet;
