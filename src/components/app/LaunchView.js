import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import logo from '../../assets/logo.json';

/** Continues the native launch screen, which has one colour in both themes. */
const LaunchView = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Starting Pulsemark"
    style={styles.view}
  >
    <Svg width={120} height={120} viewBox={`0 0 ${logo.size} ${logo.size}`}>
      <Path d={logo.path} fill="white" fillRule="evenodd" />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: logo.backgroundColor,
  },
});

export default LaunchView;
