import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress.mock.calls).toEqual([[]]);
});

test('ignores presses while loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} loading />);
  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});
