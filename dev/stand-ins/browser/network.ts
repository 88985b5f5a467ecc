import { sendWithFetch } from "@/platform/network";
import type { HttpResponse, Network, UploadRequest } from "@/platform/network";

const OFFLINE_KEY = "preview.offline";

function applyAirplaneMode(): void {
  if (localStorage.getItem(OFFLINE_KEY) === "true") {
    Object.defineProperty(navigator, "onLine", { value: false, configurable: true });
  } else {
    Reflect.deleteProperty(navigator, "onLine");
  }
}

/** Unlike the browser's own offline mode, this one lets the page reload, and it persists. */
export function setOnline(isOnline: boolean): void {
  localStorage.setItem(OFFLINE_KEY, String(!isOnline));
  applyAirplaneMode();
  window.dispatchEvent(new Event(isOnline ? "online" : "offline"));
}

function requireConnection(): void {
  if (!navigator.onLine) throw new TypeError("Network request failed: navigator.onLine is false");
}

function readResponse(xhr: XMLHttpRequest): HttpResponse {
  const headerLines = xhr.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm);
  const headers = Object.fromEntries([...headerLines].map(([, name, value]) => [name, value]));
  return { status: xhr.status, headers, body: xhr.responseText };
}

async function uploadWithXhr(request: UploadRequest): Promise<HttpResponse> {
  requireConnection();
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append(request.fileFieldName, await (await fetch(request.fileUri)).blob(), "photo.jpg");
  request.signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open("POST", request.url);
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }) => request.onProgress(loaded / total);
    xhr.onload = () => resolve(readResponse(xhr));
    xhr.onerror = xhr.onabort = () => reject(new TypeError(`Upload to ${request.url} failed`));
    request.signal.addEventListener("abort", () => xhr.abort());
    xhr.send(form);
  });
}

export function createNetwork(apiUrl: string): Network {
  applyAirplaneMode();
  return {
    apiUrl,
    async send(request) {
      requireConnection();
      return sendWithFetch(request);
    },
    upload: uploadWithXhr,
  };
}
