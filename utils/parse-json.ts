/** Returns undefined, which no JSON text encodes, when `text` is null or malformed. */
export function parseJson(text: string | null): unknown {
  if (text === null) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
