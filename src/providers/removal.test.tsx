import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { createUserStore } from '@/src/data/user-storage';
import { buildEmployee, buildSession } from '@/test/factories';
import { buildErrorResponse, fakeServer } from '@/test/fake-server';
import { emitSocketEvent } from '@/test/fake-socket';
import { renderApp } from '@/test/render-app';

const NOTICE_TITLE = 'You’re no longer part of Harbor Plumbing';

const useDraftStore = createUserStore('draft', () => ({ text: '' }));
const session = buildSession({ member: buildEmployee() });
const draftKey = `deskbell.user.${session.userId}.draft`;

async function revokeToken(code) {
  await renderApp('/calls', { session });
  act(() => useDraftStore.setState({ text: 'Call Dana' }));
  fakeServer.on('GET /session', buildErrorResponse(401, 'Signed out.', { code }));
  await emitSocketEvent('resync', {});
}

test('a removed member is told why they are at sign-in', async () => {
  await revokeToken('member_removed');

  expect(screen).toHavePathname('/sign-in');
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test('a removal deletes everything that the phone saved for the business', async () => {
  await revokeToken('member_removed');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an expired token keeps drafts and shows no removal notice', async () => {
  await revokeToken('authentication_failed');

  expect(await AsyncStorage.getItem(draftKey)).toContain('Call Dana');
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
