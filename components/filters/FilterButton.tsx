import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import { useFilterStore } from '@/store/filterStore';
import { countActiveFilters } from '@/utils/feed/filters';

import { FilterSheet } from './FilterSheet';

/** Opens the filter sheet, and shows how many filters are active. */
export function FilterButton(): ReactElement {
  const { t } = useTranslation();
  const activeCount = useFilterStore((state) => countActiveFilters(state.filters));
  const [isOpen, setIsOpen] = useState(false);
  const label = activeCount > 0 ? t('filters.titleWithCount', { count: activeCount }) : t('filters.title');
  return (
    <View>
      <IconButton icon="sliders" label={label} onPress={() => setIsOpen(true)} />
      {activeCount > 0 && (
        <CountBadge aria-hidden>
          <AppText variant="badge" color="onPrimary" allowFontScaling={false}>
            {activeCount}
          </AppText>
        </CountBadge>
      )}
      <FilterSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}

const CountBadge = styled.View`
  position: absolute;
  top: -4px;
  right: -4px;
  align-items: center;
  justify-content: center;
  width: 22px;
  height: 22px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.background};
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.primary};
  pointer-events: none;
`;
