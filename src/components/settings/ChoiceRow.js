import { useSelector } from 'react-redux';

import { useOpenDialog } from '../../context/DialogContext';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { selectSettings } from '../../store/selectors';
import { setSetting } from '../../store/thunks/preferenceThunks';
import AppText from '../common/AppText';
import OptionRow from '../common/OptionRow';
import Sheet from '../dialogs/Sheet';
import SettingRow from './SettingRow';

const ChoiceSheet = ({ name, title, options, currentValue }) => {
  const { submitAction } = useSheetSubmit();
  return (
    <Sheet title={title}>
      {options.map(({ value, label, icon, iconSize }) => (
        <OptionRow
          key={value}
          icon={icon}
          iconSize={iconSize}
          title={label}
          isSelected={value === currentValue}
          onPress={() => submitAction(setSetting(name, value))}
        />
      ))}
    </Sheet>
  );
};

/** Chooses the setting `name` among `options`, each `{ value, label, icon, iconSize }`. */
const ChoiceRow = ({ name, title, options }) => {
  const openDialog = useOpenDialog();
  const currentValue = useSelector(state => selectSettings(state)[name]);
  const sheet = (
    <ChoiceSheet
      name={name}
      title={title}
      options={options}
      currentValue={currentValue}
    />
  );

  return (
    <SettingRow title={title} onPress={() => openDialog(sheet)}>
      <AppText variant="secondary">
        {options.find(option => option.value === currentValue).label}
      </AppText>
    </SettingRow>
  );
};

export default ChoiceRow;
