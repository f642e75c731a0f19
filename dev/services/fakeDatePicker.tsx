import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import { RADIUS } from '@/constants/theme';
import type { CalendarProps, DatePickerService } from '@/services/datePicker';
import { toCalendarDate } from '@/utils/dateRange';

function DateInput({ label, value, onChange }: CalendarProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      autoFocus
      required
      type="date"
      // Typing a year passes through 0002, 0020 and 0202, which `min` makes invalid.
      min="2000-01-01"
      max="9999-12-31"
      aria-label={label}
      defaultValue={toCalendarDate(value)}
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      style={{
        padding: 14,
        border: 'none',
        borderRadius: RADIUS.input,
        outlineColor: colors.primaryIcon,
        background: colors.surfaceMuted,
        color: colors.textPrimary,
        colorScheme: isDark ? 'dark' : 'light',
        font: '16px system-ui',
      }}
    />
  );
}

export const fakeDatePicker: DatePickerService = { Calendar: DateInput };
