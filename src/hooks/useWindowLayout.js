import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COMPACT_SIZES,
  getLiveSizes,
  MIN_WIDE_WIDTH,
} from '../config/liveSizes';
import { WindowSizeContext } from '../context/WindowSizeContext';

export const useWindowLayout = () => {
  const { width, height } = useContext(WindowSizeContext);
  const insets = useSafeAreaInsets();
  const sizes = getLiveSizes(width, height - insets.top - insets.bottom);
  return {
    isWide: width >= MIN_WIDE_WIDTH,
    isCompact: sizes === COMPACT_SIZES,
    sizes,
  };
};
