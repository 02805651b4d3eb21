import { screen } from '@testing-library/react-native';

import { useThemeStore } from '@/src/stores/theme-store';
import { buildEmployee, buildMember, buildNumber, buildSession } from '@/test/factories';
import { createFakeServices } from '@/test/fake-services';
import { pressButton, renderApp } from '@/test/render-app';

test('the availability switch takes the member offline', async () => {
  await renderApp('/settings', {
    responses: { 'PUT /session/status': ({ body }) => buildMember(body) },
  });

  await pressButton(/Available for calls/, 'switch');

  expect(screen.getByText('Business calls won’t ring you')).toBeOnTheScreen();
});

test('the appearance is chosen in a sheet', async () => {
  await renderApp('/settings');

  await pressButton(/Appearance/);
  await pressButton('Dark', 'radio');

  expect(useThemeStore.getState().preference).toBe('dark');
});

test('an employee sees their numbers and no owner links', async () => {
  await renderApp('/settings', {
    session: buildSession({ member: buildEmployee() }),
    responses: { 'GET /numbers': [buildNumber()] },
  });

  expect(screen.getByText('(415) 555-0132')).toBeOnTheScreen();
  expect(screen.queryByText('Receptionist')).toBeNull();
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
