import { createStore, useStore } from "zustand";

import type { StoredSession } from "@/storage/credentials";
import type { User } from "@/types/api";

interface SessionState {
  user: User | null;
  /** Set from a refused token refresh until the next sign-in or dismissal. */
  expiredLogin?: StoredSession["expiredLogin"];
}

export function createSessionStore() {
  return createStore<SessionState>(() => ({ user: null }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** Written only by `services/session`, which keeps it in step with the secure store. */
export const sessionStore = createSessionStore();

export function useCurrentUser(): User | null {
  return useStore(sessionStore, (state) => state.user);
}

export function useExpiredLogin() {
  return useStore(sessionStore, (state) => state.expiredLogin);
}
