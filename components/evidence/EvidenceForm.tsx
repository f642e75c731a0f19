import { useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Transaction } from '@/api/types';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { updateEvidenceDraft, useEvidenceDraft } from '@/store/evidenceDraftStore';
import {
  countCharacters,
  EXPIRY_DAY_OPTIONS,
  findDraftErrors,
  isClipIncluded,
  MAX_CLIP_COUNT,
  MAX_NOTE_LENGTH,
  TITLE_LENGTH,
  type EvidenceDraft,
} from '@/utils/evidenceDraft';

import { EvidenceClipOption } from './EvidenceClipOption';

interface EvidenceFormProps {
  transaction: Transaction;
  titleRef: Ref<TextInput>;
  /** True after an invalid submission. Until then, an incomplete title is not an error. */
  showsErrors: boolean;
  isEditable: boolean;
}

export function EvidenceForm({ transaction, titleRef, showsErrors, isEditable }: EvidenceFormProps): ReactElement {
  const { t } = useTranslation();
  const noteRef = useRef<TextInput>(null);
  const draft = useEvidenceDraft(transaction.id);
  const errors = findDraftErrors(draft, transaction);
  const titleLength = countCharacters(draft.title);
  const showsTitleError = errors.title && (showsErrors || titleLength > TITLE_LENGTH.max);
  const clipsError = transaction.clips.some((clip) => isClipIncluded(draft, clip))
    ? t('evidence.form.tooManyClipsError', { max: MAX_CLIP_COUNT })
    : t('evidence.form.noClipsError');

  function handleChange(changes: Partial<EvidenceDraft>): void {
    if (isEditable) updateEvidenceDraft(transaction.id, changes);
  }

  function handleClipChange(clipId: string, isIncluded: boolean): void {
    const otherClipIds = draft.excludedClipIds.filter((excludedId) => excludedId !== clipId);
    handleChange({ excludedClipIds: isIncluded ? otherClipIds : [...otherClipIds, clipId] });
  }

  return (
    <>
      <FormField
        label={t('evidence.form.title')}
        hint={t('evidence.form.characterCount', { length: titleLength, max: TITLE_LENGTH.max })}
        error={showsTitleError ? t('evidence.form.titleError', TITLE_LENGTH) : undefined}
      >
        <TextField
          ref={titleRef}
          aria-label={t('evidence.form.title')}
          placeholder={t('evidence.form.titlePlaceholder')}
          value={draft.title}
          onChangeText={(title) => handleChange({ title })}
          hasError={showsTitleError}
          readOnly={!isEditable}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => noteRef.current?.focus()}
        />
      </FormField>
      <FormField
        label={t('evidence.form.note')}
        hint={t('evidence.form.characterCount', { length: countCharacters(draft.note), max: MAX_NOTE_LENGTH })}
        error={errors.note ? t('evidence.form.noteError', { max: MAX_NOTE_LENGTH }) : undefined}
      >
        <TextField
          ref={noteRef}
          aria-label={t('evidence.form.note')}
          placeholder={t('evidence.form.notePlaceholder')}
          value={draft.note}
          onChangeText={(note) => handleChange({ note })}
          hasError={errors.note}
          readOnly={!isEditable}
          autoComplete="off"
          multiline
        />
      </FormField>
      <FormField label={t('evidence.form.clips')} error={errors.clips ? clipsError : undefined}>
        {transaction.clips.map((clip) => (
          <EvidenceClipOption
            key={clip.id}
            clip={clip}
            isIncluded={isClipIncluded(draft, clip)}
            onChange={(isIncluded) => handleClipChange(clip.id, isIncluded)}
          />
        ))}
      </FormField>
      <FormField label={t('evidence.form.expiry')}>
        <SegmentedControl
          label={t('evidence.form.expiry')}
          options={EXPIRY_DAY_OPTIONS.map((count) => ({
            value: count,
            label: t('evidence.form.expiryDays', { count }),
          }))}
          value={draft.expiresInDays}
          onChange={(expiresInDays) => handleChange({ expiresInDays })}
        />
      </FormField>
    </>
  );
}
