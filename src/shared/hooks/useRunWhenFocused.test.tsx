import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { useRunWhenFocused } from './useRunWhenFocused';

function openEditor() {
  const onRender = jest.fn();
  function Editor() {
    onRender(useRunWhenFocused());
    return null;
  }
  renderRouter({ _layout: () => <Stack />, index: () => null, editor: Editor, call: () => null });
  act(() => router.push('/editor'));
  return onRender.mock.lastCall[0];
}

const openCall = () => act(() => router.push('/call'));
const goBack = () => act(() => router.back());

test('a focused screen runs the action at once', () => {
  const action = jest.fn();

  openEditor()(action);

  expect(action).toHaveBeenCalledTimes(1);
});

test('a covered screen runs the action once, when it is uncovered', () => {
  const action = jest.fn();
  const runWhenFocused = openEditor();
  openCall();

  runWhenFocused(action);
  expect(action).not.toHaveBeenCalled();
  goBack();
  openCall();
  goBack();

  expect(action).toHaveBeenCalledTimes(1);
});

test('a closed screen never runs the action', () => {
  const action = jest.fn();
  const runWhenFocused = openEditor();
  goBack();

  runWhenFocused(action);
  act(() => router.push('/editor'));

  expect(action).not.toHaveBeenCalled();
});
