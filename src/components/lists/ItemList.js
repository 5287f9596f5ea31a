import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import DragList from 'react-native-draglist';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { useOpenDialog } from '../../context/DialogContext';
import {
  moveItem,
  restoreDefaultItems,
} from '../../domain/commands/listCommands';
import { useRunAction } from '../../hooks/useRunAction';
import { selectItemsOfKind } from '../../store/selectors';
import { updateLists } from '../../store/thunks/preferenceThunks';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../dialogs/ConfirmSheet';
import ItemRow from './ItemRow';

const ItemList = ({ kind }) => {
  const openDialog = useOpenDialog();
  const runAction = useRunAction();
  const items = useSelector(state => selectItemsOfKind(state, kind));
  const listRef = useRef(null);
  const itemCountRef = useRef(items.length);
  const pluralName = LIST_KIND_LABELS[kind].toLowerCase();

  const scrollToAddedItem = (_width, height) => {
    if (items.length === itemCountRef.current + 1) {
      listRef.current.scrollToOffset({ offset: height, animated: false });
    }
    itemCountRef.current = items.length;
  };

  const confirmRestore = () =>
    openDialog(
      <ConfirmSheet
        title={`Restore the default ${pluralName}?`}
        message="Every item you added or changed in this list will be lost. Other lists and saved logs stay as they are."
        confirmLabel="Restore"
        thunk={updateLists(restoreDefaultItems, { kind })}
      />,
    );

  return (
    <DragList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={info => <ItemRow {...info} itemCount={items.length} />}
      onReordered={(fromIndex, toIndex) =>
        runAction(updateLists(moveItem, { item: items[fromIndex], toIndex }))
      }
      onContentSizeChange={scrollToAddedItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <Card isPadded>
          <AppText variant="title">{`No ${pluralName}`}</AppText>
          <AppText variant="secondary">
            Add one above, or restore the defaults.
          </AppText>
        </Card>
      }
      ListFooterComponent={
        <Button
          label="Restore defaults"
          icon="backup-restore"
          variant="destructiveText"
          onPress={confirmRestore}
          style={styles.restore}
        />
      }
      containerStyle={styles.container}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg },
  restore: { marginVertical: SPACING.md },
});

export default ItemList;
