import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import { listenOnPort } from "@/dev/api-server/listen";
import { createApiServer } from "@/dev/api-server/server";

let httpServer: Server;

async function startServer() {
  const server = createApiServer();
  httpServer = await listenOnPort(server.network, 0);
  return { server, origin: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}` };
}

afterEach(() => {
  httpServer.closeAllConnections();
  httpServer.close();
});

test("serves a stored record over HTTP", async () => {
  const { server, origin } = await startServer();
  server.reports.add({ id: "report-a", category: "footpath" });

  const response = await fetch(`${origin}/reports/report-a`);

  expect(await response.json()).toMatchObject({ category: "footpath" });
});

test("reads the id of a multipart upload", async () => {
  const { origin } = await startServer();
  const body = new FormData();
  body.append("photo", new Blob(["bytes"]), "photo.jpg");
  body.append("id", "photo-1");

  const response = await fetch(`${origin}/media`, { method: "POST", body });

  expect(await response.json()).toMatchObject({ id: "photo-1" });
});

test("closes the connection for a dropped response", async () => {
  const { server, origin } = await startServer();
  server.injectFault("*", { type: "drop_response" });

  await expect(fetch(`${origin}/reports`)).rejects.toThrow("fetch failed");
});
