import { weakMapMemoize } from '@reduxjs/toolkit';
import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILIES } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';

const VARIANTS = {
  caption: { size: 13, weight: 'regular', color: 'secondaryText' },
  label: { size: 13, weight: 'semiBold', color: 'secondaryText' },
  secondary: { size: 14, weight: 'regular', color: 'secondaryText' },
  control: { size: 14, weight: 'semiBold', color: 'text' },
  body: { size: 16, weight: 'regular', color: 'text' },
  title: { size: 16, weight: 'semiBold', color: 'text' },
  heading: { size: 20, weight: 'bold', color: 'text' },
  headline: { size: 24, weight: 'bold', color: 'text' },
  // Timers are already large, so the text size settings do not enlarge them.
  timer: {
    size: 32,
    weight: 'semiBold',
    color: 'text',
    lineRatio: 1.1,
    maxScale: 1,
  },
};

// The app has a few dozen combinations, so each becomes one shared style.
const getTextStyle = weakMapMemoize(
  (color, fontFamily, fontSize, lineHeight) =>
    StyleSheet.create({
      text: {
        color,
        fontFamily,
        fontSize,
        lineHeight,
        includeFontPadding: false,
        textAlign: 'left',
      },
    }).text,
);

/**
 * `size`, `weight` and `color` (a theme token) override the variant's. `maxScale`
 * further limits the text size, for text in a narrow column.
 */
const AppText = ({
  variant = 'body',
  size,
  weight,
  color,
  maxScale = Infinity,
  style,
  ...textProps
}) => {
  const { colors, textScale } = useTheme();
  const contextMaxScale = useContext(MaxTextScaleContext);
  const { lineRatio = 1.3, ...defaults } = VARIANTS[variant];
  const scale = Math.min(
    textScale,
    maxScale,
    defaults.maxScale ?? contextMaxScale,
  );
  const fontSize = (size ?? defaults.size) * scale;
  const textStyle = getTextStyle(
    colors[color ?? defaults.color],
    FONT_FAMILIES[weight ?? defaults.weight],
    fontSize,
    Math.round(fontSize * lineRatio),
  );

  return (
    <Text
      // textScale includes the system size. Android's own limit ignores lineHeight.
      allowFontScaling={false}
      style={[textStyle, style]}
      {...textProps}
    />
  );
};

export default AppText;
