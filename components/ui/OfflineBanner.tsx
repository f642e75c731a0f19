import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Container>
      <Notice icon="wifi-off" tone="contrast" message={t('common.offlineBanner')} />
    </Container>
  );
}

const Container = styled.View`
  padding: 0px ${SPACING.screen}px 8px;
`;
