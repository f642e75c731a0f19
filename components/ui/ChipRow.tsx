import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import styled from 'styled-components/native';

import { SPACING } from '@/constants/theme';

import { Row } from './Layout';

/** A horizontally scrolling row of chips that spans the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Content $gap={8}>{children}</Content>
      </ScrollView>
    </View>
  );
}

const Content = styled(Row)`
  padding: 0px ${SPACING.screen}px;
`;
