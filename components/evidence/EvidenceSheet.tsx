import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import type { Transaction } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useCreateEvidence } from '@/hooks/evidence/useCreateEvidence';
import { useEvidenceDisabledReason } from '@/hooks/evidence/useEvidenceDisabledReason';
import { getEvidenceDraft } from '@/store/evidenceDraftStore';
import { findDraftErrors } from '@/utils/evidenceDraft';

import { EvidenceForm } from './EvidenceForm';
import { EvidenceLink, EvidenceLinkActions } from './EvidenceLink';

interface EvidenceSheetProps {
  transaction: Transaction;
  isVisible: boolean;
  onClose: () => void;
}

/** Shows the form and then, until it is dismissed, the link that the form created. */
export function EvidenceSheet({ transaction, isVisible, onClose }: EvidenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { submitDraft, reset, isPending, createdPackage, errorMessage } = useCreateEvidence(transaction, isVisible);
  const disabledReason = useEvidenceDisabledReason(transaction.clips);
  const [showsErrors, setShowsErrors] = useState(false);
  const titleRef = useRef<TextInput>(null);
  const isLinkDismissed = useRef(false);

  // Resetting at the next opening keeps the link on screen during the closing animation.
  useLayoutEffect(() => {
    if (isVisible && isLinkDismissed.current) {
      isLinkDismissed.current = false;
      reset();
    }
  }, [isVisible, reset]);

  function handleLinkClose(): void {
    isLinkDismissed.current = true;
    onClose();
  }

  function handleCreate(): void {
    const errors = findDraftErrors(getEvidenceDraft(transaction.id), transaction);
    const hasErrors = Object.values(errors).includes(true);
    setShowsErrors(hasErrors);
    if (errors.title) titleRef.current?.focus();
    else Keyboard.dismiss();
    if (!hasErrors) submitDraft();
  }

  if (createdPackage) {
    return (
      <Sheet
        isVisible={isVisible}
        title={t('evidence.link.title')}
        onClose={handleLinkClose}
        footer={<EvidenceLinkActions evidencePackage={createdPackage} />}
      >
        <EvidenceLink evidencePackage={createdPackage} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {disabledReason !== null && <Notice tone="primary" icon="info" message={disabledReason} />}
      {disabledReason === null && errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <Button
        icon="link"
        label={isPending ? t('evidence.form.creating') : t('evidence.form.create')}
        isDisabled={disabledReason !== null}
        isBusy={isPending}
        onPress={handleCreate}
      />
    </>
  );
  return (
    <Sheet isVisible={isVisible} title={t('evidence.form.sheetTitle')} onClose={onClose} footer={footer}>
      <EvidenceForm transaction={transaction} titleRef={titleRef} showsErrors={showsErrors} isEditable={!isPending} />
    </Sheet>
  );
}
