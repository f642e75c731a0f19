import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { EvidencePackage } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { PaddedCard } from '@/components/ui/Card';
import { ClipThumbnail } from '@/components/ui/ClipThumbnail';
import { Divider, Fill, ShrinkingText, WrappingRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { NO_BREAK_SPACE } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { useEvidenceSharing } from '@/hooks/evidence/useEvidenceSharing';
import { useRowLayout } from '@/hooks/useRowLayout';
import { formatLinkEnd, formatLinkUsage, getPackageStatus } from '@/utils/evidencePackage';
import { formatStoreDate } from '@/utils/storeTime';

export const THUMBNAIL_SIZE = { width: 66, height: 66 };

interface EvidenceCardProps {
  evidencePackage: EvidencePackage;
  onOpen: (evidencePackage: EvidencePackage) => void;
  onRevoke: (evidencePackage: EvidencePackage) => void;
}

export function EvidenceCard({ evidencePackage, onOpen, onRevoke }: EvidenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { showsDecoration } = useRowLayout();
  const { shareLink, shareZip, isPreparingZip } = useEvidenceSharing(evidencePackage);
  const { title, store_name: storeName, transaction_deleted: isTransactionDeleted } = evidencePackage;
  const status = getPackageStatus(evidencePackage);
  const statusLabel = t(`evidence.status.${status}`);
  const isActive = status === 'active';
  const createdDate = formatStoreDate(evidencePackage.created_at, evidencePackage.created_at_zone);
  const dates = [t('evidence.dates.created', { date: createdDate }), formatLinkEnd(evidencePackage)];

  return (
    <EvidenceCardFrame testID="evidence-card">
      <Summary
        aria-label={[title, statusLabel, storeName, ...dates].join(', ')}
        accessibilityHint={t('evidence.list.openTransactionHint')}
        disabled={isTransactionDeleted}
        onPress={() => onOpen(evidencePackage)}
      >
        {showsDecoration && (
          <Thumbnail
            status="ready"
            clipId={evidencePackage.clip_ids[0]}
            thumbnailUrl={evidencePackage.thumbnail_url}
            $isActive={isActive}
          />
        )}
        <Fill $gap={4}>
          <AppText variant="label">{title}</AppText>
          <WrappingRow $gap={6}>
            <Badge label={statusLabel} tone={isActive ? 'success' : 'neutral'} />
            <ShrinkingText variant="caption" color="textSecondary">
              {storeName}
            </ShrinkingText>
          </WrappingRow>
          <Caption>{dates.map((date) => date.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}</Caption>
        </Fill>
      </Summary>
      <Divider />
      <WrappingRow $gap={8}>
        <Usage $minWidth={showsDecoration ? 120 : 220}>{formatLinkUsage(evidencePackage)}</Usage>
        <ZipAction>
          <Button
            isCompact
            variant="link"
            icon="download"
            label={t('evidence.list.saveZip')}
            isBusy={isPreparingZip}
            onPress={shareZip}
          />
        </ZipAction>
      </WrappingRow>
      {isTransactionDeleted && <Notice tone="neutral" icon="archive" message={t('evidence.list.transactionDeleted')} />}
      {isActive && (
        <WrappingRow $gap={8}>
          <Button
            grows
            isCompact
            variant="secondary"
            icon="share"
            label={t('evidence.list.shareAgain')}
            onPress={shareLink}
          />
          <Button
            grows
            isCompact
            variant="destructive"
            icon="slash"
            label={t('evidence.list.revoke')}
            onPress={() => onRevoke(evidencePackage)}
          />
        </WrappingRow>
      )}
    </EvidenceCardFrame>
  );
}

export const EvidenceCardFrame = styled(PaddedCard)`
  gap: 12px;
  margin-bottom: ${SPACING.list}px;
`;

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: flex-start;
  gap: 12px;
`;

const Thumbnail = styled(ClipThumbnail)<{ $isActive: boolean }>`
  width: ${THUMBNAIL_SIZE.width}px;
  height: ${THUMBNAIL_SIZE.height}px;
  opacity: ${({ $isActive }) => ($isActive ? 1 : 0.45)};
`;

const Usage = styled(Caption)<{ $minWidth: number }>`
  flex: 1;
  min-width: ${({ $minWidth }) => $minWidth}px;
`;

// The negative margins let the touch target extend into the card's spacing.
const ZipAction = styled.View`
  margin: -10px -12px;
`;
