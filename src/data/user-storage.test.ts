import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  closeUserStorage,
  createUserStore,
  deleteUserStorage,
  openUserStorage,
} from './user-storage';

const useNoteStore = createUserStore('note', () => ({ text: '' }));

beforeEach(async () => {
  await openUserStorage('maya');
  useNoteStore.setState({ text: 'Call Dana' });
});

test('restores the state for the same user', async () => {
  closeUserStorage();
  expect(useNoteStore.getState().text).toBe('');

  await openUserStorage('maya');

  expect(useNoteStore.getState().text).toBe('Call Dana');
});

test('gives another user the initial state', async () => {
  await openUserStorage('theo');

  expect(useNoteStore.getState().text).toBe('');
});

test('discards a write made while signed out', async () => {
  closeUserStorage();
  useNoteStore.setState({ text: 'Late write' });

  await openUserStorage('theo');

  expect(useNoteStore.getState().text).toBe('');
});

test('hydrates a store that is created after sign-in synchronously', async () => {
  await AsyncStorage.setItem('deskbell.user.theo.late', '{"state":{"count":2},"version":0}');
  await openUserStorage('theo');

  expect(createUserStore('late', () => ({ count: 0 })).getState().count).toBe(2);
});

test('ignores a corrupt item', async () => {
  await AsyncStorage.setItem('deskbell.user.theo.note', '{"sta');

  await openUserStorage('theo');

  expect(useNoteStore.getState().text).toBe('');
});

test("deleting a user's items keeps those of another user", async () => {
  await deleteUserStorage('theo');

  expect(await AsyncStorage.getAllKeys()).toContain('deskbell.user.maya.note');
});

test("deletes the given user's items", async () => {
  await deleteUserStorage('maya');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
