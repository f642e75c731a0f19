import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';

import { SIZE } from '@/constants/theme';

import { Row } from './Layout';
import { RowText } from './RowText';

interface ListRowProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

/** One row of a list in a sheet. Its child is the trailing mark or text. */
export function ListRow({ title, caption, children }: ListRowProps): ReactElement {
  return (
    <Container $gap={12}>
      <RowText title={title} caption={caption} />
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZE.control}px;
  padding: 10px 0px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
`;
