import {
  act,
  fireEvent,
  renderHook,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import type { DialogOptions } from './Dialog';
import { DialogProvider, useConfirm } from './DialogProvider';
import { Sheet } from './Sheet';

function openDialog(options: DialogOptions, wrapper = DialogProvider) {
  const onResult = jest.fn();
  const { result } = renderHook(useConfirm, { wrapper });
  act(() => void result.current(options).then(onResult));
  return onResult;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s and closes the dialog', async (name, expected) => {
  const onResult = openDialog({ title: 'Delete this menu?', confirmLabel: 'Delete' });
  await userEvent.press(screen.getByRole('button', { name }));
  expect(onResult).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Delete this menu?')).toBeNull();
});

test('a dialog is a native modal on Android only', () => {
  openDialog({ title: 'Delete this menu?' });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test("the platform's back action cancels the dialog", async () => {
  const onResult = openDialog({ title: 'Delete this menu?' });
  const eventName = Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape';
  await act(async () => fireEvent(screen.getByText('Delete this menu?'), eventName));
  expect(onResult).toHaveBeenCalledWith(false);
});

test('a notice has one button', () => {
  openDialog({ title: 'This menu is in use', cancelLabel: null });
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('a dialog renders once, inside the open sheet', async () => {
  function SheetWrapper({ children }: { children: ReactNode }) {
    return (
      <DialogProvider>
        {children}
        <Sheet visible title="Edit key" onClose={jest.fn()}>
          {null}
        </Sheet>
      </DialogProvider>
    );
  }
  openDialog({ title: 'Remove this key?' }, SheetWrapper);
  expect(within(await screen.findByLabelText('Edit key')).getByText('Remove this key?')).toBe(
    screen.getByText('Remove this key?'),
  );
});
