import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isConnectionError } from '@/api/errors';
import type { EvidencePackage } from '@/api/types';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRevokeEvidence } from '@/hooks/evidence/useRevokeEvidence';
import { showToast } from '@/store/toastStore';

interface RevokeEvidenceSheetProps {
  evidencePackage: EvidencePackage;
  isVisible: boolean;
  onClose: () => void;
}

function classifyError(error: Error): 'connection' | 'noAccess' | 'server' {
  if (isConnectionError(error)) return 'connection';
  return getErrorCode(error) === 'not_found' ? 'noAccess' : 'server';
}

export function RevokeEvidenceSheet({ evidencePackage, isVisible, onClose }: RevokeEvidenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const revocation = useRevokeEvidence();

  function handleSuccess(): void {
    onClose();
    showToast(t('evidence.revocation.done'));
  }

  // The sheet stays open until the server answers, so that a failure can't go unnoticed.
  function handleClose(): void {
    if (revocation.isPending) return;
    revocation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('evidence.revocation.title')}
      message={t('evidence.revocation.message', { title: evidencePackage.title })}
      confirmLabel={t('evidence.revocation.confirm')}
      confirmIcon="slash"
      isBusy={revocation.isPending}
      error={revocation.isError ? t(`evidence.revocation.${classifyError(revocation.error)}Error`) : undefined}
      onConfirm={() => revocation.mutate(evidencePackage.id, { onSuccess: handleSuccess })}
      onClose={handleClose}
    />
  );
}
