import type { SecureStore } from "@/platform/secure-store";
import {
  deleteSession,
  readSession,
  writeSession,
  type Credentials,
  type StoredSession,
  type Tokens,
} from "@/storage/credentials";
import { readOrCreateDeviceId } from "@/storage/device-id";
import type { SessionStore } from "@/stores/session";
import type { User } from "@/types/api";
import { memoizeAsync } from "@/utils/memoize-async";

interface SessionDependencies {
  secureStore: SecureStore;
  store: SessionStore;
  createId: () => string;
}

export function createSession({ secureStore, store, createId }: SessionDependencies) {
  let credentials: Credentials | null = null;

  function applySession(next: StoredSession) {
    credentials = next.credentials ?? null;
    store.setState({ user: credentials?.user ?? null, expiredLogin: next.expiredLogin });
  }

  /** Reads the stored session, with no network. A failed read is repeated by the next call. */
  const hydrate = memoizeAsync(async () => applySession(await readSession(secureStore)));

  async function updateSession(next: StoredSession) {
    applySession(next);
    await writeSession(secureStore, next);
  }

  return {
    hydrate,

    getDeviceId: memoizeAsync(() => readOrCreateDeviceId(secureStore, createId)),

    async getCredentials(): Promise<Credentials | null> {
      await hydrate();
      return credentials;
    },

    getUserId: (): string | null => credentials?.user.id ?? null,

    /** Takes the response of `POST /auth/login` or `POST /auth/verify`. */
    async start({ access, refresh, user }: Credentials) {
      await hydrate();
      const next = { credentials: { access, refresh, user } };
      await writeSession(secureStore, next);
      applySession(next);
    },

    async end() {
      await deleteSession(secureStore);
      applySession({});
    },

    /** Ignored unless `user` is the signed-in user. */
    async updateUser(user: User) {
      if (credentials?.user.id !== user.id) return;
      await updateSession({ credentials: { ...credentials, user } });
    },

    /** Ignored when the session that held `usedRefresh` has ended or been replaced. */
    async replaceTokens(usedRefresh: string, tokens: Tokens) {
      if (credentials?.refresh !== usedRefresh) return;
      await updateSession({ credentials: { ...credentials, ...tokens } });
    },

    /** Ends the session that holds `refusedRefresh`, if it is still the current one. */
    async expire(refusedRefresh: string) {
      if (credentials?.refresh !== refusedRefresh) return;
      const { username, email } = credentials.user;
      await updateSession({
        expiredLogin: username ? { username } : { email: email ?? undefined },
      });
    },

    async dismissExpiry() {
      if (store.getState().expiredLogin) await updateSession({});
    },
  };
}

export type Session = ReturnType<typeof createSession>;
