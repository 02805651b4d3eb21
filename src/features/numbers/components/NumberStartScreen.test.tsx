import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/test/render-app';

test.each([
  [/Get a new number/, '/numbers/search'],
  [/Port my number/, '/ports/new'],
])('%s continues to %s', async (option, expected) => {
  await renderApp('/numbers/start');

  await pressButton(option, 'radio');
  await pressButton('Continue');

  expect(screen).toHavePathname(expected);
});

test('skipping opens Calls', async () => {
  await renderApp('/numbers/start');

  await pressButton('I’ll do this later');

  expect(screen).toHavePathname('/calls');
});
