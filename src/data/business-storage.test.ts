import { buildSession } from '@/test/factories';
import { createFakeServices } from '@/test/fake-services';

import { openBusinessStorage } from './business-storage';
import { closeUserStorage, createUserStore, openUserStorage } from './user-storage';

const useDraftStore = createUserStore('draft', () => ({ text: '' }));
const { photoStorage } = createFakeServices();
const session = buildSession();
const sessionWithoutBusiness = buildSession({ member: null, business: null });
const otherBusinessSession = buildSession({ business: { ...session.business, id: 'other' } });

function saveDraftAndClose() {
  useDraftStore.setState({ text: 'Call Dana' });
  closeUserStorage();
}

test.each([
  ['the same business', session, 'Call Dana'],
  ['another business', otherBusinessSession, ''],
  ['no business', sessionWithoutBusiness, ''],
])('a draft is kept only for its business: signing in to %s', async (_, nextSession, expected) => {
  await openBusinessStorage(session, photoStorage);
  saveDraftAndClose();

  await openBusinessStorage(nextSession, photoStorage);

  expect(useDraftStore.getState().text).toBe(expected);
});

test('a draft that was saved without a business id is kept', async () => {
  await openUserStorage(session.userId);
  saveDraftAndClose();

  await openBusinessStorage(session, photoStorage);

  expect(useDraftStore.getState().text).toBe('Call Dana');
});
