import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { TONES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE, RADIUS, SHADOW, SIZE, SPACING } from '@/constants/theme';
import { hideToast, useToastStore, type Toast } from '@/store/toastStore';

import { Icon } from './Icon';
import { Row, ShrinkingText } from './Layout';

const TOAST_DURATION_MS = 3000;
const TOAST_ICONS: Record<Toast['tone'], IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  primary: 'info',
};

/** Shows the current toast within the header's height, so that it never covers the video. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Overlay $top={insets.top}>
      <Animated.View entering={FadeInUp}>
        <Bubble role="alert" style={SHADOW.floating} $gap={8} $tone={toast.tone}>
          <Icon name={TOAST_ICONS[toast.tone]} color={TONES[toast.tone].text} />
          <ShrinkingText variant="label" color={TONES[toast.tone].text} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
            {toast.message}
          </ShrinkingText>
        </Bubble>
      </Animated.View>
    </Overlay>
  );
}

const Overlay = styled.View<{ $top: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  right: ${SPACING.screen}px;
  left: ${SPACING.screen}px;
  align-items: center;
  justify-content: center;
  min-height: ${SIZE.header}px;
  pointer-events: none;
`;

const Bubble = styled(Row)<{ $tone: Toast['tone'] }>`
  justify-content: center;
  min-width: 184px;
  min-height: 48px;
  padding: 6px 16px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;
