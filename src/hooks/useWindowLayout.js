import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIVE_SIZES } from '../config/liveSizes';
import { WindowSizeContext } from '../context/WindowSizeContext';

const MIN_WIDE_WIDTH = 700;
const MIN_REGULAR_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;
const MIN_TALL_HEIGHT = 1080;

const getWindowClass = (width, safeHeight) => {
  if (width < MIN_REGULAR_WIDTH || safeHeight < MIN_REGULAR_HEIGHT) {
    return 'compact';
  }
  if (width < MIN_WIDE_WIDTH) {
    return 'regular';
  }
  return safeHeight < MIN_TALL_HEIGHT ? 'wide' : 'tall';
};

export const useWindowLayout = () => {
  const { width, height } = useContext(WindowSizeContext);
  const insets = useSafeAreaInsets();
  const windowClass = getWindowClass(
    width,
    height - insets.top - insets.bottom,
  );
  return {
    isWide: width >= MIN_WIDE_WIDTH,
    isCompact: windowClass === 'compact',
    sizes: LIVE_SIZES[windowClass],
  };
};
