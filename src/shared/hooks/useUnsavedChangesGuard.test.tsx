import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { DialogProvider } from '@/src/shared/feedback/DialogProvider';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

function openEditor({ isDirty }: { isDirty: boolean }) {
  function Editor() {
    const { allowNavigation } = useUnsavedChangesGuard(isDirty);
    function saveChanges() {
      allowNavigation();
      router.back();
    }
    return (
      <Screen title="Editor">
        <Button label="Save" onPress={saveChanges} />
      </Screen>
    );
  }
  const app = renderRouter(
    { _layout: () => <Stack />, index: () => null, editor: Editor },
    { wrapper: DialogProvider },
  );
  act(() => router.push('/editor' as never));
  return app;
}

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('leaves an unchanged screen without a dialog', async () => {
  const app = openEditor({ isDirty: false });
  await pressButton('Back');
  expect(app.getPathname()).toBe('/');
});

test.each([
  ['Keep editing', '/editor'],
  ['Discard', '/'],
])('answering %s ends at %s', async (answer, expectedPathname) => {
  const app = openEditor({ isDirty: true });
  await pressButton('Back');
  await pressButton(answer);
  expect(app.getPathname()).toBe(expectedPathname);
});

test('leaves without a dialog after allowNavigation', async () => {
  const app = openEditor({ isDirty: true });
  await pressButton('Save');
  expect(app.getPathname()).toBe('/');
});
