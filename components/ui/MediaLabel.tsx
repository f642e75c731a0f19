import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { IconName } from '@/constants/icons';
import { MAX_FONT_SCALE } from '@/constants/theme';

import { Icon } from './Icon';
import { Row, ShrinkingText } from './Layout';

interface MediaLabelProps {
  text?: string;
  icon?: IconName;
}

/** Text or an icon on a scrim, legible over any picture. */
export function MediaLabel({ text, icon }: MediaLabelProps): ReactElement {
  return (
    <Scrim $gap={5} $hasText={text !== undefined}>
      {icon && <Icon name={icon} size={text === undefined ? 16 : 12} color="onMedia" />}
      {text !== undefined && (
        <Label variant="badge" color="onMedia" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.chrome}>
          {text}
        </Label>
      )}
    </Scrim>
  );
}

const Scrim = styled(Row)<{ $hasText: boolean }>`
  flex-shrink: 1;
  max-width: 100%;
  padding: ${({ $hasText }) => ($hasText ? 4 : 7)}px 7px;
  border-radius: 7px;
  background-color: ${({ theme }) => theme.colors.mediaScrim};
`;

const Label = styled(ShrinkingText)`
  font-variant: tabular-nums;
`;
