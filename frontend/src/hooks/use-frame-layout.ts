import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 600;
const LARGE_FONT_SCALE = 1.2;

interface FrameLayout {
  isLandscape: boolean;
  isNarrow: boolean;
  isShort: boolean;
  /** True when rows must turn into columns. */
  hasLargeText: boolean;
}

export function useFrameLayout(): FrameLayout {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return {
    isLandscape: width > height,
    isNarrow: width < NARROW_WIDTH,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
