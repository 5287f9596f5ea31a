import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../config/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import TitledText from './TitledText';
import Touchable from './Touchable';

const OptionRow = ({
  icon,
  iconSize,
  title,
  description,
  color,
  isSelected = false,
  ...touchableProps
}) => (
  <Touchable
    border={isSelected ? 'primary' : 'outline'}
    aria-label={title}
    accessibilityHint={description}
    accessibilityState={{ selected: isSelected }}
    style={styles.row}
    {...touchableProps}
  >
    <IconTile
      icon={icon}
      iconSize={iconSize}
      color={color}
      size={description ? 48 : 40}
    />
    <TitledText
      title={title}
      description={description}
      titleProps={{ color }}
    />
    {isSelected && <Icon name="check" size={24} />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

export default OptionRow;
