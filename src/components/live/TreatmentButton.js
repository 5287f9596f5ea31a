import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import { joinParts } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

/** `value` is the configured energy or dose that one press records, or empty. */
const TreatmentButton = ({
  icon,
  label,
  value,
  color,
  background,
  sizes,
  onPress,
}) => (
  <Touchable
    aria-label={joinParts([label, value], ' ')}
    background={background}
    onPress={onPress}
    style={[styles.button, { height: sizes.treatmentButtonHeight }]}
  >
    <Row gap={SPACING.xs}>
      <Icon name={icon} size={sizes.iconSize} color={color} />
      <AppText variant="title" size={sizes.buttonFontSize} color={color}>
        {label}
      </AppText>
    </Row>
    {value !== '' && (
      <AppText variant="control" color={color} numberOfLines={1}>
        {value}
      </AppText>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});

export default TreatmentButton;
