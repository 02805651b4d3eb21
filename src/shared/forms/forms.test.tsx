import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormTextField } from './FormTextField';
import { PickerSheet } from './PickerSheet';
import { SearchField } from './SearchField';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';

test('FormTextField shows its validation error in place of the hint', async () => {
  function NameForm() {
    const { control } = useForm<{ name: string }>({
      mode: 'onChange',
      resolver: () => ({ values: {}, errors: { name: { type: 'min', message: 'Too short' } } }),
    });
    return <FormTextField control={control} name="name" label="Name" hint="Shown to your team" />;
  }
  render(<NameForm />);
  await userEvent.type(screen.getByLabelText('Name'), 'M');
  expect(await screen.findByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('Shown to your team')).toBeNull();
});

test('SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Area code" value="415" onChangeText={onChangeText} />);
  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('SwitchRow reports the opposite value', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Dial by extension" value onValueChange={onValueChange} />);
  await userEvent.press(screen.getByRole('switch', { name: 'Dial by extension', checked: true }));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('Stepper clamps a step to max', async () => {
  const onValueChange = jest.fn();
  render(
    <Stepper
      label="ring time"
      value={58}
      min={10}
      max={60}
      step={5}
      onValueChange={onValueChange}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Increase ring time' }));
  expect(onValueChange).toHaveBeenCalledWith(60);
});

test('PickerSheet reports the selection and closes', async () => {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  render(
    <PickerSheet
      visible
      title="Appearance"
      value="light"
      options={[{ value: 'dark', title: 'Dark' }]}
      {...handlers}
    />,
  );
  await userEvent.press(screen.getByRole('radio', { name: 'Dark', checked: false }));
  expect(handlers.onSelect).toHaveBeenCalledWith('dark');
  expect(handlers.onClose).toHaveBeenCalled();
});
