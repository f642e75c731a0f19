import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { MAX_FONT_SCALE, RADIUS, SHADOW, SIZE } from '@/constants/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.label}
            accessibilityRole="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <Segment style={isSelected && SHADOW.raised} $isSelected={isSelected}>
              <AppText
                variant="control"
                color={isSelected ? 'primaryText' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}
              >
                {option.label}
              </AppText>
            </Segment>
          </TouchTarget>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  padding: 0px 4px;
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const TouchTarget = styled(Touchable)`
  flex: 1;
  min-height: ${SIZE.touchTarget}px;
  padding: 4px 0px;
`;

const Segment = styled.View<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: 4px 2px;
  border-radius: 9px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.surfaceRaised : theme.colors.transparent)};
`;
