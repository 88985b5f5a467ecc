export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** A JPEG, as returned by `PhotoFiles.getUri`. */
  fileUri: string;
  fileFieldName: string;
  fields: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is in 0..1. */
  onProgress: (fraction: number) => void;
}

export interface HttpResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
  body: string;
}

/** Both methods resolve for every HTTP status, and reject on a network error or an abort. */
export interface Network {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  send(request: HttpRequest): Promise<HttpResponse>;
  /** Sends a multipart POST. */
  upload(request: UploadRequest): Promise<HttpResponse>;
}

export async function sendWithFetch({ url, ...init }: HttpRequest): Promise<HttpResponse> {
  const response = await fetch(url, init);
  const headers: Record<string, string> = {};
  response.headers.forEach((value, name) => {
    headers[name] = value;
  });
  const body = await response.text();
  // On Android, expo/fetch resolves to the part of the body that arrived before an abort.
  if (init.signal.aborted) throw new Error("The request was aborted while its body was read");
  return { status: response.status, headers, body };
}
