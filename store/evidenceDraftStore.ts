import { create } from 'zustand';

import { DEFAULT_EVIDENCE_DRAFT, type EvidenceDraft } from '@/utils/evidenceDraft';

// Keyed by transaction id, so that the detail and the player share a draft and leaving either keeps it.
const useEvidenceDraftStore = create<Partial<Record<string, EvidenceDraft>>>(() => ({}));

export function useEvidenceDraft(transactionId: string): EvidenceDraft {
  return useEvidenceDraftStore((drafts) => drafts[transactionId]) ?? DEFAULT_EVIDENCE_DRAFT;
}

export function getEvidenceDraft(transactionId: string): EvidenceDraft {
  return useEvidenceDraftStore.getState()[transactionId] ?? DEFAULT_EVIDENCE_DRAFT;
}

export function updateEvidenceDraft(transactionId: string, changes: Partial<EvidenceDraft>): void {
  useEvidenceDraftStore.setState({ [transactionId]: { ...getEvidenceDraft(transactionId), ...changes } });
}

export function clearEvidenceDrafts(): void {
  useEvidenceDraftStore.setState({}, true);
}
