import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_POINTS = 360;
const MIN_LARGE_FONT_SCALE = 1.3;
const MAX_DECORATED_FONT_SCALE = 1.5;
const REGULAR_THUMBNAIL_SIZE = { width: 104, height: 76 };
const COMPACT_THUMBNAIL_SIZE = { width: 76, height: 76 };

interface RowLayout {
  thumbnailSize: { width: number; height: number };
  /** True when a row's texts must wrap instead of sharing a line. */
  isLargeText: boolean;
  /** True on a narrow phone, and at large text sizes. */
  isCompact: boolean;
  /** False when the text needs the width of a row's avatar or icon to keep its words whole. */
  showsDecoration: boolean;
}

export function useRowLayout(): RowLayout {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= MIN_LARGE_FONT_SCALE;
  const isCompact = isLargeText || width < MIN_REGULAR_WIDTH_POINTS;
  return {
    thumbnailSize: isCompact ? COMPACT_THUMBNAIL_SIZE : REGULAR_THUMBNAIL_SIZE,
    isLargeText,
    isCompact,
    showsDecoration: fontScale <= MAX_DECORATED_FONT_SCALE,
  };
}
