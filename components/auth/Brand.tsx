import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';

export function Brand({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = <AppText variant={isCompact ? 'header' : 'title'}>{t('common.appName')}</AppText>;

  if (isCompact) {
    return (
      <Row $gap={10}>
        <Logo size={40} />
        {name}
      </Row>
    );
  }
  return (
    <Container $gap={8}>
      <Logo size={84} />
      {name}
      <AppText variant="overline" color="primaryText" align="center">
        {t('signIn.tagline')}
      </AppText>
    </Container>
  );
}

const Container = styled(Column)`
  align-items: center;
  padding-bottom: 16px;
`;
