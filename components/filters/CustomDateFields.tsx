import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Column, WrappingRow } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { useOnContentHidden } from '@/hooks/lock/useOnContentHidden';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import {
  formatCalendarDate,
  getEarliestCurrentDate,
  setDateBound,
  toCalendarDate,
  type CustomDateRange,
  type DateBounds,
} from '@/utils/dateRange';

const BOUNDS = ['from', 'to'] as const;

interface CustomDateFieldsProps {
  range: CustomDateRange;
  onChange: (range: CustomDateRange) => void;
}

export function CustomDateFields({ range, onChange }: CustomDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const stores = useStores();
  const [editedBound, setEditedBound] = useState<keyof DateBounds | null>(null);
  useOnContentHidden(() => setEditedBound(null));

  function handleFieldPress(bound: keyof DateBounds): void {
    // A calendar reports no change for the date that it opens on, so an open bound takes that date now.
    if (range[bound] === undefined) onChange(setDateBound(range, bound, getEarliestCurrentDate(stores)));
    setEditedBound(bound === editedBound ? null : bound);
  }

  return (
    <Column $gap={8}>
      <WrappingRow $gap={8}>
        {BOUNDS.map((bound) => {
          const date = range[bound];
          const label = date
            ? t(`filters.bounds.${bound}`, { date: formatCalendarDate(date) })
            : t(`filters.unbounded.${bound}`);
          return (
            <FieldSlot key={bound}>
              <SelectField accessibilityLabel={label} value={label} onPress={() => handleFieldPress(bound)} />
            </FieldSlot>
          );
        })}
      </WrappingRow>
      {editedBound && (
        <datePicker.Calendar
          key={editedBound}
          label={t(`filters.calendars.${editedBound}`)}
          value={parseISO(range[editedBound] ?? getEarliestCurrentDate(stores))}
          onChange={(date) => onChange(setDateBound(range, editedBound, toCalendarDate(date)))}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Column>
  );
}

const FieldSlot = styled.View`
  flex-grow: 1;
  min-width: 45%;
  max-width: 100%;
`;
