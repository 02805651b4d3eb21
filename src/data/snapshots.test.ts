import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { buildSnapshot, MAX_SNAPSHOT_LENGTH, useCallSnapshot } from './snapshots';
import { closeUserStorage, deleteUserStorage, openUserStorage } from './user-storage';

afterEach(closeUserStorage);

test.each([
  [null, 2, true],
  [null, 1, false],
  ['cursor', 2, false],
])(
  'with nextCursor=%s and maxRowCount=%i, isComplete is %s',
  (nextCursor, maxRowCount, expected) => {
    expect(buildSnapshot({ results: ['a', 'b'], nextCursor }, maxRowCount).isComplete).toBe(
      expected,
    );
  },
);

test('rows past the length limit are dropped', () => {
  const row = 'x'.repeat(MAX_SNAPSHOT_LENGTH / 2);

  expect(buildSnapshot({ results: [row, row], nextCursor: null })).toEqual({
    rows: [row],
    isComplete: false,
  });
});

test.each([
  [Constants.expoConfig?.version, []],
  ['0.0.1', null],
])('a snapshot saved by appVersion=%s restores the rows %j', async (appVersion, expectedRows) => {
  await openUserStorage('user-1');
  useCallSnapshot.setState({ rows: [], appVersion });
  closeUserStorage();

  await openUserStorage('user-1');

  expect(useCallSnapshot.getState().rows).toEqual(expectedRows);
});

test('signing out deletes the snapshot', async () => {
  await openUserStorage('user-1');
  useCallSnapshot.setState({ rows: [] });

  await deleteUserStorage('user-1');

  expect(useCallSnapshot.getState().rows).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
