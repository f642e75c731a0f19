import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { TONES } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { usePlayback } from '@/hooks/player/usePlayback';
import { selectActiveMarker } from '@/store/playbackStore';
import { getAlertType } from '@/utils/journal';
import { formatOffset } from '@/utils/player/formatOffset';

const ACCESSIBILITY_STEP_SECONDS = 3;

/** The position, the active event and the duration. Screen readers adjust the position through it. */
export function TimelineCaption({ durationSeconds }: { durationSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const offsetSeconds = usePlayback((playback) => Math.floor(playback.playhead.offsetSeconds));
  const eventKind = usePlayback((playback) => selectActiveMarker(playback)?.event.kind);
  const seekToOffset = usePlayback((playback) => playback.seekToOffset);
  const alertType = eventKind && getAlertType(eventKind);
  const offset = formatOffset(Math.min(offsetSeconds, durationSeconds));
  const duration = formatOffset(durationSeconds);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekToOffset(offsetSeconds + direction * ACCESSIBILITY_STEP_SECONDS);
  }

  return (
    <Container
      accessible
      role="slider"
      aria-label={t('player.timeline')}
      aria-valuetext={t('player.position', { offset, duration })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Caption color="textSecondary">{offset}</Caption>
      {eventKind && (
        <Caption color={alertType ? TONES[alertType].text : 'textSecondary'}>{t(`player.events.${eventKind}`)}</Caption>
      )}
      <Caption color="textSecondary">{duration}</Caption>
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
`;

const Caption = styled(AppText).attrs({ variant: 'caption', maxFontSizeMultiplier: MAX_FONT_SCALE.chrome })`
  font-variant: tabular-nums;
`;
