import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../config/theme';
import { getOutcomeLabel } from '../../domain/code';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

const NEUTRAL_VARIANT = {
  background: 'neutralContainer',
  color: 'secondaryText',
};
const VARIANTS = {
  rosc: { background: 'primary', color: 'onPrimary' },
  transferred: { background: 'shockContainer', color: 'shock' },
};

const OutcomeBadge = ({ code, isEditable = false }) => {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[code.outcome] ?? NEUTRAL_VARIANT;
  return (
    <Row
      gap={SPACING.xs}
      style={[
        styles.badge,
        isEditable && styles.large,
        { backgroundColor: colors[background] },
      ]}
    >
      <AppText
        variant={isEditable ? 'control' : 'label'}
        color={color}
        maxScale={1.15}
      >
        {getOutcomeLabel(code)}
      </AppText>
      {isEditable && <Icon name="pencil-outline" size={14} color={color} />}
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
});

export default OutcomeBadge;
