import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const showNativePicker = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock;

beforeEach(() => jest.clearAllMocks());

function renderCalendar(onChange = jest.fn()) {
  return renderWithProviders(
    <datePicker.Calendar label="First day" value={new Date()} onChange={onChange} onClose={jest.fn()} />,
  );
}

it('reports the date that the native picker selects', () => {
  const onChange = jest.fn();
  const expectedDate = new Date(2027, 0, 3);
  renderCalendar(onChange);

  showNativePicker.mock.lastCall[0].onValueChange({}, expectedDate);

  expect(onChange).toHaveBeenCalledWith(expectedDate);
});

it('dismisses the dialog, which only Android has, on unmount', () => {
  renderCalendar().unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
