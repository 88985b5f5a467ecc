import { TEST_METRO_URL } from "@/dev/scripts/test-stack";

interface PreviewFile {
  contentType: string;
  body: Buffer;
}

export const BUNDLE_URL = `${TEST_METRO_URL}/preview.bundle?platform=web&dev=false&minify=false`;

const filesByUrl = new Map<string, PreviewFile>();

/** Fetches a file from Metro once per run. A page that is served from here can reload offline. */
export async function getPreviewFile(url: string): Promise<PreviewFile> {
  const cachedFile = filesByUrl.get(url);
  if (cachedFile) return cachedFile;

  const response = await fetch(url);
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`Metro answered ${response.status} for ${url}: ${body.subarray(0, 2000)}`);
  }
  const file = { contentType: response.headers.get("content-type") ?? "", body };
  filesByUrl.set(url, file);
  return file;
}
