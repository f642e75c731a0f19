import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_POINTS = 740;

/** True on a small phone, in landscape and at large text sizes, where decoration gives way to content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT_POINTS;
}
