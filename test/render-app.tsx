import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { RootProviders } from '@/src/providers/RootProviders';

import { buildCallSettings, buildSession } from './factories';
import { fakeServer } from './fake-server';
import { createFakeServices } from './fake-services';
import { flushUpdates } from './flush-updates';

export { flushUpdates };

export async function pressButton(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Responses for the requests that the app makes on every screen. */
function getDefaultResponses(session) {
  return {
    'GET /session': session,
    'PUT /session/push-token': undefined,
    'POST /auth/sign-out': undefined,
    'GET /members': session?.member ? [session.member] : [],
    'GET /members/removed': [],
    'GET /numbers': [],
    'GET /billing/subscriptions': [],
    'GET /saved-replies': [],
    'GET /business': buildCallSettings(),
    'GET /blocked-numbers/status': { block: null },
    'GET /calls': { results: [], nextCursor: null },
    'GET /calls/live': [],
    'GET /contacts': { results: [], nextCursor: null },
    'GET /calls/summary': { unseenCount: 0 },
    'GET /conversations': { results: [], nextCursor: null },
    'GET /conversations/summary': { unreadCount: 0 },
  };
}

/**
 * Renders the real route tree at `path` under fake timers, signed in as the owner by default.
 * `session: null` starts signed out. `responses` maps routes to `fakeServer.on` responses.
 * `routes` adds or replaces route files, keyed by their path under app/ without the extension.
 */
export async function renderApp(
  path,
  { session = buildSession(), responses = {}, services = createFakeServices(), routes = {} } = {},
) {
  for (const [route, response] of Object.entries(getDefaultResponses(session))) {
    if (!fakeServer.hasResponse(route)) fakeServer.on(route, response);
  }
  Object.entries(responses).forEach(([route, response]) => fakeServer.on(route, response));
  if (session) await services.tokenStorage.setToken('test-token');

  renderRouter(
    { appDir: 'app', overrides: routes },
    {
      initialUrl: path,
      wrapper: ({ children }) => <RootProviders services={services}>{children}</RootProviders>,
    },
  );
  await flushUpdates();
  return { services };
}

/** Reports a network change to the rendered app, as the operating system would. */
export async function setNetworkAvailable(isConnected, type = undefined) {
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected, type }));
  await flushUpdates();
}
