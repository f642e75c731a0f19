import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

/** Pulses its children, which are `SkeletonBlock`s in the shape of the loading content. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export const SkeletonBlock = styled.View<{ $width: number | `${number}%`; $height: number; $radius?: number }>`
  width: ${({ $width }) => (typeof $width === 'number' ? `${$width}px` : $width)};
  height: ${({ $height }) => $height}px;
  border-radius: ${({ $radius = 8 }) => $radius}px;
  background-color: ${({ theme }) => theme.colors.border};
`;
