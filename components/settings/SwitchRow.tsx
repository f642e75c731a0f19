import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';

import { IconRow, type IconRowProps } from '@/components/ui/IconRow';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SHADOW } from '@/constants/theme';

const THUMB_SIZE = 25;
const THUMB_TRAVEL = 19;
const TRACK_PADDING = 2;
const TRANSITION_DURATION_MS = 160;

interface SwitchRowProps extends IconRowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, for touch and for screen readers. The thumb moves only when `isOn` changes. */
export function SwitchRow({ isOn, isDisabled = false, onChange, tone, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) }],
  }));

  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityHint={rowProps.caption}
      aria-label={rowProps.title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <IconRow tone={isDisabled ? 'neutral' : tone} {...rowProps}>
        <Track $isOn={isOn} $isDisabled={isDisabled}>
          <Animated.View style={thumbStyle}>
            <Thumb style={SHADOW.raised} />
          </Animated.View>
        </Track>
      </IconRow>
    </Touchable>
  );
}

const Track = styled.View<{ $isOn: boolean; $isDisabled: boolean }>`
  align-items: flex-start;
  width: ${THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}px;
  padding: ${TRACK_PADDING}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.primaryIcon : theme.colors.borderControl)};
  opacity: ${({ $isDisabled }) => ($isDisabled ? 0.35 : 1)};
`;

const Thumb = styled.View`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.onMedia};
`;
