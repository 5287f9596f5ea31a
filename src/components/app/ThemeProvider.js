import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { createTheme } from '../../config/theme';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { selectSettings } from '../../store/selectors';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  ),
};

const ThemeProvider = ({ children }) => {
  const appearance = useSelector(state => selectSettings(state).appearance);
  const { fontScale } = useWindowDimensions();
  const textScale =
    fontScale * useSelector(state => selectSettings(state).textScale);
  const systemAppearance = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const isDark =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme({ isDark, textScale, isMotionReduced }),
    [isDark, textScale, isMotionReduced],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
};

export default ThemeProvider;
