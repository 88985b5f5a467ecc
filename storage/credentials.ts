import { z } from "zod/v3";

import type { SecureStore } from "@/platform/secure-store";
import type { User } from "@/types/api";
import { parseJson } from "@/utils/parse-json";

const STORAGE_KEY = "credentials";
const SCHEMA_VERSION = 1;

export const tokensSchema = z.object({ access: z.string(), refresh: z.string() });

export type Tokens = z.infer<typeof tokensSchema>;

export interface Credentials extends Tokens {
  user: User;
}

const storedSessionSchema = z.object({
  credentials: tokensSchema.extend({ user: z.custom<User>(Boolean) }).optional(),
  /** Replaces `credentials` after a refused refresh, which the background task often meets first. */
  expiredLogin: z
    .object({ username: z.string().optional(), email: z.string().optional() })
    .optional(),
});

const recordSchema = storedSessionSchema.extend({ schemaVersion: z.literal(SCHEMA_VERSION) });

export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readSession(secureStore: SecureStore): Promise<StoredSession> {
  return recordSchema.safeParse(parseJson(await secureStore.get(STORAGE_KEY))).data ?? {};
}

export function writeSession(secureStore: SecureStore, session: StoredSession) {
  return secureStore.set(
    STORAGE_KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...session }),
  );
}

export function deleteSession(secureStore: SecureStore) {
  return secureStore.delete(STORAGE_KEY);
}
