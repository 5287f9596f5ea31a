import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 16, sheet: 20, pill: 24 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.1)';
export const SHEET_SHADOW = '0 -2px 16px rgba(0, 0, 0, 0.28)';

/** Centres a screen's content on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};

// Each is both a PostScript name (iOS) and a file name (Android).
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semiBold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
};

const PAPER_FONTS = configureFonts({
  config: {
    fontFamily: FONT_FAMILIES.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
});

/** Sets the remaining Material 3 roles, so that no Paper default colour shows. */
const getMaterialColors = colors => ({
  onPrimaryContainer: colors.primary,
  secondary: colors.primary,
  onSecondary: colors.onPrimary,
  secondaryContainer: colors.primaryContainer,
  onSecondaryContainer: colors.primary,
  tertiary: colors.accent,
  onTertiary: colors.onAccent,
  tertiaryContainer: colors.accent,
  onTertiaryContainer: colors.onAccent,
  error: colors.destructive,
  onError: colors.onPrimary,
  errorContainer: colors.warningContainer,
  onErrorContainer: colors.text,
  onBackground: colors.text,
  onSurface: colors.text,
  surfaceVariant: colors.neutralContainer,
  onSurfaceVariant: colors.secondaryText,
  surfaceDisabled: colors.disabledContainer,
  onSurfaceDisabled: colors.secondaryText,
  outlineVariant: colors.divider,
  inverseSurface: colors.text,
  inverseOnSurface: colors.surface,
  inversePrimary: colors.primaryContainer,
  shadow: colors.scrim,
  backdrop: colors.scrim,
  elevation: {
    level0: colors.transparent,
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surface,
    level4: colors.surface,
    level5: colors.surface,
  },
});

export const createTheme = ({ isDark, textScale, isMotionReduced }) => {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: { ...colors, ...getMaterialColors(colors) },
    fonts: PAPER_FONTS,
    textScale,
    isMotionReduced,
  };
};
