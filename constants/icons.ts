import type Feather from '@expo/vector-icons/Feather';

import type { ClipStatus } from '@/api/types';

export type IconName = keyof typeof Feather.glyphMap;

export const CLIP_STATUS_ICONS: Record<ClipStatus | 'missing', IconName> = {
  ready: 'video',
  processing: 'loader',
  failed: 'video-off',
  missing: 'video-off',
};
