import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const getFillStyle = weakMapMemoize(
  (backgroundColor, borderColor) =>
    StyleSheet.create({ fill: { backgroundColor, borderColor } }).fill,
);

/** Returns the shared style for a `background` and an optional `border` theme token. */
export const useFillStyle = (background, border) => {
  const { colors } = useTheme();
  return getFillStyle(colors[background], colors[border]);
};
