import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import AppText from '../common/AppText';

/** The paragraph above the buttons of a sheet. */
const SheetMessage = ({ children }) => (
  <AppText color="secondaryText" style={styles.message}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});

export default SheetMessage;
