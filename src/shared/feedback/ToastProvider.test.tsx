import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './ToastProvider';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast disappears after its timeout', () => {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  act(() => result.current('Menu saved'));
  expect(screen.getByText('Menu saved')).toBeOnTheScreen();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Menu saved')).toBeNull();
});

test('pressing the action runs it and dismisses the toast', () => {
  const onPress = jest.fn();
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  act(() => result.current('Key removed', { action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalled();
  expect(screen.queryByText('Key removed')).toBeNull();
});
