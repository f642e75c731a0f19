import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText, ChromeTextScale } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { Fill } from '@/components/ui/Layout';
import { Spinner } from '@/components/ui/Spinner';
import { SPACING } from '@/constants/theme';
import type { ClipFailure } from '@/hooks/player/useClipSource';

interface VideoStatusProps {
  status: ClipFailure | 'processing' | 'failed' | 'missing';
  onRetry?: () => void;
}

/** Fills the video's area with the reason that nothing is playing. */
export function VideoStatus({ status, onRetry }: VideoStatusProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChromeTextScale>
      <Container aria-live="polite" $gap={6}>
        {status === 'processing' ? (
          <Spinner size="large" />
        ) : (
          <Icon name={status === 'unreachable' ? 'wifi-off' : 'video-off'} size={28} color="textSecondary" />
        )}
        <AppText variant="subtitle" align="center">
          {t(`player.status.${status}.title`)}
        </AppText>
        <Caption align="center">{t(`player.status.${status}.help`)}</Caption>
        {onRetry && <Button isCompact variant="link" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />}
      </Container>
    </ChromeTextScale>
  );
}

const Container = styled(Fill)`
  align-items: center;
  justify-content: center;
  padding: 0px ${SPACING.screen}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
