import type { Href } from 'expo-router';
import { create } from 'zustand';

interface SessionState {
  /** `undefined` until token storage has been read; `null` when signed out. */
  token: string | null | undefined;
  /** The route that opens over the tabs the next time the user enters the app. */
  landingRoute: Href | null;
  /** Set from the member's removal until the next sign-in. */
  removal: { businessName?: string } | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: undefined,
  landingRoute: null,
  removal: null,
}));

export function setSessionToken(token: string | null): void {
  useSessionStore.setState(token ? { token, removal: null } : { token });
}

export function signOutRemovedMember(): void {
  useSessionStore.setState({ token: null, removal: {} });
}

export function setLandingRoute(landingRoute: Href | null): void {
  useSessionStore.setState({ landingRoute });
}
