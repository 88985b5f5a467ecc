import type { SecureStore } from "@/platform/secure-store";
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
  type Credentials,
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

  function setCredentials(next: Credentials | null, isExpired = false) {
    credentials = next;
    store.setState({ user: next?.user ?? null, isExpired });
  }

  /** Reads the stored session, with no network. A failed read is repeated by the next call. */
  const hydrate = memoizeAsync(async () => setCredentials(await readCredentials(secureStore)));

  async function updateCredentials(next: Credentials) {
    setCredentials(next);
    await writeCredentials(secureStore, next);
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
      await writeCredentials(secureStore, { access, refresh, user });
      setCredentials({ access, refresh, user });
    },

    async end() {
      await deleteCredentials(secureStore);
      setCredentials(null);
    },

    /** Ignored unless `user` is the signed-in user. */
    async updateUser(user: User) {
      if (credentials?.user.id === user.id) await updateCredentials({ ...credentials, user });
    },

    /** Ignored when the session that held `usedRefresh` has ended or been replaced. */
    async replaceTokens(usedRefresh: string, tokens: Tokens) {
      if (credentials?.refresh !== usedRefresh) return;
      await updateCredentials({ ...credentials, ...tokens });
    },

    /** Ends the session that holds `refusedRefresh`, if it is still the current one. */
    async expire(refusedRefresh: string) {
      if (credentials?.refresh !== refusedRefresh) return;
      setCredentials(null, true);
      await deleteCredentials(secureStore);
    },

    dismissExpiry: () => store.setState({ isExpired: false }),
  };
}

export type Session = ReturnType<typeof createSession>;
