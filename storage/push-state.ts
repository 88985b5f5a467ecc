import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import { parseJson } from "@/utils/parse-json";

const TOKEN_KEY = "pushToken";
const DELIVERED_IDS_KEY = "deliveredNotificationIds";
const SCHEMA_VERSION = 1;

const deliveredIdsSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  ids: z.array(z.string()),
});

export async function readOrCreatePushToken(createId: () => string): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? createId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** The newest notifications that this phone has turned into messages. */
export async function readDeliveredIds(): Promise<string[]> {
  const record = parseJson(await AsyncStorage.getItem(DELIVERED_IDS_KEY));
  return deliveredIdsSchema.safeParse(record).data?.ids ?? [];
}

export function writeDeliveredIds(ids: string[]): Promise<void> {
  return AsyncStorage.setItem(
    DELIVERED_IDS_KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, ids }),
  );
}
