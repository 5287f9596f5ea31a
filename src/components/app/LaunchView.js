import { StyleSheet, View } from 'react-native';

import { LIGHT_COLORS } from '../../config/colors';
import Icon from '../common/Icon';

/** Continues the native launch screen, which has one colour in both themes. */
const LaunchView = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Starting Pulsemark"
    style={styles.view}
  >
    <Icon name="heart-pulse" size={120} color="onHeader" />
  </View>
);

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.primary,
  },
});

export default LaunchView;
