import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARD_SHADOW, RADIUS, SPACING } from '../../config/theme';

/** `background` and `border` are theme tokens. */
const Card = ({
  background = 'surface',
  border,
  isPadded = false,
  style,
  ...viewProps
}) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[background] },
        border && [styles.bordered, { borderColor: colors[border] }],
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  bordered: { borderWidth: 2 },
  padded: { gap: SPACING.md, padding: SPACING.lg },
});

export default Card;
