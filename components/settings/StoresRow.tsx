import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Store } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Layout';
import { SearchableList } from '@/components/ui/SearchableList';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';

import { SettingsRow } from './SettingsRow';

interface StoresRowProps {
  stores: Store[];
  isAdmin: boolean;
}

/** Shows the number of stores, and opens their searchable list. */
export function StoresRow({ stores, isAdmin }: StoresRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);

  if (stores.length === 0) {
    return <SettingsRow icon="map-pin" title={t('settings.stores.none')} caption={t('settings.stores.noneHelp')} />;
  }

  const storeCount = stores.length.toLocaleString(i18n.language);
  const pluralTitle = t(isAdmin ? 'settings.stores.all' : 'settings.stores.multiple', { storeCount });
  const title = stores.length === 1 ? t('settings.stores.single') : pluralTitle;
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsListOpen(true)}>
        <SettingsRow icon="map-pin" title={title}>
          <Icon name="chevron-right" color="textSecondary" />
        </SettingsRow>
      </Touchable>
      <Sheet
        isFullHeight
        isVisible={isListOpen}
        title={t('settings.stores.title')}
        onClose={() => setIsListOpen(false)}
      >
        <SearchableList
          items={stores}
          searchPlaceholder={t('settings.stores.search')}
          getKey={(store) => store.id}
          getSearchText={(store) => `${store.name} ${store.code ?? ''}`}
          renderItem={(store) => <StoreItem store={store} />}
        />
      </Sheet>
    </>
  );
}

function StoreItem({ store }: { store: Store }): ReactElement {
  const { t } = useTranslation();
  return (
    <Item accessible $gap={12}>
      <Fill $gap={2}>
        <AppText variant="label">{store.name}</AppText>
        {store.code !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('settings.stores.code', { code: store.code })}
          </AppText>
        )}
      </Fill>
      <AppText variant="caption" color="textSecondary">
        {store.current_zone.abbreviation}
      </AppText>
    </Item>
  );
}

const Item = styled(Row)`
  min-height: ${SIZE.control}px;
  padding: 10px 2px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.borderSubtle};
`;
