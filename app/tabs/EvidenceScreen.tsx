import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EvidencePackage } from '@/api/types';
import { EvidenceCard } from '@/components/evidence/EvidenceCard';
import { EvidenceListSkeleton } from '@/components/evidence/EvidenceListSkeleton';
import { RevokeEvidenceSheet } from '@/components/evidence/RevokeEvidenceSheet';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { TabHeader } from '@/components/ui/TabHeader';
import type { RootNavigation } from '@/constants/routes';
import { useEvidencePackages } from '@/hooks/evidence/useEvidencePackages';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

export function EvidenceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { contentPadding } = useTabBarLayout();
  const query = useEvidencePackages(useIsFocused());
  // The package is kept after closing, so that the sheet has its text while it animates out.
  const [revocation, setRevocation] = useState<{ evidencePackage: EvidencePackage; isVisible: boolean }>();

  function handleOpen({ transaction_id }: EvidencePackage): void {
    navigation.navigate('TransactionDetail', { transactionId: transaction_id });
  }

  function handleRevoke(evidencePackage: EvidencePackage): void {
    setRevocation({ evidencePackage, isVisible: true });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Evidence')} />
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <EvidenceCard evidencePackage={item} onOpen={handleOpen} onRevoke={handleRevoke} />}
        bottomPadding={contentPadding}
        skeleton={<EvidenceListSkeleton />}
        emptyState={
          <StateView icon="link" title={t('evidence.list.emptyTitle')} message={t('evidence.list.emptyHelp')}>
            <Button
              trailingIcon="arrow-right"
              label={t('evidence.list.emptyAction')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
            />
          </StateView>
        }
      />
      {revocation && (
        <RevokeEvidenceSheet {...revocation} onClose={() => setRevocation({ ...revocation, isVisible: false })} />
      )}
    </Screen>
  );
}
