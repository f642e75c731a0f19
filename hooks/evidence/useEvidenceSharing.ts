import { useIsMutating, useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { getEvidenceZipUrl } from '@/api/evidence';
import type { EvidencePackage } from '@/api/types';
import { useServices } from '@/hooks/useServices';
import { waitUntilContentVisible } from '@/store/lockStore';
import { useSessionStore } from '@/store/sessionStore';
import { showToast } from '@/store/toastStore';
import { buildZipFileName } from '@/utils/evidencePackage';

interface EvidenceSharing {
  copyLink: () => Promise<void>;
  shareLink: () => Promise<void>;
  shareZip: () => void;
  isPreparingZip: boolean;
}

export function useEvidenceSharing(evidencePackage: EvidencePackage): EvidenceSharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  // List rows are recycled, so the progress of a download is looked up by package instead of held by the row.
  const mutationKey = ['evidenceZip', evidencePackage.id];
  const isPreparingZip = useIsMutating({ mutationKey }) > 0;

  async function downloadAndShareZip(): Promise<void> {
    const { session } = useSessionStore.getState();
    const fileUri = await sharing.downloadFile({
      url: getEvidenceZipUrl(evidencePackage.id),
      headers: { Authorization: `Bearer ${session?.token}` },
      fileName: buildZipFileName(evidencePackage),
    });
    // The app may have locked, or the user signed out, during a long download.
    await waitUntilContentVisible();
    if (useSessionStore.getState().session === session) await sharing.shareZip(fileUri);
    else sharing.deleteDownloads();
  }

  const zipMutation = useMutation({
    mutationKey,
    mutationFn: downloadAndShareZip,
    onError: () => showToast(t('evidence.errors.zip'), 'error'),
  });

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(evidencePackage.url).catch(() => false);
    if (isCopied) showToast(t('evidence.link.copied'));
    else showToast(t('evidence.errors.copy'), 'error');
  }

  return {
    copyLink,
    shareLink: () => sharing.shareLink(evidencePackage.url).catch(() => showToast(t('evidence.errors.share'), 'error')),
    shareZip: zipMutation.mutate,
    isPreparingZip,
  };
}
