import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

interface UserStoreOptions<State> {
  /** Selects the part of the state that is saved. The default is all of it. */
  partialize?: (state: State) => Partial<State>;
  /** Combines the saved state, if any, with the initial one. The default is a shallow merge. */
  merge?: (savedState: unknown, initialState: State) => State;
  /** The format version of the saved state. The default is 0. */
  version?: number;
  /** Counts the texts that signing out would discard, for the sign-out warning. */
  countUnsentTexts?: (state: State) => number;
}

interface RegisteredStore {
  reset(): void;
  rehydrate(): void;
  countUnsentTexts(): number;
}

const registeredStores = new Map<string, RegisteredStore>();

/** Items are held in memory, so that a store hydrates synchronously and no write precedes a read. */
let openStorage: { userId: string; items: Map<string, string | null> } | null = null;

export function getStorageKey(userId: string, name = ''): string {
  return `deskbell.user.${userId}.${name}`;
}

async function listStorageKeys(userId: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getStorageKey(userId)));
}

function writeItem(name: string, value: string | null): void {
  if (!openStorage) return;
  const key = getStorageKey(openStorage.userId, name);
  openStorage.items.set(key, value);
  void (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
}

const stateStorage: StateStorage = {
  getItem: (name) => openStorage?.items.get(getStorageKey(openStorage.userId, name)) ?? null,
  setItem: writeItem,
  removeItem: (name) => writeItem(name, null),
};

/**
 * Creates a zustand store that is saved for the signed-in user. It is hydrated before any signed-in
 * screen renders, holds its initial state while signed out, and is deleted by signing out.
 */
export function createUserStore<State extends object>(
  name: string,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  { partialize = (state) => state, countUnsentTexts, ...options }: UserStoreOptions<State> = {},
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initializer, {
      ...options,
      name,
      partialize,
      storage: createJSONStorage(() => stateStorage),
    }),
  );
  registeredStores.set(name, {
    reset: () => store.setState(store.getInitialState(), true),
    rehydrate: () => void store.persist.rehydrate(),
    countUnsentTexts: () => countUnsentTexts?.(store.getState()) ?? 0,
  });
  return store;
}

/** Loads the items of `userId` into every store, unless `signal` aborts first. */
export async function openUserStorage(userId: string, signal?: AbortSignal): Promise<void> {
  if (openStorage?.userId === userId) return;
  const items = new Map(await AsyncStorage.multiGet(await listStorageKeys(userId)));
  if (signal?.aborted) return;
  closeUserStorage();
  openStorage = { userId, items };
  registeredStores.forEach((store) => store.rehydrate());
}

/** Resets every store and keeps the saved items for the user's next sign-in. */
export function closeUserStorage(): void {
  openStorage = null;
  registeredStores.forEach((store) => store.reset());
}

export async function deleteUserStorage(userId: string): Promise<void> {
  closeUserStorage();
  await AsyncStorage.multiRemove(await listStorageKeys(userId));
}

export function getUnsentTextCount(): number {
  return [...registeredStores.values()].reduce((sum, store) => sum + store.countUnsentTexts(), 0);
}
