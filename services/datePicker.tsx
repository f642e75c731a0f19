import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

export interface CalendarProps {
  label: string;
  /** Only the calendar date in the phone's time zone is meaningful. */
  value: Date;
  onChange: (date: Date) => void;
  /** Called when the calendar closes itself, as a dialog does. */
  onClose: () => void;
}

export interface DatePickerService {
  /** Shows the platform's date picker while it is mounted. */
  Calendar: ComponentType<CalendarProps>;
}

function InlineCalendar({ label, value, onChange }: CalendarProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      value={value}
      accentColor={colors.primaryText}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

// The library's Android component reopens its dialog on each render, which discards the user's selection.
function DialogCalendar({ value, onChange, onClose }: CalendarProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const datePicker: DatePickerService = { Calendar: Platform.OS === 'android' ? DialogCalendar : InlineCalendar };
