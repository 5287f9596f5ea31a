import { useState } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { PressFilterContext } from '../../context/PressFilterContext';
import { WindowSizeContext } from '../../context/WindowSizeContext';
import { createPressFilter } from '../../utils/pressFilter';

const RootView = ({ children }) => {
  const [windowSize, setWindowSize] = useState(() => Dimensions.get('window'));
  const [pressFilter] = useState(createPressFilter);

  return (
    <GestureHandlerRootView
      onLayout={event => setWindowSize(event.nativeEvent.layout)}
      style={styles.root}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WindowSizeContext value={windowSize}>
          <PressFilterContext value={pressFilter}>
            {children}
          </PressFilterContext>
        </WindowSizeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default RootView;
