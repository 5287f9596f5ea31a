import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CARD_SHADOW } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { useLogEvent } from '../../hooks/useLogEvent';
import { selectIsInRosc } from '../../store/selectors';
import Row from '../common/Row';
import StackedButton from '../common/StackedButton';
import NoteSheet from '../events/NoteSheet';
import PickerSheet from '../pickers/PickerSheet';

const ActionRow = ({ codeId, sizes }) => {
  const isRosc = useSelector(selectIsInRosc);
  const logDraft = useLogEvent();
  const openDialog = useOpenDialog();
  const actions = [
    {
      label: 'Medication',
      icon: 'pill',
      onPress: () => openDialog(<PickerSheet kind="medication" />),
    },
    {
      label: 'Intervention',
      icon: 'medical-bag',
      onPress: () => openDialog(<PickerSheet kind="intervention" />),
    },
    {
      label: 'Note',
      icon: 'note-edit-outline',
      onPress: () => openDialog(<NoteSheet codeId={codeId} />),
    },
    {
      label: 'ROSC',
      icon: 'heart-pulse',
      disabled: isRosc,
      onPress: () => logDraft({ type: 'rosc' }, 'success'),
    },
  ];

  return (
    <Row gap={sizes.gap - 2}>
      {actions.map(action => (
        <StackedButton
          key={action.label}
          background="surface"
          color="text"
          iconColor="primary"
          iconSize={sizes.iconSize}
          fontSize={sizes.actionFontSize}
          style={[styles.button, { height: sizes.actionHeight }]}
          {...action}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1, boxShadow: CARD_SHADOW },
});

export default ActionRow;
