import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';
import { useRowLayout } from '@/hooks/useRowLayout';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  isLarge?: boolean;
  fill?: ColorName;
}

function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, isLarge = false, fill = 'primaryContainer' }: AvatarProps): ReactElement | null {
  if (!useRowLayout().showsDecoration) return null;
  return (
    <Circle aria-hidden $size={isLarge ? 52 : 38} $fill={fill}>
      <AppText variant={isLarge ? 'header' : 'label'} color="primaryText" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}

const Circle = styled.View<{ $size: number; $fill: ColorName }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
