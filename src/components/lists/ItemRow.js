import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { setItemHidden } from '../../domain/commands/listCommands';
import { useRunAction } from '../../hooks/useRunAction';
import { updateLists } from '../../store/thunks/preferenceThunks';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TitledText from '../common/TitledText';
import Touchable from '../common/Touchable';
import EditItemSheet from './EditItemSheet';
import ItemMenuSheet from './ItemMenuSheet';

const ItemRow = ({
  item,
  index,
  itemCount,
  isActive,
  onDragStart,
  onDragEnd,
}) => {
  const { colors } = useTheme();
  const openDialog = useOpenDialog();
  const runAction = useRunAction();
  const { name, hidden, dosePresets } = item;

  const startDrag = () => {
    onDragStart();
    // On Android, true stops the list from scrolling with this touch.
    return true;
  };

  return (
    <Row
      testID="list-item-row"
      gap={0}
      style={[
        styles.row,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
        {
          backgroundColor: isActive ? colors.primaryContainer : colors.surface,
          borderColor: colors.divider,
        },
      ]}
    >
      {/* Screen readers reorder with Move up and Move down instead. */}
      <View
        testID="drag-handle"
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderGrant={startDrag}
        onResponderRelease={onDragEnd}
        onTouchCancel={onDragEnd}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={24} color="secondaryText" />
      </View>
      <Touchable
        accessibilityHint="Edits this item"
        onPress={() => openDialog(<EditItemSheet item={item} />)}
        style={styles.name}
      >
        <TitledText
          title={name}
          titleProps={{ weight: hidden ? 'regular' : 'semiBold' }}
          description={hidden ? 'Hidden' : dosePresets.join(' · ')}
        />
      </Touchable>
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        label={`${hidden ? 'Show' : 'Hide'} ${name}`}
        color={hidden ? 'secondaryText' : 'primary'}
        repeatWindowMs={0}
        onPress={() =>
          runAction(updateLists(setItemHidden, { item, hidden: !hidden }))
        }
      />
      <IconButton
        icon="dots-vertical"
        label={`More actions for ${name}`}
        onPress={() =>
          openDialog(
            <ItemMenuSheet item={item} index={index} itemCount={itemCount} />,
          )
        }
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 60, borderBottomWidth: 1 },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  handle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
});

export default ItemRow;
