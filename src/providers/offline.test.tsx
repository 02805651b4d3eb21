import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { OFFLINE_CACHE_KEY } from '@/src/data/offline-cache';
import { closeUserStorage, createUserStore } from '@/src/data/user-storage';
import { useSignIn } from '@/src/shared/hooks/useAuthentication';
import { Button } from '@/src/shared/ui/Button';
import { useSessionStore } from '@/src/stores/session-store';
import { buildMember, buildSession } from '@/test/factories';
import { buildErrorResponse, buildNetworkFailure, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { pressButton, renderApp } from '@/test/render-app';

const session = buildSession();
const pendingResponses = { 'GET /session': () => new Promise(() => {}) };
const useUnsentStore = createUserStore('unsent', () => ({ texts: [] }), {
  countUnsentTexts: (state) => state.texts.length,
});

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(10_000));
const addUnsentText = () => act(() => useUnsentStore.setState({ texts: ['On our way'] }));

async function stopApp() {
  await advanceTimers();
  screen.unmount();
  closeUserStorage();
  useSessionStore.setState(useSessionStore.getInitialState());
}

async function createSavedCache() {
  await renderApp('/settings', { session });
  await stopApp();
}

test('opens from the cache before any response', async () => {
  await createSavedCache();

  await renderApp('/settings', { responses: pendingResponses });

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
});

test('refetches restored data', async () => {
  await createSavedCache();

  await renderApp('/settings', {
    responses: { 'GET /session': { ...session, member: buildMember({ displayName: 'Maya Ito' }) } },
  });

  expect(screen.getByText('Maya Ito')).toBeOnTheScreen();
});

test('keeps the cache through a launch whose requests fail', async () => {
  await createSavedCache();
  await renderApp('/settings', { responses: { 'GET /session': buildNetworkFailure() } });
  await stopApp();

  await renderApp('/settings', { responses: pendingResponses });

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
});

test("ignores another version's cache", async () => {
  await createSavedCache();
  await AsyncStorage.mergeItem(OFFLINE_CACHE_KEY, '{"buster":"0.0.1"}');

  await renderApp('/settings', { responses: pendingResponses });

  expect(screen.queryByText('Maya Chen')).toBeNull();
});

test('starts from the server when the cache is corrupt', async () => {
  const logSpies = ['error', 'warn'].map((name) => jest.spyOn(console, name).mockImplementation());
  await AsyncStorage.setItem(OFFLINE_CACHE_KEY, '{"clientSta');

  await renderApp('/settings');

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
  logSpies.forEach((spy) => spy.mockRestore());
});

test('restores unsent texts with no response', async () => {
  await renderApp('/settings', { session });
  addUnsentText();
  await stopApp();

  await renderApp('/settings', { responses: pendingResponses });

  expect(useUnsentStore.getState().texts).toEqual(['On our way']);
});

test('warns about unsent texts before signing out', async () => {
  await renderApp('/settings');
  addUnsentText();

  await pressButton('Sign out');

  expect(screen.getByText(/1 text hasn’t been sent/)).toBeOnTheScreen();
});

test("signing out deletes the user's cache, stores and photos", async () => {
  const { services } = await renderApp('/settings', { session });
  addUnsentText();

  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await advanceTimers();

  expect(await AsyncStorage.getAllKeys()).not.toContain(OFFLINE_CACHE_KEY);
  expect(await AsyncStorage.getItem(`deskbell.user.${session.userId}.unsent`)).toBeNull();
  expect(services.photoStorage.deleteUserPhotos).toHaveBeenCalledWith(session.userId);
});

test.each([
  ['the same user', session, ['On our way']],
  ['another user', { ...session, userId: 'another-user' }, []],
])('after the token expires, %s has their own unsent texts', async (_, nextSession, expected) => {
  function SignInProbe() {
    const signIn = useSignIn();
    return (
      <Button label="Sign in" onPress={() => signIn({ token: 'new', session: nextSession })} />
    );
  }
  await renderApp('/settings', { session, routes: { '(auth)/sign-in': SignInProbe } });
  addUnsentText();
  fakeServer.on('GET /session', buildErrorResponse(401, 'Expired.'));
  await emitSocketEvent('resync', {});
  fakeServer.on('GET /session', nextSession);

  await pressButton('Sign in');

  expect(useUnsentStore.getState().texts).toEqual(expected);
});
