import type { ImageSource } from "expo-image";

export type PhotoSource = string | ImageSource;

/** Caches a photo under its URL without the query, which holds a signature that expires. */
export function toImageSource(source: PhotoSource): ImageSource {
  return typeof source === "string" ? { uri: source, cacheKey: source.split("?")[0] } : source;
}
