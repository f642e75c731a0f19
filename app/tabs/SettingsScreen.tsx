import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';

import { LockSetting } from '@/components/settings/LockSetting';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Caption } from '@/components/ui/Caption';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TabHeader } from '@/components/ui/TabHeader';
import { APP_VERSION } from '@/constants/appVersion';
import { SPACING } from '@/constants/theme';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { contentPadding } = useTabBarLayout();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScrollView>
        <Content $bottomPadding={contentPadding}>
          <ProfileCard />
          <SectionLabel label={t('settings.security.title')} />
          <LockSetting />
          <SectionLabel label={t('settings.notifications.title')} />
          <Column $gap={SPACING.list}>
            <NotificationSettings />
            <SignOutButton variant="destructive" />
            <Caption align="center">{t('settings.version', { version: APP_VERSION })}</Caption>
          </Column>
        </Content>
      </ScrollView>
    </Screen>
  );
}

const Content = styled.View<{ $bottomPadding: number }>`
  padding: 4px ${SPACING.screen}px ${({ $bottomPadding }) => $bottomPadding}px;
`;
