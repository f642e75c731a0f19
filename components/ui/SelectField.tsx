import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/constants/icons';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { ShrinkingText } from './Layout';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  accessibilityLabel: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
}

/** A field that shows the current choice and opens a picker. */
export function SelectField({ accessibilityLabel, value, onPress, icon }: SelectFieldProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      <Frame>
        {icon && <Icon name={icon} color="textSecondary" />}
        <Value variant="input" numberOfLines={2}>
          {value}
        </Value>
        <Icon name="chevron-down" />
      </Frame>
    </Touchable>
  );
}

const Frame = styled(FieldFrame)`
  padding: 6px 12px 6px 14px;
`;

const Value = styled(ShrinkingText)`
  flex-grow: 1;
`;
