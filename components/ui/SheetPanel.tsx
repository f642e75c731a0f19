import { useEffect, useEffectEvent, useId, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';

import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { registerSheet, useSheetStore } from '@/store/sheetStore';

import { AppText, ChromeTextScale } from './AppText';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';

const CLOSE_DISTANCE_POINTS = 100;
const CLOSE_VELOCITY_POINTS_PER_SECOND = 900;
const TOP_MARGIN = 16;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen and doesn't scroll, for children that bring their own list. */
  isFullHeight?: boolean;
}

export function SheetPanel({ title, onClose, footer, isFullHeight = false, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isTopSheet = useSheetStore((state) => state.sheetIds.at(-1) === sheetId);
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet(sheetId, () => closeSheet());
  }, [sheetId]);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE_POINTS || event.velocityY > CLOSE_VELOCITY_POINTS_PER_SECOND) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isTopSheet}
      style={[styles.container, { paddingTop: insets.top + TOP_MARGIN }]}
    >
      <Animated.View style={[isFullHeight ? styles.fullHeight : styles.contentHeight, dragStyle]}>
        <Surface role="dialog" aria-label={title} onAccessibilityEscape={onClose} $insets={insets}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <Handle />
              <Header>
                <Fill>
                  <AppText role="heading" variant="header" maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
                    {title}
                  </AppText>
                </Fill>
                <IconButton isPlain icon="x" label={t('common.close')} onPress={onClose} />
              </Header>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <FullHeightContent>{children}</FullHeightContent>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <Content>{children}</Content>
            </ScrollView>
          )}
          {footer && (
            <Footer>
              <ChromeTextScale>{footer}</ChromeTextScale>
            </Footer>
          )}
        </Surface>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
});

const Surface = styled.View<{ $insets: EdgeInsets }>`
  flex-grow: 1;
  flex-shrink: 1;
  padding: ${({ $insets }) => `0px ${$insets.right}px ${Math.max($insets.bottom, 16)}px ${$insets.left}px`};
  border-top-left-radius: ${RADIUS.sheet}px;
  border-top-right-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Handle = styled.View`
  align-self: center;
  width: 40px;
  height: 5px;
  margin-top: 10px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Header = styled(Row)`
  padding: 2px 8px 2px ${SPACING.screen}px;
`;

const Content = styled.View`
  gap: 16px;
  padding: 4px ${SPACING.screen}px 16px;
`;

const FullHeightContent = styled(Content)`
  flex: 1;
  padding-bottom: 0px;
`;

const Footer = styled.View`
  gap: 8px;
  padding: 12px ${SPACING.screen}px 0px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
`;
