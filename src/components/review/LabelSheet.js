import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { setCodeLabel } from '../../domain/commands/codeCorrections';
import { parseLine } from '../../domain/input/text';
import { runCommand } from '../../store/thunks/codeThunks';
import SwitchRow from '../common/SwitchRow';
import TextEntrySheet from '../dialogs/TextEntrySheet';

const LabelSheet = ({ code }) => {
  const [isPractice, setIsPractice] = useState(code.isPractice);
  return (
    <TextEntrySheet
      title="Label"
      subtitle="A place or unit, not a patient’s name"
      placeholder="Such as Resus bay 2"
      initialText={code.label}
      lengthLimit={MAX_LABEL_LENGTH}
      autoFocus={false}
      parseText={parseLine}
      createThunk={label =>
        runCommand(code.id, setCodeLabel, { label, isPractice })
      }
    >
      <SwitchRow
        title="Practice code"
        description="Marked in Logs and in exports"
        isOn={isPractice}
        onChange={setIsPractice}
        style={styles.practice}
      />
    </TextEntrySheet>
  );
};

const styles = StyleSheet.create({
  practice: { paddingHorizontal: 0 },
});

export default LabelSheet;
