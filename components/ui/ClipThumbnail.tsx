import { Image } from 'expo-image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import styled from 'styled-components/native';

import type { ClipStatus } from '@/api/types';
import { CLIP_STATUS_ICONS } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';
import { useThumbnailUrl } from '@/hooks/useThumbnailUrl';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ClipThumbnailProps extends PropsWithChildren {
  clipId?: string;
  /** Undefined when the transaction has no clip. */
  status?: ClipStatus;
  thumbnailUrl?: string;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

/** A clip's preview image, or the reason that it has none. Children draw on top. */
export function ClipThumbnail({ clipId, status, thumbnailUrl, style, children }: ClipThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const displayedStatus = status ?? 'missing';
  return (
    <Frame style={style}>
      <Icon name={CLIP_STATUS_ICONS[displayedStatus]} color="textSecondary" />
      {displayedStatus !== 'ready' && (
        <AppText variant="footnote" color="textSecondary" align="center" allowFontScaling={false}>
          {t(`common.clip.${displayedStatus}`)}
        </AppText>
      )}
      {status === 'ready' && clipId !== undefined && thumbnailUrl !== undefined && (
        <ThumbnailImage clipId={clipId} signedUrl={thumbnailUrl} />
      )}
      {children}
    </Frame>
  );
}

function ThumbnailImage({ clipId, signedUrl }: { clipId: string; signedUrl: string }): ReactElement {
  const { url, renewUrl } = useThumbnailUrl(clipId, signedUrl);
  return (
    <Image
      testID="clip-thumbnail"
      // Every response signs the URL again, so the clip id is the stable cache key.
      source={{ uri: url, cacheKey: clipId }}
      recyclingKey={clipId}
      cachePolicy="memory-disk"
      onError={renewUrl}
      style={StyleSheet.absoluteFill}
    />
  );
}

const Frame = styled.View`
  align-items: center;
  justify-content: center;
  gap: 4px;
  overflow: hidden;
  border-radius: ${RADIUS.thumbnail}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;
