import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton, Swipeable } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import Card from '../common/Card';
import StackedButton from '../common/StackedButton';
import DeleteLogSheet from './DeleteLogSheet';
import LogRowContent from './LogRowContent';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'delete', label: 'Delete' },
];

const LogRow = ({ code }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openDialog = useOpenDialog();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const openLog = () => navigation.navigate('LogDetail', { codeId: code.id });
  const confirmDeletion = () => {
    swipeableRef.current.close();
    openDialog(<DeleteLogSheet code={code} />);
  };

  const renderDeleteAction = () => (
    <View style={styles.action}>
      {isSwiped && (
        <StackedButton
          icon="trash-can-outline"
          label="Delete"
          fontSize={14}
          background="destructive"
          color="onPrimary"
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Card style={styles.card}>
        <RectButton
          testID="log-row"
          accessible
          role="button"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? confirmDeletion() : openLog()
          }
          underlayColor={colors.text}
          onPress={openLog}
          style={styles.button}
        >
          <View style={styles.content}>
            <LogRowContent code={code} />
          </View>
        </RectButton>
      </Card>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { paddingVertical: 5 },
  card: { marginHorizontal: SPACING.lg },
  button: { borderRadius: RADIUS.card },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { width: 96, paddingVertical: 5 },
  deleteButton: {
    flex: 1,
    marginLeft: -SPACING.sm,
    marginRight: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});

export default memo(LogRow);
