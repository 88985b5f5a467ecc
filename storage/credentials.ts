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

const recordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  credentials: tokensSchema.extend({ user: z.custom<User>(Boolean) }),
});

export async function readCredentials(secureStore: SecureStore): Promise<Credentials | null> {
  const record = recordSchema.safeParse(parseJson(await secureStore.get(STORAGE_KEY)));
  return record.data?.credentials ?? null;
}

export function writeCredentials(secureStore: SecureStore, credentials: Credentials) {
  return secureStore.set(
    STORAGE_KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, credentials }),
  );
}

export function deleteCredentials(secureStore: SecureStore) {
  return secureStore.delete(STORAGE_KEY);
}
