import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFillStyle } from '../../hooks/useFillStyle';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './Row';

const VARIANTS = {
  warning: {
    background: 'warningContainer',
    border: 'warning',
    iconColor: 'text',
  },
  info: {
    background: 'primaryContainer',
    border: 'primary',
    iconColor: 'primary',
  },
};

const Notice = ({
  message,
  variant = 'warning',
  icon = 'alert-outline',
  actionLabel,
  onAction,
  onDismiss,
  style,
}) => {
  const { background, border, iconColor } = VARIANTS[variant];
  const fillStyle = useFillStyle(background, border);
  useAnnouncement(message);

  return (
    <Row testID="notice" gap={0} style={[styles.notice, fillStyle, style]}>
      <Icon name={icon} color={iconColor} />
      <AppText
        variant="caption"
        weight="medium"
        color="text"
        style={styles.message}
      >
        {message}
      </AppText>
      {onAction && (
        <Button
          label={actionLabel}
          variant="text"
          isSmall
          onPress={onAction}
          style={styles.action}
        />
      )}
      {onDismiss && (
        <IconButton icon="close" label="Hide notice" onPress={onDismiss} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: 42,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  message: {
    flex: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  action: { maxWidth: '40%', paddingHorizontal: SPACING.sm },
});

export default Notice;
