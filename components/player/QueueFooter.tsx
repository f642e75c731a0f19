import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import type { Alert } from '@/api/types';
import { ChromeTextScale } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Fill, Row } from '@/components/ui/Layout';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { usePlayerLayout } from '@/hooks/player/usePlayerLayout';
import type { PlayerQueue } from '@/hooks/player/usePlayerQueue';
import { useReturnToFeed } from '@/hooks/useReturnToFeed';
import { formatCount } from '@/utils/formatCount';

import { ReviewStatus } from './ReviewStatus';

interface QueueFooterProps {
  alerts: Alert[];
  queue: PlayerQueue;
}

export function QueueFooter({ alerts, queue }: QueueFooterProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isLandscape } = usePlayerLayout();
  const returnToFeed = useReturnToFeed();
  const Footer = isLandscape ? SidePanelFooter : ScreenFooter;
  const { nextAlert, isLoading, remainingCount, isCountCapped, noVideoCount } = queue;
  const isAtEnd = !nextAlert && !isLoading;
  const hasRoomForCount = useWindowDimensions().fontScale <= MAX_FONT_SCALE.chrome && !isLandscape;
  const nextLabel =
    remainingCount > 0 && hasRoomForCount
      ? t('player.nextAlertWithCount', { remaining: formatCount(remainingCount, isCountCapped) })
      : t('player.nextAlert');

  return (
    <ChromeTextScale>
      <Footer>
        {isAtEnd && (
          <Caption align="center">
            {t('player.endOfQueue')}
            {noVideoCount > 0 && ` · ${t('player.noVideoCount', { count: noVideoCount })}`}
          </Caption>
        )}
        <Row $gap={8}>
          {alerts.length > 0 && <ReviewStatus alerts={alerts} />}
          <ButtonSlot>
            {isAtEnd ? (
              <Button isCompact={isCompact} label={t('transaction.backToFeed')} onPress={returnToFeed} />
            ) : (
              <Button
                isCompact={isCompact}
                label={nextLabel}
                trailingIcon={isCompact ? undefined : 'arrow-right'}
                isBusy={!nextAlert}
                onPress={queue.openNextAlert}
              />
            )}
          </ButtonSlot>
        </Row>
      </Footer>
    </ChromeTextScale>
  );
}

const SidePanelFooter = styled.View`
  gap: 4px;
  padding: 8px ${SPACING.screen}px 0px;
`;

const ButtonSlot = styled(Fill)`
  max-width: 236px;
  margin-left: auto;
`;
