import { createServer, type IncomingMessage, type Server } from "node:http";
import { buffer } from "node:stream/consumers";

import type { HttpResponse, Network } from "@/platform/network";

async function forwardRequest(
  network: Network,
  message: IncomingMessage,
  signal: AbortSignal,
): Promise<HttpResponse> {
  const headers = Object.fromEntries(
    Object.entries(message.headers).map(([name, value]) => [name, String(value)]),
  );
  const request = { url: network.apiUrl + message.url, headers, signal };
  const body = await buffer(message);
  if (!headers["content-type"]?.startsWith("multipart/")) {
    return network.send({ ...request, method: message.method ?? "GET", body: body.toString() });
  }

  // Only the `id` field is read: the photo's bytes are not stored.
  const id = /name="id"\r\n(?:.+\r\n)*\r\n(.+)\r\n/.exec(body.toString("latin1"))?.[1] ?? "";
  const upload = { fileUri: "", fileFieldName: "photo", fields: { id }, onProgress: () => {} };
  return network.upload({ ...request, ...upload });
}

/** Serves an in-memory server's `network` over HTTP on the loopback interface. */
export function listenOnPort(network: Network, port: number): Promise<Server> {
  const server = createServer((message, response) => {
    const controller = new AbortController();
    response.on("close", () => controller.abort());
    forwardRequest(network, message, controller.signal).then(
      ({ status, headers, body }) => response.writeHead(status, headers).end(body),
      () => response.destroy(),
    );
  });
  return new Promise((resolve) => server.listen(port, "127.0.0.1", () => resolve(server)));
}
