import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

interface PlayerLayout {
  isLandscape: boolean;
  /** True when optional rows would leave no room for the receipt. */
  isCompact: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: height / fontScale < MIN_REGULAR_HEIGHT };
}
