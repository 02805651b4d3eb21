import { renderHook, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Screen } from '@/src/shared/layout/Screen';

import { Sheet } from './Sheet';
import { useToastPosition } from './toast-position';

function getPosition(wrapper) {
  return renderHook(useToastPosition, { wrapper }).result.current;
}

test.each([
  ['no bottom controls', {}, 'bottom'],
  ['a footer', { footer: <View /> }, 'aboveControls'],
  ['a floating button', { floatingButton: <View /> }, 'aboveControls'],
  ['a fixed layout', { scroll: false }, 'aboveControls'],
])('a screen with %s positions its toasts', (_, props, expected) => {
  const position = getPosition(({ children }) => (
    <Screen back="none" {...props}>
      {children}
    </Screen>
  ));

  expect(position).toBe(expected);
});

test('an open sheet moves toasts to the top', async () => {
  const position = getPosition(({ children }) => (
    <>
      {children}
      <Sheet visible title="Assign" onClose={jest.fn()}>
        {null}
      </Sheet>
    </>
  ));
  await screen.findByLabelText('Assign');

  expect(position).toBe('top');
});
