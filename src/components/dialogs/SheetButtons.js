import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import Button from '../common/Button';
import Row from '../common/Row';

/** Each of `buttons` holds the props of one Button. */
const SheetButtons = ({ buttons }) => (
  <Row style={styles.row}>
    {buttons.map((buttonProps, index) => (
      <Button
        key={buttonProps.label}
        style={[
          styles.button,
          index === buttons.length - 1 && styles.lastButton,
        ]}
        {...buttonProps}
      />
    ))}
  </Row>
);

/** Returns the props of a sheet's confirming button. */
export const createConfirmButton = (label, onPress) => ({
  label,
  onPress,
  testID: 'dialog-confirm',
});

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flexGrow: 1, minHeight: 50, paddingHorizontal: SPACING.md },
  // Only its label can have several words. Yoga breaks a single word that shrinks.
  lastButton: { flexShrink: 1 },
});

export default SheetButtons;
