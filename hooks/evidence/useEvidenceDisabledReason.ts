import { useTranslation } from 'react-i18next';

import type { Clip } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Returns the text that explains why evidence can't be created from `clips`, or null when it can. */
export function useEvidenceDisabledReason(clips: Clip[]): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (clips.some((clip) => clip.status === 'ready')) return isOnline ? null : t('evidence.disabled.offline');
  const isProcessing = clips.some((clip) => clip.status === 'processing');
  return isProcessing ? t('evidence.disabled.processing') : t('evidence.disabled.noClip');
}
