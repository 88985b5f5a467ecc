import { File, UploadType } from "expo-file-system";

import {
  sendWithFetch,
  type HttpResponse,
  type Network,
  type UploadRequest,
} from "@/platform/network";

async function uploadFile(request: UploadRequest): Promise<HttpResponse> {
  const { status, headers, body } = await new File(request.fileUri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    fieldName: request.fileFieldName,
    mimeType: "image/jpeg",
    parameters: request.fields,
    headers: request.headers,
    signal: request.signal,
    // An iOS background session waits for connectivity and retries by itself, beside the outbox.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) =>
      request.onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
  const headerEntries = Object.entries(headers).map(
    ([name, value]) => [name.toLowerCase(), value] as const,
  );
  return { status, headers: Object.fromEntries(headerEntries), body };
}

export function createNativeNetwork(apiUrl: string): Network {
  return { apiUrl, send: sendWithFetch, upload: uploadFile };
}
