import Constants from "expo-constants";
import { z } from "zod/v3";

/** The `extra` section of app.config.ts. */
const extraSchema = z.object({
  apiUrl: z.string().regex(/^https?:\/\/./, "NOJOR_API_URL must be an http(s) URL at build time"),
  hasGoogleMapsKey: z.boolean(),
});

export function getNativeConfig() {
  return extraSchema.parse(Constants.expoConfig?.extra);
}
