import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { renderSignedIn } from '../../test/render';
import { DateInput } from './DateInput';
import { TimeInput } from './TimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function Field({ as: Input, start }) {
  const [value, setValue] = useState(start);
  return <Input label="When" value={value} onChange={setValue} />;
}

const box = () => screen.getByLabelText('When');

/** Picks a moment in the platform's picker, and gives the one that it opened on. */
function pick(moment) {
  fireEvent.press(screen.getByRole('button', { name: 'Pick: When' }));
  const [picker] = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall;
  act(() => picker.onValueChange({}, moment));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  return picker.value;
}

it('leaves a date as typed until the field is left, then spells it or names the fault', () => {
  renderSignedIn(<Field as={DateInput} start="" />);
  fireEvent.changeText(box(), '25/3/2027');
  expect(box().props.value).toBe('25/3/2027');
  fireEvent(box(), 'blur');
  expect(box().props.value).toBe('25 Mar 2027');

  fireEvent.changeText(box(), '29 Feb 2027');
  expect(screen.queryByText('The calendar has no such date')).toBeNull();
  fireEvent(box(), 'blur');
  expect(screen.getByText('The calendar has no such date')).toBeTruthy();
});

it('takes the day that the phone’s picker shows, even just after midnight', () => {
  renderSignedIn(<Field as={DateInput} start="2027-03-01" />);
  expect(pick(new Date(2028, 1, 29, 0, 5))).toEqual(new Date(2027, 2, 1, 12));
  expect(box().props.value).toBe('29 Feb 2028');
});

it('takes the time that the phone’s picker shows', () => {
  renderSignedIn(<Field as={TimeInput} start="09:00" />);
  expect(pick(new Date(2001, 0, 17, 21, 5)).getHours()).toBe(9);
  expect(box().props.value).toBe('21:05');
});
