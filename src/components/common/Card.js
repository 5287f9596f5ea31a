import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, RADIUS, SPACING } from '../../config/theme';
import { useFillStyle } from '../../hooks/useFillStyle';

/** `background` and `border` are theme tokens. */
const Card = ({
  background = 'surface',
  border,
  isPadded = false,
  style,
  ...viewProps
}) => {
  const fillStyle = useFillStyle(background, border);
  return (
    <View
      style={[
        styles.card,
        fillStyle,
        border && styles.bordered,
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
