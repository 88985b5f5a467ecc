import { createSocketsStandIn } from "@/dev/stand-ins/sockets";
import { createRealtimeClient, type RealtimeEvent } from "@/services/realtime/client";
import { createSyncHarness } from "@/tests/support/sync-harness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectClient({ isSignedIn = false } = {}) {
  const { server, launch } = createSyncHarness();
  const { session, apiClient } = launch();
  if (isSignedIn) await session.start(server.addUser());
  const sockets = createSocketsStandIn();
  const client = createRealtimeClient({
    sockets,
    apiUrl: "https://api.test",
    session,
    refreshTokens: apiClient.refreshTokens,
  });
  const events: RealtimeEvent[] = [];
  client.subscribe((event) => events.push(event));
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  sockets.getLatest().accept();
  return { server, session, sockets, client, events };
}

test("an anonymous phone authenticates with its device id, outside the URL", async () => {
  const { sockets, session } = await connectClient();

  expect(sockets.getLatest()).toMatchObject({
    url: "wss://api.test/ws",
    sentMessages: [{ type: "authenticate", deviceId: await session.getDeviceId() }],
  });
});

test("a signed-in user authenticates with the access token", async () => {
  const { sockets } = await connectClient({ isSignedIn: true });

  expect(sockets.getLatest().sentMessages).toEqual([{ type: "authenticate", access: "access-1" }]);
});

test("passes changes on and ignores unknown messages", async () => {
  const { sockets, events } = await connectClient();

  sockets.getLatest().receive({ type: "announcement" });
  sockets.getLatest().receive({ type: "change", entityType: "task", id: "task-1" });

  expect(events.slice(1)).toEqual([{ type: "change", entityType: "task", id: "task-1" }]);
});

test("reports the connection after a close as a reconnect", async () => {
  const { sockets, events } = await connectClient();

  sockets.getLatest().closeFromServer(1006);
  await jest.advanceTimersByTimeAsync(1_000);
  sockets.getLatest().accept();

  expect(events).toEqual([
    { type: "connected", isReconnect: false },
    { type: "connected", isReconnect: true },
  ]);
});

test("doubles the delay after each failed attempt", async () => {
  const random = jest.spyOn(Math, "random").mockReturnValue(1);
  const { sockets } = await connectClient();
  const attemptCounts = [];

  for (const delayMs of [1_000, 2_000, 3_999]) {
    sockets.getLatest().closeFromServer(1006);
    await jest.advanceTimersByTimeAsync(delayMs);
    attemptCounts.push(sockets.opened.length);
  }

  expect(attemptCounts).toEqual([2, 3, 3]);
  random.mockRestore();
});

test("keeps a socket that answers its ping", async () => {
  const { sockets } = await connectClient();

  await jest.advanceTimersByTimeAsync(25_000);
  sockets.getLatest().receive({ type: "pong" });
  await jest.advanceTimersByTimeAsync(24_000);

  expect(sockets.opened.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test("replaces a socket that does not answer its ping", async () => {
  const { sockets } = await connectClient();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(sockets.opened.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("refreshes a refused access token and reconnects with the new one", async () => {
  const { sockets } = await connectClient({ isSignedIn: true });

  sockets.getLatest().closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(1_000);
  sockets.getLatest().accept();

  expect(sockets.getLatest().sentMessages).toEqual([{ type: "authenticate", access: "access-2" }]);
});

test("opens no socket after disconnect", async () => {
  const { sockets, client } = await connectClient();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets.opened.map(({ isClosed }) => isClosed)).toEqual([true]);
});
