import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { parseJson } from "@/utils/parse-json";

const STORAGE_KEY = "pushState";
const SCHEMA_VERSION = 1;

const stateSchema = z.object({
  token: z.string().nullable(),
  /** The newest notifications that this phone has turned into messages. */
  deliveredIds: z.array(z.string()),
});
const recordSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), state: stateSchema });

export type PushState = z.infer<typeof stateSchema>;

export async function readPushState(): Promise<PushState> {
  const record = recordSchema.safeParse(parseJson(await AsyncStorage.getItem(STORAGE_KEY)));
  return record.data?.state ?? { token: null, deliveredIds: [] };
}

export async function updatePushState(changes: Partial<PushState>): Promise<void> {
  const state = { ...(await readPushState()), ...changes };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION, state }));
}
