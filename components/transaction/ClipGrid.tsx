import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Clip } from '@/api/types';
import { ClipThumbnail } from '@/components/ui/ClipThumbnail';
import { Column, Row, WrappingRow } from '@/components/ui/Layout';
import { MediaLabel } from '@/components/ui/MediaLabel';
import { Notice } from '@/components/ui/Notice';
import { PlayGlyph } from '@/components/ui/PlayGlyph';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatOffset } from '@/utils/formatOffset';

const PLAY_BADGE_SIZE = 40;

interface ClipGridProps {
  clips: Clip[];
  onOpenClip: (clipId: string) => void;
}

export function ClipGrid({ clips, onOpenClip }: ClipGridProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (clips.length === 0) return <Notice tone="neutral" icon="video-off" message={t('transaction.noClips')} />;

  return (
    <Column $gap={SPACING.list}>
      {!isOnline && <Notice tone="neutral" icon="wifi-off" message={t('transaction.connectToWatch')} />}
      <WrappingRow $gap={SPACING.list}>
        {clips.map(({ id, status, camera_label, duration_s, thumbnail_url }) => {
          const summary = status === 'ready' ? formatOffset(duration_s) : t(`common.clip.${status}`);
          return (
            <Cell
              key={id}
              aria-label={t('transaction.openCamera', { camera: camera_label, summary })}
              onPress={() => onOpenClip(id)}
            >
              <Thumbnail clipId={id} status={status} thumbnailUrl={thumbnail_url} $isOnlyClip={clips.length === 1}>
                {status === 'ready' && isOnline && (
                  <PlayBadge>
                    <PlayGlyph name="play" size={18} color="onMedia" />
                  </PlayBadge>
                )}
                <Labels $gap={4}>
                  <MediaLabel text={camera_label} />
                  <Column>{status === 'ready' && <MediaLabel text={summary} />}</Column>
                </Labels>
              </Thumbnail>
            </Cell>
          );
        })}
      </WrappingRow>
    </Column>
  );
}

const Cell = styled(Touchable)`
  flex-grow: 1;
  width: 40%;
`;

const Thumbnail = styled(ClipThumbnail)<{ $isOnlyClip: boolean }>`
  height: ${({ $isOnlyClip }) => ($isOnlyClip ? 150 : 108)}px;
  border-radius: ${RADIUS.input}px;
`;

const PlayBadge = styled.View`
  position: absolute;
  align-items: center;
  justify-content: center;
  width: ${PLAY_BADGE_SIZE}px;
  height: ${PLAY_BADGE_SIZE}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.mediaScrim};
`;

const Labels = styled(Row)`
  position: absolute;
  right: 6px;
  bottom: 6px;
  left: 6px;
  justify-content: space-between;
`;
