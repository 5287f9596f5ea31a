import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RADIUS, SPACING } from '../../config/theme';
import { DEFAULT_EVENT_LABELS } from '../../constants/eventTypes';
import { useCurrentDialog, useOpenDialog } from '../../context/DialogContext';
import { getDefaultPresetCoverage } from '../../domain/lists';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { selectVisibleItems } from '../../store/selectors';
import { logActiveCodeEvent } from '../../store/thunks/codeThunks';
import Chip from '../common/Chip';
import DividedList from '../common/DividedList';
import Sheet from '../dialogs/Sheet';
import SheetMessage from '../dialogs/SheetMessage';
import MedicationRow from './MedicationRow';
import TypedEventSheet from './TypedEventSheet';

const MAX_HALF_WIDTH_NAME_LENGTH = 18;

const MEDICATION_SUBTITLES = {
  all: 'Adult doses. Tap the name to log without one.',
  some: 'Default doses are adult doses. Tap the name to log without one.',
  none: 'Tap the name to log without a dose.',
};

/** Logs an item of the list of `kind` on the active code. */
const PickerSheet = ({ kind }) => {
  const navigation = useNavigation();
  const openDialog = useOpenDialog();
  const { closeDialog } = useCurrentDialog();
  const { submitAction, error } = useSheetSubmit();
  const items = useSelector(state => selectVisibleItems(state, kind));

  const logItem = (label, detail) =>
    submitAction(logActiveCodeEvent({ type: kind, label, detail }));
  const openTypedEntry = label =>
    openDialog(<TypedEventSheet type={kind} label={label} />);
  const openLists = () => {
    closeDialog();
    navigation.navigate('Lists', { kind });
  };

  const otherButton = {
    label: 'Other',
    icon: 'keyboard-outline',
    variant: 'outlined',
    onPress: () => openTypedEntry(''),
  };
  const sheetProps = {
    title: DEFAULT_EVENT_LABELS[kind],
    buttons: [otherButton],
    error,
  };

  if (items.length === 0) {
    return (
      <Sheet
        {...sheetProps}
        buttons={[otherButton, { label: 'Go to Lists', onPress: openLists }]}
      >
        <SheetMessage>
          This list is empty. Add or show items in Lists, or choose Other to
          type a name.
        </SheetMessage>
      </Sheet>
    );
  }
  if (kind === 'medication') {
    return (
      <Sheet
        {...sheetProps}
        subtitle={MEDICATION_SUBTITLES[getDefaultPresetCoverage(items)]}
      >
        <DividedList>
          {items.map(item => (
            <MedicationRow
              key={item.id}
              item={item}
              onLog={logItem}
              onTypeDose={openTypedEntry}
            />
          ))}
        </DividedList>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} subtitle="Tap to log it now">
      <View style={styles.grid}>
        {items.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            labelProps={{ size: 16 }}
            variant="tonal"
            onPress={() => logItem(name, '')}
            style={[
              styles.option,
              name.length > MAX_HALF_WIDTH_NAME_LENGTH && styles.fullWidth,
            ]}
          />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fullWidth: { flexBasis: '100%' },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 60,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

export default PickerSheet;
