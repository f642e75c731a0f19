import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import styled from 'styled-components/native';

import { Caption } from '@/components/ui/Caption';
import { Row } from '@/components/ui/Layout';
import { TONES } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { usePlayback } from '@/hooks/player/usePlayback';
import { selectActiveMarker } from '@/store/playbackStore';
import { formatOffset } from '@/utils/formatOffset';
import { getAlertType } from '@/utils/journal';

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
      <Label>{offset}</Label>
      {eventKind && (
        <Label color={alertType ? TONES[alertType].text : 'textSecondary'}>{t(`player.events.${eventKind}`)}</Label>
      )}
      <Label>{duration}</Label>
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
`;

const Label = styled(Caption).attrs({ maxFontSizeMultiplier: MAX_FONT_SCALE.chrome })`
  font-variant: tabular-nums;
`;
