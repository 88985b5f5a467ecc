import { z } from "zod/v3";

export const fixSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number().nullable(),
  isMocked: z.boolean(),
});

export const stampedPhotoSchema = z.object({
  /** A file name in `PhotoFiles`. */
  path: z.string(),
  capturedAt: z.string(),
  /** Null until the GPS answers, and when it does not. */
  fix: fixSchema.nullable(),
});

export type Fix = z.infer<typeof fixSchema>;
export type LocalPhoto = z.infer<typeof stampedPhotoSchema>;

/** Keeps only what is stamped. iOS reports a negative accuracy when it has none. */
export function toFix({ lat, lng, accuracyM, isMocked }: Fix): Fix {
  return { lat, lng, accuracyM: accuracyM !== null && accuracyM >= 0 ? accuracyM : null, isMocked };
}
