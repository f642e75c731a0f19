import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodDays } from '@/api/cashierStats';
import type { AlertType } from '@/api/types';
import { StorePickerSheet } from '@/components/filters/StorePickerSheet';
import { CashierStatsList } from '@/components/patterns/CashierStatsList';
import { PatternControls } from '@/components/patterns/PatternControls';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StateView } from '@/components/ui/StateView';
import { useStores } from '@/hooks/useStores';
import { MAX_SELECTED_STORE_COUNT } from '@/utils/feed/filters';

export function CashierPatternsScreen(): ReactElement {
  const { t } = useTranslation();
  const storeCount = useStores().length;
  const [days, setDays] = useState<PeriodDays>(30);
  const [alertType, setAlertType] = useState<AlertType>();
  const [storeIds, setStoreIds] = useState<string[]>([]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const hasStoreSelection = storeIds.length > 0;
  const subtitle = hasStoreSelection
    ? t('patterns.selectedStores', { selected: storeIds.length, total: storeCount })
    : t('patterns.subtitle');
  const pickerButtonProps = {
    icon: 'map-pin',
    label: t('patterns.chooseStores'),
    onPress: () => setIsPickerVisible(true),
  } as const;

  return (
    <Screen>
      <StackHeader title={t('patterns.title')} subtitle={subtitle}>
        {storeCount > 1 && <IconButton {...pickerButtonProps} />}
      </StackHeader>
      <OfflineBanner />
      <PatternControls days={days} alertType={alertType} onChangeDays={setDays} onChangeAlertType={setAlertType} />
      {hasStoreSelection || storeCount <= MAX_SELECTED_STORE_COUNT ? (
        // The key resets the scroll position when the selection changes.
        <CashierStatsList
          key={[days, alertType, storeIds].join()}
          days={days}
          alertType={alertType}
          storeIds={storeIds}
        />
      ) : (
        <StateView
          icon="map-pin"
          title={t('patterns.chooseStoresTitle')}
          message={t('patterns.chooseStoresHelp', { limit: MAX_SELECTED_STORE_COUNT })}
        >
          <Button {...pickerButtonProps} />
        </StateView>
      )}
      <StorePickerSheet
        isVisible={isPickerVisible}
        storeIds={storeIds}
        onApply={setStoreIds}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
