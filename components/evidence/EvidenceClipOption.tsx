import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Clip } from '@/api/types';
import { ClipThumbnail } from '@/components/ui/ClipThumbnail';
import { SelectionMark } from '@/components/ui/OptionRow';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';
import { formatOffset } from '@/utils/formatOffset';
import { formatStoreTime } from '@/utils/storeTime';

interface EvidenceClipOptionProps {
  clip: Clip;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

export function EvidenceClipOption({ clip, isIncluded, onChange }: EvidenceClipOptionProps): ReactElement {
  const { t } = useTranslation();
  const isReady = clip.status === 'ready';
  const caption = {
    ready: `${formatOffset(clip.duration_s)} · ${formatStoreTime(clip.starts_at, clip.starts_at_zone)}`,
    processing: t('evidence.form.stillProcessing'),
    failed: t('common.clip.failed'),
  }[clip.status];

  return (
    <Container
      accessibilityRole="checkbox"
      aria-label={`${clip.camera_label}, ${caption}`}
      aria-checked={isIncluded}
      disabled={!isReady}
      onPress={() => onChange(!isIncluded)}
    >
      {/* The caption gives the status, whose label would not fit in a thumbnail of this size. */}
      <Thumbnail status="ready" clipId={clip.id} thumbnailUrl={isReady ? clip.thumbnail_url : undefined} />
      <RowText title={clip.camera_label} caption={caption} color={isReady ? 'textPrimary' : 'textSecondary'} />
      <MarkFrame $isEnabled={isReady}>
        <SelectionMark role="checkbox" isSelected={isIncluded} />
      </MarkFrame>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Thumbnail = styled(ClipThumbnail)`
  width: 60px;
  height: ${SIZE.touchTarget}px;
`;

const MarkFrame = styled.View<{ $isEnabled: boolean }>`
  opacity: ${({ $isEnabled }) => ($isEnabled ? 1 : 0.35)};
`;
