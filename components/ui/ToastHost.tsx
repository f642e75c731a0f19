import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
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

/** Shows the current toast over the header or, in landscape, over the player's side panel: never over the video. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Overlay $insets={insets} $isLandscape={width > height}>
      <Animated.View entering={FadeInUp} style={styles.animation}>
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

const styles = StyleSheet.create({ animation: { maxWidth: '100%' } });

const Overlay = styled.View<{ $insets: EdgeInsets; $isLandscape: boolean }>`
  position: absolute;
  top: ${({ $insets }) => $insets.top}px;
  right: ${({ $insets }) => $insets.right + SPACING.screen}px;
  left: ${SPACING.screen}px;
  align-items: ${({ $isLandscape }) => ($isLandscape ? 'flex-end' : 'center')};
  justify-content: center;
  min-height: ${SIZE.header}px;
  pointer-events: none;
`;

const Bubble = styled(Row)<{ $tone: Toast['tone'] }>`
  justify-content: center;
  min-width: 184px;
  min-height: 56px;
  padding: 6px 16px;
  border-width: ${StyleSheet.hairlineWidth}px;
  border-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].text]};
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].fill]};
`;
