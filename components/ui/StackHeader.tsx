import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { SIZE, SPACING } from '@/constants/theme';

import { AppText, ChromeTextScale } from './AppText';
import { Caption } from './Caption';
import { IconButton } from './IconButton';
import { Fill, Row } from './Layout';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The header of a stack screen. Its child is one optional trailing button. */
export function StackHeader({ title, subtitle, children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Container $gap={8}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <Fill>
        <ChromeTextScale>
          <AppText role="heading" variant="header" align="center" ellipsizeMode="middle" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <Caption align="center" ellipsizeMode="middle" numberOfLines={1}>
              {subtitle}
            </Caption>
          )}
        </ChromeTextScale>
      </Fill>
      <TrailingSlot>{children}</TrailingSlot>
    </Container>
  );
}

const Container = styled(Row)`
  min-height: ${SIZE.header}px;
  padding: 4px ${SPACING.screen}px;
`;

const TrailingSlot = styled.View`
  width: ${SIZE.touchTarget}px;
`;
