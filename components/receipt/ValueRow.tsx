import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { WrappingRow } from '@/components/ui/Layout';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/theme';

interface ValueRowProps extends PropsWithChildren {
  label: string;
  variant: TextVariant;
  color: ColorName;
}

/** A label with `children` at its right. They move below it when they would take more than half the width. */
export function ValueRow({ label, variant, color, children }: ValueRowProps): ReactElement {
  return (
    <Container>
      <Label variant={variant} color={color}>
        {label}
      </Label>
      {children}
    </Container>
  );
}

const Container = styled(WrappingRow)`
  align-items: baseline;
  justify-content: flex-end;
  column-gap: 10px;
`;

const Label = styled(AppText)`
  flex-grow: 1;
  width: 45%;
`;
