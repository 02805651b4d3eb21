import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

test('reaching the tabs requests the notification permission', async () => {
  const services = createFakeServices({ notificationStatus: 'requestable' });

  await renderApp('/contacts', { services });

  expect(services.notifications.permission.request).toHaveBeenCalledTimes(1);
});

test('a denied prompt is not repeated at the next launch', async () => {
  const services = createFakeServices({ notificationStatus: 'requestable' });
  services.notifications.permission.request.mockResolvedValue('requestable');
  await renderApp('/contacts', { services });
  screen.unmount();

  await renderApp('/contacts', { services });

  expect(services.notifications.permission.request).toHaveBeenCalledTimes(1);
});

test('a blocked permission does not open system settings', async () => {
  const services = createFakeServices({ notificationStatus: 'blocked' });

  await renderApp('/contacts', { services });

  expect(services.notifications.permission.openSettings).not.toHaveBeenCalled();
});
