import { createStore, useStore } from "zustand";

import type { User } from "@/types/api";

export interface SessionState {
  user: User | null;
  /** True from a refused token refresh until the next sign-in or dismissal. */
  isExpired: boolean;
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({ user: null, isExpired: false }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Written only by `services/session`, which keeps it in step with the secure store. */
export const sessionStore = createSessionStore();

export function useCurrentUser(): User | null {
  return useStore(sessionStore, (state) => state.user);
}

export function useIsSessionExpired(): boolean {
  return useStore(sessionStore, (state) => state.isExpired);
}
