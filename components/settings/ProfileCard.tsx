import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Divider, Fill, Row } from '@/components/ui/Layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { formatPhoneNumber } from '@/utils/phoneNumber';

import { StoresRow } from './StoresRow';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { data: account, isLoading, refetch } = useAccount();

  if (isLoading) return <ProfileSkeleton />;
  if (!account) {
    return (
      <Card>
        <IconRow icon="user" tone="neutral" title={t('settings.profileUnavailable')}>
          <Button isCompact variant="link" label={t('common.retry')} onPress={refetch} />
        </IconRow>
      </Card>
    );
  }

  const { user, organization, stores } = account;
  return (
    <Card>
      <Identity $gap={12}>
        <Avatar isLarge name={user.display_name} />
        <Fill $gap={1}>
          <AppText variant="header">{user.display_name}</AppText>
          <Caption>{formatPhoneNumber(user.phone)}</Caption>
          <Caption>{t(`settings.roles.${user.role}`, { organization: organization.name })}</Caption>
        </Fill>
      </Identity>
      <Divider />
      <StoresRow stores={stores} isAdmin={user.role === 'admin'} />
    </Card>
  );
}

function ProfileSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton>
        <Identity $gap={12}>
          <SkeletonBlock $width={52} $height={52} $radius={RADIUS.pill} />
          <Fill $gap={8}>
            <SkeletonBlock $width="55%" $height={18} />
            <SkeletonBlock $width="40%" $height={12} />
            <SkeletonBlock $width="70%" $height={12} />
          </Fill>
        </Identity>
        <Divider />
        <Identity>
          <SkeletonBlock $width="60%" $height={22} />
        </Identity>
      </Skeleton>
    </Card>
  );
}

const Identity = styled(Row)`
  padding: ${SPACING.card}px;
`;
