import { useOpenDialog } from '../../context/DialogContext';
import { deleteItem, moveItem } from '../../domain/commands/listCommands';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { updateLists } from '../../store/thunks/preferenceThunks';
import OptionRow from '../common/OptionRow';
import ConfirmSheet from '../dialogs/ConfirmSheet';
import Sheet from '../dialogs/Sheet';
import EditItemSheet from './EditItemSheet';

const ItemMenuSheet = ({ item, index, itemCount }) => {
  const openDialog = useOpenDialog();
  const { submitAction } = useSheetSubmit();

  const moveToIndex = toIndex =>
    submitAction(updateLists(moveItem, { item, toIndex }));
  const confirmDeletion = () =>
    openDialog(
      <ConfirmSheet
        title="Delete this item?"
        message={`${item.name} will be deleted from the list. Events already logged keep their name.`}
        confirmLabel="Delete"
        thunk={updateLists(deleteItem, { item })}
      />,
    );

  return (
    <Sheet title={item.name} subtitle={`${index + 1} of ${itemCount}`}>
      <OptionRow
        icon="pencil-outline"
        title={item.kind === 'medication' ? 'Rename or edit doses' : 'Rename'}
        onPress={() => openDialog(<EditItemSheet item={item} />)}
      />
      <OptionRow
        icon="arrow-up"
        title="Move up"
        disabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <OptionRow
        icon="arrow-down"
        title="Move down"
        disabled={index === itemCount - 1}
        onPress={() => moveToIndex(index + 1)}
      />
      <OptionRow
        icon="trash-can-outline"
        title="Delete"
        color="destructive"
        onPress={confirmDeletion}
      />
    </Sheet>
  );
};

export default ItemMenuSheet;
