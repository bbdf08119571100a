import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MomentInput } from './moment-input';

const picker = Platform.select({
  ios: () => screen.UNSAFE_getByType(DateTimePicker).props,
  android: () => DateTimePickerAndroid.open.mock.lastCall[0],
});

test.each([
  ['date', '2026-03-01', '2026-03-09'],
  ['time', '08:00', '23:45'],
])('the system’s %s picker changes %s to %s', (mode, value, picked) => {
  const onChange = jest.fn();
  render(<MomentInput mode={mode} label="When" value={value} onChange={onChange} />);

  fireEvent.press(screen.getByLabelText(/^When/));
  act(() => picker().onValueChange({}, new Date(2026, 2, 9, 23, 45)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));

  expect(onChange.mock.calls).toEqual([[picked]]);
});
