import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Store } from '@/api/types';
import { StoreList } from '@/components/filters/StoreList';
import { Caption } from '@/components/ui/Caption';
import { Icon } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';

interface StoresRowProps {
  stores: Store[];
  isAdmin: boolean;
}

/** Shows the number of stores, and opens their searchable list. */
export function StoresRow({ stores, isAdmin }: StoresRowProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);

  if (stores.length === 0) {
    return <IconRow icon="map-pin" title={t('common.noStores.title')} caption={t('common.noStores.help')} />;
  }

  const title = t(isAdmin ? 'settings.stores.all' : 'settings.stores.assigned', { count: stores.length });
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsListOpen(true)}>
        <IconRow icon="map-pin" title={title}>
          <Icon name="chevron-right" color="textSecondary" />
        </IconRow>
      </Touchable>
      <Sheet
        isFullHeight
        isVisible={isListOpen}
        title={t('settings.stores.title')}
        onClose={() => setIsListOpen(false)}
      >
        <StoreList
          stores={stores}
          renderRow={(store, caption) => (
            <View accessible>
              <ListRow title={store.name} caption={caption}>
                <Caption>{store.current_zone.abbreviation}</Caption>
              </ListRow>
            </View>
          )}
        />
      </Sheet>
    </>
  );
}
