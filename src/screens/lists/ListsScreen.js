import { StyleSheet, View } from 'react-native';

import ReadFailureNotice from '../../components/common/ReadFailureNotice';
import Screen from '../../components/common/Screen';
import SegmentedControl from '../../components/common/SegmentedControl';
import AddItemField from '../../components/lists/AddItemField';
import ItemList from '../../components/lists/ItemList';
import { SPACING } from '../../config/theme';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { useTextField } from '../../hooks/useTextField';

const ListsScreen = ({ route, navigation }) => {
  const { kind } = route.params;
  const nameField = useTextField('');

  const selectKind = nextKind => {
    nameField.setError(null);
    navigation.setParams({ kind: nextKind });
  };

  return (
    <Screen title="Lists" subtitle="What you can pick during a code">
      <View style={styles.controls}>
        <ReadFailureNotice sliceName="lists" />
        <SegmentedControl
          label="List"
          labelsByValue={LIST_KIND_LABELS}
          value={kind}
          isStretched
          onChange={selectKind}
        />
        <AddItemField kind={kind} field={nameField} />
      </View>
      <ItemList key={kind} kind={kind} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
});

export default ListsScreen;
