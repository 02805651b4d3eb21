import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@/src/shared/hooks/useIsScreenFocused');

const props = {
  label: 'Starts',
  mode: 'time',
  value: new Date('2027-01-01T17:00:00Z'),
  timeZone: 'America/Los_Angeles',
  onChange: jest.fn(),
};

/** Returns the props of iOS's inline picker, or of Android's dialog after opening it. */
async function openPicker() {
  useIsScreenFocused.mockReturnValue(true);
  render(<NativeDateTimePicker {...props} />);
  await act(async () => {});
  if (Platform.OS === 'ios') return NativePicker.mock.lastCall[0];
  fireEvent.press(screen.getByText('9:00 AM'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('edits the value in the given time zone', async () => {
  await expect(openPicker()).resolves.toMatchObject({
    mode: 'time',
    value: props.value,
    timeZoneName: 'America/Los_Angeles',
  });
});

test('reports the picked date', async () => {
  const pickedDate = new Date('2027-01-01T18:30:00Z');

  (await openPicker()).onValueChange({}, pickedDate);

  expect(props.onChange).toHaveBeenCalledWith(pickedDate);
});

test("in a sheet, iOS's time picker is the spinner, which presents no popover", async () => {
  useIsScreenFocused.mockReturnValue(true);

  render(
    <Sheet visible title="Send later" onClose={jest.fn()}>
      <NativeDateTimePicker {...props} />
    </Sheet>,
  );
  await screen.findByText(props.label);

  expect(NativePicker.mock.lastCall?.[0].display).toBe(
    Platform.OS === 'ios' ? 'spinner' : undefined,
  );
});

test("dismisses Android's dialog when the screen loses focus", async () => {
  await openPicker();

  useIsScreenFocused.mockReturnValue(false);
  screen.rerender(<NativeDateTimePicker {...props} />);

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(
    Platform.OS === 'android' ? [['time']] : [],
  );
});
