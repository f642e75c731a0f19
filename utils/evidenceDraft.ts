import type { Clip, EvidencePackageInput, Transaction } from '@/api/types';

export const TITLE_LENGTH = { min: 3, max: 80 };
export const MAX_NOTE_LENGTH = 500;
export const MAX_CLIP_COUNT = 32;
export const EXPIRY_DAY_OPTIONS = [7, 30, 90] as const;

export interface EvidenceDraft {
  /** Assigned at the first submission and sent with every retry, so that the server creates one package. */
  packageId: string | null;
  title: string;
  note: string;
  /** Exclusions rather than inclusions, so that a clip is checked as soon as it finishes processing. */
  excludedClipIds: string[];
  expiresInDays: EvidencePackageInput['expires_in_days'];
}

type EvidenceDraftErrors = Record<'title' | 'note' | 'clips', boolean>;

export const DEFAULT_EVIDENCE_DRAFT: EvidenceDraft = {
  packageId: null,
  title: '',
  note: '',
  excludedClipIds: [],
  expiresInDays: 30,
};

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function isClipIncluded(draft: EvidenceDraft, clip: Clip): boolean {
  return clip.status === 'ready' && !draft.excludedClipIds.includes(clip.id);
}

export function buildEvidenceInput(draft: EvidenceDraft, transaction: Transaction): Omit<EvidencePackageInput, 'id'> {
  return {
    transaction_id: transaction.id,
    title: draft.title.trim().replace(/\s+/g, ' '),
    note: draft.note.trim() || null,
    clip_ids: transaction.clips.filter((clip) => isClipIncluded(draft, clip)).map((clip) => clip.id),
    expires_in_days: draft.expiresInDays,
  };
}

export function findDraftErrors(draft: EvidenceDraft, transaction: Transaction): EvidenceDraftErrors {
  const input = buildEvidenceInput(draft, transaction);
  const titleLength = countCharacters(input.title);
  return {
    title: titleLength < TITLE_LENGTH.min || titleLength > TITLE_LENGTH.max,
    note: countCharacters(draft.note) > MAX_NOTE_LENGTH,
    clips: input.clip_ids.length === 0 || input.clip_ids.length > MAX_CLIP_COUNT,
  };
}
