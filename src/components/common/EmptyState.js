import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

const EmptyState = ({ icon, title, message, actionLabel, onAction }) => {
  const { isCompact } = useWindowLayout();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <IconTile icon={icon} size={isCompact ? 64 : 112} style={styles.icon} />
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" style={styles.text}>
        {message}
      </AppText>
      {onAction && (
        <Button
          label={actionLabel}
          variant="tonal"
          onPress={onAction}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  icon: { marginBottom: SPACING.sm, borderRadius: 56 },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: SPACING.md },
});

export default EmptyState;
