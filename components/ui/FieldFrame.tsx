import styled from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/theme';

/** The outline that text fields and select fields share. `$border` thickens it without moving the content. */
export const FieldFrame = styled.View<{ $border?: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${SIZE.control}px;
  padding: ${({ $border }) => ($border ? '0px 3px 0px 13px' : '1px 4px 1px 14px')};
  border-width: ${({ $border }) => ($border ? 2 : 1)}px;
  border-color: ${({ theme, $border = 'borderControl' }) => theme.colors[$border]};
  border-radius: ${RADIUS.input}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
