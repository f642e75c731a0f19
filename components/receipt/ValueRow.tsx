import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { WrappingRow } from '@/components/ui/Layout';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/theme';
import { useRowLayout } from '@/hooks/useRowLayout';

const MIN_LABEL_WIDTH = '45%';

interface ValueRowProps extends PropsWithChildren {
  label: string;
  variant: TextVariant;
  color: ColorName;
}

/** A label with `children` at its right. They move below it when they would leave it too narrow to read. */
export function ValueRow({ label, variant, color, children }: ValueRowProps): ReactElement {
  const { isLargeText } = useRowLayout();
  return (
    <Container>
      <AppText
        variant={variant}
        color={color}
        style={{ flexGrow: 1, width: isLargeText ? 'auto' : MIN_LABEL_WIDTH, maxWidth: '100%' }}
      >
        {label}
      </AppText>
      {children}
    </Container>
  );
}

const Container = styled(WrappingRow)`
  align-items: baseline;
  justify-content: flex-end;
  column-gap: 10px;
`;
