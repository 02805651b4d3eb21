import { create } from 'zustand';

/** `isVisiting` is true from opening the store's page until the app is in the foreground again. */
export const useStoreVisit = create(() => ({ isVisiting: false }));
