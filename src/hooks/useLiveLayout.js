import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIVE_SIZES } from '../config/liveSizes';
import { WindowSizeContext } from '../context/WindowSizeContext';

const MIN_WIDE_WIDTH = 700;
const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;

export const useLiveLayout = () => {
  const { width, height } = useContext(WindowSizeContext);
  const insets = useSafeAreaInsets();
  const isWide = width >= MIN_WIDE_WIDTH;
  const safeHeight = height - insets.top - insets.bottom;
  const isCompact =
    width < MIN_REGULAR_WIDTH || safeHeight < MIN_REGULAR_HEIGHT;
  const fullSizes = isWide ? LIVE_SIZES.wide : LIVE_SIZES.regular;
  return {
    isWide,
    isCompact,
    sizes: isCompact ? LIVE_SIZES.compact : fullSizes,
  };
};
