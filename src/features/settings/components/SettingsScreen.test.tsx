import { screen } from '@testing-library/react-native';

import { useAppearanceStore } from '@/src/stores/appearance-store';
import { buildEmployee, buildSession } from '@/test/factories';
import { createFakeServices } from '@/test/fake-services';
import { pressButton, renderApp } from '@/test/render-app';

test('the appearance is chosen in a sheet', async () => {
  await renderApp('/settings');

  await pressButton(/Appearance/);
  await pressButton('Dark', 'radio');

  expect(useAppearanceStore.getState().preference).toBe('dark');
});

test('an employee sees no business settings', async () => {
  await renderApp('/settings', { session: buildSession({ member: buildEmployee() }) });

  expect(screen.queryByText('Business')).toBeNull();
});

test('Delete account opens its screen', async () => {
  await renderApp('/settings');

  await pressButton(/Delete account/);

  expect(screen).toHavePathname('/delete-account');
});

test('granting the microphone removes its warning', async () => {
  await renderApp('/settings', {
    services: createFakeServices({ microphoneStatus: 'requestable' }),
  });

  await pressButton('Turn on microphone');

  expect(screen.queryByText('Needed to make and answer calls')).toBeNull();
});

test('blocked notifications open system settings', async () => {
  const services = createFakeServices({ notificationStatus: 'blocked' });
  await renderApp('/settings', { services });

  await pressButton('Turn on notifications');

  expect(services.notifications.permission.openSettings).toHaveBeenCalled();
});

test('signing out asks first', async () => {
  await renderApp('/settings');

  await pressButton('Sign out');
  expect(screen).toHavePathname('/settings');

  await pressButton('Yes, sign out');
  expect(screen).toHavePathname('/sign-in');
});
