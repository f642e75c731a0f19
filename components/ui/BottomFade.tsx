import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

/** Fades scrolling content into the background over the last `height` points of the screen. */
export function BottomFade({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay aria-hidden>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottomFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottomFade)" />
      </Svg>
    </Overlay>
  );
}

const Overlay = styled.View`
  position: absolute;
  right: 0px;
  bottom: 0px;
  left: 0px;
  pointer-events: none;
`;
