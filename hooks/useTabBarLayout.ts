import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/constants/theme';

interface TabBarLayout {
  /** Distance from the bottom of the screen to the floating tab bar. */
  bottomOffset: number;
  /** Bottom padding that lets scrolling content clear the tab bar. */
  contentPadding: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, SIZE.tabBarInset);
  return { bottomOffset, contentPadding: bottomOffset + SIZE.tabBar + SPACING.screen };
}
