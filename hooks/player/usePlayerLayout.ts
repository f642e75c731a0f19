import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

interface PlayerLayout {
  isLandscape: boolean;
  /** True when optional rows would leave no room for the receipt. */
  isCompact: boolean;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  return { isLandscape: width > height, isCompact: useIsShortWindow() };
}
