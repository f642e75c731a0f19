import { hashKey } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { ReviewScope } from '@/api/types';
import { DateRangeSheet } from '@/components/filters/DateRangeSheet';
import { RemovableChip } from '@/components/filters/RemovableChip';
import { ReviewList } from '@/components/reviewLog/ReviewList';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { SPACING } from '@/constants/theme';
import { formatDateRange, type DateRange } from '@/utils/dateRange';
import { FEED_DATE_PRESETS } from '@/utils/feed/filters';

const SCOPES: ReviewScope[] = ['mine', 'team'];
const DATE_PRESETS = ['allDates', ...FEED_DATE_PRESETS] as const;
const ALL_DATES: DateRange = { preset: 'allDates' };

export function ReviewLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<ReviewScope>('team');
  const [dates, setDates] = useState<DateRange>(ALL_DATES);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.ReviewLog')}>
        <IconButton icon="calendar" label={t('filters.dates')} onPress={() => setIsSheetOpen(true)} />
      </TabHeader>
      <ScopeBar>
        <SegmentedControl
          label={t('reviewLog.scopeLabel')}
          options={SCOPES.map((value) => ({ value, label: t(`reviewLog.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      </ScopeBar>
      {dates.preset !== 'allDates' && (
        <ChipRow>
          <RemovableChip label={formatDateRange(dates)} onRemove={() => setDates(ALL_DATES)} />
        </ChipRow>
      )}
      <ReviewList key={hashKey([scope, dates])} filters={{ scope, dates }} onClearDates={() => setDates(ALL_DATES)} />
      <DateRangeSheet
        isVisible={isSheetOpen}
        presets={DATE_PRESETS}
        range={dates}
        onApply={setDates}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const ScopeBar = styled.View`
  padding: 4px ${SPACING.screen}px;
`;
