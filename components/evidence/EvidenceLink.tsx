import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import styled from 'styled-components/native';

import type { EvidencePackage } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Fill, Row, WrappingRow } from '@/components/ui/Layout';
import { lightColors } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useEvidenceSharing } from '@/hooks/evidence/useEvidenceSharing';
import { formatLinkEnd } from '@/utils/evidencePackage';

const QR_CODE_SIZE = 168;

interface EvidenceLinkProps {
  evidencePackage: EvidencePackage;
}

export function EvidenceLink({ evidencePackage }: EvidenceLinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column $gap={12}>
      <QrCodeFrame accessible role="img" aria-label={t('evidence.link.qrCode')}>
        <QRCode value={evidencePackage.url} size={QR_CODE_SIZE} />
      </QrCodeFrame>
      <Column $gap={2}>
        <AppText variant="subtitle" align="center">
          {evidencePackage.title}
        </AppText>
        <Caption align="center">
          {t('evidence.link.contents', { count: evidencePackage.clip_ids.length })} · {formatLinkEnd(evidencePackage)}
        </Caption>
      </Column>
      <UrlRow $gap={10}>
        <Icon name="link" size={16} />
        <Fill>
          <AppText selectable numberOfLines={1} ellipsizeMode="middle">
            {evidencePackage.url}
          </AppText>
        </Fill>
      </UrlRow>
      <Caption align="center">{t('evidence.link.warning')}</Caption>
    </Column>
  );
}

export function EvidenceLinkActions({ evidencePackage }: EvidenceLinkProps): ReactElement {
  const { t } = useTranslation();
  const { copyLink, shareLink } = useEvidenceSharing(evidencePackage);
  return (
    <WrappingRow $gap={8}>
      <Button grows variant="secondary" icon="copy" label={t('evidence.link.copy')} onPress={copyLink} />
      <Button grows icon="share" label={t('evidence.link.share')} onPress={shareLink} />
    </WrappingRow>
  );
}

// White in both themes, because scanners need a light quiet zone around the code.
const QrCodeFrame = styled(Card)`
  align-self: center;
  padding: 20px;
  background-color: ${lightColors.surface};
`;

const UrlRow = styled(Row)`
  padding: 12px 14px;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;
