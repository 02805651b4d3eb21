import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSignIn, useSignOut } from '@/src/shared/hooks/useAuthentication';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { useSession, useSetSession } from '@/src/shared/hooks/useSession';
import { Button } from '@/src/shared/ui/Button';
import { buildEmployee, buildSession } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { pressButton, renderApp } from '@/test/render-app';

const employeeSession = buildSession({ member: buildEmployee() });
const newUserSession = buildSession({ member: null, business: null });

function SignInProbe() {
  const signIn = useSignIn();
  const credentials = { token: 'employee-token', session: employeeSession };
  return <Button label="Sign in" onPress={() => signIn(credentials)} />;
}

function SignOutProbe() {
  useSession();
  useMembers();
  return <Button label="Sign out" onPress={useSignOut().mutate} />;
}

function OnboardingProbe() {
  const setSession = useSetSession();
  return <Button label="Create" onPress={() => setSession(buildSession(), '/numbers')} />;
}

const routes = {
  '(auth)/sign-in': SignInProbe,
  '(onboarding)/onboarding': OnboardingProbe,
  '(app)/(tabs)/calls': SignOutProbe,
};

test.each([
  ['a signed-out user', '/contacts', null, '/sign-in'],
  ['a user without a business', '/contacts', newUserSession, '/onboarding'],
  ['an owner', '/', buildSession(), '/calls'],
  ['an owner', '/sign-in', buildSession(), '/calls'],
  ['an owner', '/numbers', buildSession(), '/numbers'],
  ['an employee', '/numbers', employeeSession, '/calls'],
  ['an employee', '/team', employeeSession, '/calls'],
])('%s who opens %s gets the route that the session allows', async (_, path, session, expected) => {
  await renderApp(path, { session });

  expect(screen).toHavePathname(expected);
});

test('signing in stores the token and opens Calls', async () => {
  const { services } = await renderApp('/', { session: null, routes });

  await pressButton('Sign in');

  expect(screen).toHavePathname('/calls');
  await expect(services.tokenStorage.getToken()).resolves.toBe('employee-token');
});

test('leaving onboarding opens the landing route over the tabs', async () => {
  await renderApp('/', { session: newUserSession, routes });

  await pressButton('Create');

  expect(screen).toHavePathname('/numbers');
  act(() => router.back());
  expect(screen).toHavePathname('/calls');
});

test('signing out revokes and deletes the token', async () => {
  const { services } = await renderApp('/calls', { routes });

  await pressButton('Sign out');

  expect(screen).toHavePathname('/sign-in');
  expect(fakeServer.getRequests('POST /auth/sign-out')).toHaveLength(1);
  await expect(services.tokenStorage.getToken()).resolves.toBeNull();
});

test('signing out works when the server is unreachable', async () => {
  const responses = { 'POST /auth/sign-out': buildNetworkFailure() };
  await renderApp('/calls', { routes, responses });

  await pressButton('Sign out');

  expect(screen).toHavePathname('/sign-in');
});

test("the next user does not get the previous user's cached data", async () => {
  await renderApp('/calls', { routes });

  await pressButton('Sign out');
  await pressButton('Sign in');

  expect(fakeServer.getRequests('GET /members')).toHaveLength(2);
});

test('an expired token opens sign-in', async () => {
  await renderApp('/calls', { responses: { 'GET /session': buildErrorResponse(401, 'Expired.') } });

  expect(screen).toHavePathname('/sign-in');
});

test('a session that fails to load can be retried', async () => {
  const responses = { 'GET /session': buildErrorResponse(500, 'Server error.') };
  await renderApp('/contacts', { responses });
  fakeServer.on('GET /session', buildSession());

  await pressButton('Retry');

  expect(screen).toHavePathname('/contacts');
  expect(screen.getByRole('switch', { name: 'Online' })).toBeOnTheScreen();
});

test('a session that fails to load can be signed out of', async () => {
  await renderApp('/', { responses: { 'GET /session': buildErrorResponse(500, 'Server error.') } });

  await pressButton('Sign out');

  expect(screen).toHavePathname('/sign-in');
});
