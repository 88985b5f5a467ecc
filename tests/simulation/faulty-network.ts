import { once } from "node:events";

import { sendWithFetch, type HttpResponse, type Network } from "@/platform/network";

import type { Random } from "./random";
import { API_URL } from "./server";

const NETWORK_FAULTS = [
  "dropped request",
  "dropped response",
  "5xx before commit",
  "5xx after commit",
  "timeout after commit",
  "captive portal",
  "app killed after commit",
] as const;
const FAULT_PROBABILITY = 0.2;

const CAPTIVE_PORTAL = { status: 200, headers: {}, body: "<html>Sign in to Wi-Fi</html>" };
const BAD_GATEWAY = { status: 502, headers: {}, body: "<html>502 Bad Gateway</html>" };
const SERVER_ERROR = { status: 500, headers: {}, body: '{"code":"server_error","fields":{}}' };

interface NetworkConditions {
  random: Random;
  hasFaults: () => boolean;
  isOnline: () => boolean;
  readFile: (uri: string) => Buffer<ArrayBuffer>;
  killApp: () => void;
  countEvent: (name: string) => void;
}

/** Real HTTP to the simulation's server, with one request in five going wrong. */
export function createFaultyNetwork(conditions: NetworkConditions): Network {
  const { random, hasFaults, isOnline, readFile, killApp, countEvent } = conditions;

  async function transmit(send: () => Promise<HttpResponse>, signal: AbortSignal) {
    if (!isOnline()) throw new Error("The phone is offline");
    const fault = hasFaults() && random.isChosen(FAULT_PROBABILITY) && random.pick(NETWORK_FAULTS);
    if (fault) countEvent(fault);
    if (fault === "dropped request") throw new Error(fault);
    if (fault === "5xx before commit") return SERVER_ERROR;
    if (fault === "captive portal") return CAPTIVE_PORTAL;

    const response = await send();
    if (response.status === 401) countEvent("expired token");
    if (fault === "5xx after commit") return BAD_GATEWAY;
    if (fault === "app killed after commit") killApp();
    if (fault === "timeout after commit" && !signal.aborted) await once(signal, "abort");
    if (fault) throw new Error(fault);
    return response;
  }

  return {
    apiUrl: API_URL,
    send: (request) => transmit(() => sendWithFetch(request), request.signal),
    upload: ({ url, headers, fileUri, fileFieldName, fields, signal }) =>
      transmit(async () => {
        const body = new FormData();
        Object.entries(fields).forEach(([name, value]) => body.append(name, value));
        body.append(fileFieldName, new Blob([readFile(fileUri)]), "photo.jpg");
        const response = await fetch(url, { method: "POST", headers, body, signal });
        const responseHeaders = Object.fromEntries(response.headers);
        return { status: response.status, headers: responseHeaders, body: await response.text() };
      }, signal),
  };
}
