import { useSelector } from 'react-redux';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useOpenDialog } from '../../context/DialogContext';
import { formatJoules, parseJoulesList } from '../../domain/input/joules';
import { parseDoseText } from '../../domain/input/text';
import { selectSettings } from '../../store/selectors';
import { setSetting } from '../../store/thunks/preferenceThunks';
import TextEntrySheet from '../dialogs/TextEntrySheet';
import SettingRow from './SettingRow';
import SettingsGroup from './SettingsGroup';

const OneTapGroup = () => {
  const openDialog = useOpenDialog();
  const { shockEnergies, epiDoseText } = useSelector(selectSettings);

  const energiesSheet = (
    <TextEntrySheet
      title="Shock energies"
      subtitle="Joules, in order. The last repeats. Leave empty to be asked each time."
      placeholder="Such as 200, 300, 360"
      keyboardType="numbers-and-punctuation"
      initialText={shockEnergies.join(', ')}
      parseText={parseJoulesList}
      createThunk={energies => setSetting('shockEnergies', energies)}
    />
  );
  const doseSheet = (
    <TextEntrySheet
      title="Epinephrine dose"
      subtitle="Recorded with every tap on Epinephrine"
      placeholder="Such as 1 mg"
      autoCapitalize="none"
      initialText={epiDoseText}
      lengthLimit={MAX_NAME_LENGTH}
      parseText={parseDoseText}
      createThunk={dose => setSetting('epiDoseText', dose)}
    />
  );

  return (
    <SettingsGroup title="One-tap values">
      <SettingRow
        title="Shock energies"
        description={
          shockEnergies.map(formatJoules).join(', ') || 'Ask after each shock'
        }
        onPress={() => openDialog(energiesSheet)}
      />
      <SettingRow
        title="Epinephrine dose"
        description={epiDoseText || 'Log without a dose'}
        onPress={() => openDialog(doseSheet)}
      />
    </SettingsGroup>
  );
};

export default OneTapGroup;
