import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getErrorBody, getErrorCode, isConnectionError } from '@/api/errors';
import { createEvidencePackage, evidenceKey } from '@/api/evidence';
import { queryClient } from '@/api/queryClient';
import { transactionKeys } from '@/api/transactions';
import type { EvidencePackage, Transaction } from '@/api/types';
import { i18n } from '@/locales/i18n';
import { getEvidenceDraft, updateEvidenceDraft } from '@/store/evidenceDraftStore';
import { showToast } from '@/store/toastStore';
import { buildEvidenceInput, DEFAULT_EVIDENCE_DRAFT } from '@/utils/evidenceDraft';

interface EvidenceCreation {
  submitDraft: () => void;
  reset: () => void;
  isPending: boolean;
  createdPackage: EvidencePackage | undefined;
  errorMessage: string | null;
}

function describeError(error: unknown, transaction: Transaction): string {
  if (isConnectionError(error)) return i18n.t('evidence.errors.connection');
  const camera = transaction.clips.find((clip) => clip.id === getErrorBody(error)?.clip_id)?.camera_label ?? '';
  switch (getErrorCode(error)) {
    case 'clip_not_ready':
      return i18n.t('evidence.errors.clipNotReady', { camera });
    case 'archive_failed':
      return i18n.t('evidence.errors.archiveFailed', { camera });
    case 'id_conflict':
      return i18n.t('evidence.errors.alreadyCreated');
    case 'not_found':
      return i18n.t('common.noAccess');
    default:
      return i18n.t('evidence.errors.server');
  }
}

/** Submits the draft of `transaction`. An outcome that arrives after the sheet was closed is shown as a toast. */
export function useCreateEvidence(transaction: Transaction, isSheetVisible: boolean): EvidenceCreation {
  const mutation = useMutation({
    mutationFn: createEvidencePackage,
    onSuccess: () => {
      updateEvidenceDraft(transaction.id, DEFAULT_EVIDENCE_DRAFT);
      void queryClient.invalidateQueries({ queryKey: evidenceKey });
      if (!isSheetVisible) showToast(i18n.t('evidence.link.title'));
    },
    onError: (error) => {
      // An earlier attempt succeeded unseen and the draft has changed since, so it needs an id of its own.
      if (getErrorCode(error) === 'id_conflict') updateEvidenceDraft(transaction.id, { packageId: null });
      if (getErrorBody(error)?.clip_id)
        void queryClient.invalidateQueries({ queryKey: transactionKeys.byId(transaction.id) });
      if (!isSheetVisible) showToast(describeError(error, transaction), 'error');
    },
  });

  function submitDraft(): void {
    // Read from the store, not from the last render, so that both taps of a double tap send the same id.
    const draft = getEvidenceDraft(transaction.id);
    const packageId = draft.packageId ?? randomUUID();
    updateEvidenceDraft(transaction.id, { packageId });
    mutation.mutate({ id: packageId, ...buildEvidenceInput(draft, transaction) });
  }

  return {
    submitDraft,
    reset: mutation.reset,
    isPending: mutation.isPending,
    createdPackage: mutation.data,
    errorMessage: mutation.isError ? describeError(mutation.error, transaction) : null,
  };
}
