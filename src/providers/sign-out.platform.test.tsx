import { screen } from '@testing-library/react-native';

import { useSignOut } from '@/src/shared/hooks/useAuthentication';
import { Button } from '@/src/shared/ui/Button';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp, setNetworkAvailable } from '@/test/render-app';

function SignOutProbe() {
  return <Button label="Sign out" onPress={useSignOut().mutate} />;
}

async function signOutOffline() {
  const { services } = await renderApp('/calls', {
    routes: { '(app)/(tabs)/calls': SignOutProbe },
  });
  await setNetworkAvailable(false);
  await pressButton('Sign out');
  return services;
}

async function startWithUnrevokedToken(signOutResponse) {
  const services = createFakeServices();
  await services.tokenStorage.setUnrevokedTokens(['previous-token']);
  await renderApp('/contacts', { services, responses: { 'POST /auth/sign-out': signOutResponse } });
  return services;
}

test('an offline sign-out revokes its token when the network returns', async () => {
  await signOutOffline();

  await setNetworkAvailable(true);

  const requests = fakeServer.getRequests('POST /auth/sign-out');
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer test-token']);
});

test('an offline sign-out unregisters the push token', async () => {
  const { notifications } = await signOutOffline();

  expect(notifications.unregisterPushToken).toHaveBeenCalledTimes(1);
});

test.each([
  [204, undefined, []],
  [401, buildErrorResponse(401, 'Expired.'), []],
  [503, buildErrorResponse(503, 'Unavailable.'), ['previous-token']],
])(
  'a revocation at start that gets a %i keeps only what is unrevoked',
  async (_, response, expected) => {
    const { tokenStorage } = await startWithUnrevokedToken(response);

    await expect(tokenStorage.listUnrevokedTokens()).resolves.toEqual(expected);
  },
);

test("a previous token's 401 keeps the current session", async () => {
  await startWithUnrevokedToken(buildErrorResponse(401, 'Expired.'));

  expect(screen).toHavePathname('/contacts');
});

test("a removal dismisses the member's notifications", async () => {
  const { services } = await renderApp('/contacts');
  fakeServer.on('GET /session', buildErrorResponse(401, 'Removed.', { code: 'member_removed' }));

  await emitSocketEvent('resync', {});

  expect(services.notifications.dismissAllNotifications).toHaveBeenCalledTimes(1);
});
