import { getRetryDelayMs } from "@/services/outbox/retry-policy";
import { createSyncHarness } from "@/tests/support/sync-harness";

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T03:00:00Z") }));
afterEach(() => jest.useRealTimers());

function createOutageHarness() {
  const harness = createSyncHarness();
  harness.server.injectFault("POST /reports", { type: "status", status: 503 });
  harness.outbox.setTimerEnabled(true);
  return harness;
}

test("the delay doubles from 30 s to 30 minutes", () => {
  const delaysS = [1, 2, 3, 4, 5, 6, 7, 8].map((count) => getRetryDelayMs(count) / 1000);

  expect(delaysS).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
});

test.each([
  ["a 500", { type: "status", status: 500 }, "server_error"],
  ["a 408", { type: "status", status: 408, code: "request_timeout" }, "request_timeout"],
  ["a throttling 429", { type: "status", status: 429, code: "throttled" }, "throttled"],
  ["a captive portal's 200", { type: "html" }, "invalid_response"],
  ["a captive portal's 403", { type: "html", status: 403 }, "invalid_response"],
  ["a dropped request", { type: "drop_request" }, "offline"],
] as const)("%s leaves the item queued", async (_title, fault, lastError) => {
  const { server, submitReport, getItem } = createSyncHarness();
  server.injectFault("POST /reports", fault);

  await submitReport();

  expect(getItem()).toMatchObject({ state: "queued", attempts: 1, lastError });
});

test.each([
  [400, "invalid"],
  [403, "access_denied"],
  [409, "id_conflict"],
  [413, "photo_too_large"],
  [429, "daily_limit_reached"],
])("a %d %s fails the item with no retry", async (status, code) => {
  const { server, outbox, submitReport, getItem } = createSyncHarness();
  server.injectFault("POST /reports", { type: "status", status, code });

  await submitReport();
  await outbox.sync({ ignoresBackoff: true });

  expect(getItem()).toMatchObject({ state: "failed", lastError: code });
  expect(server.getRequests("POST /reports")).toHaveLength(1);
});

test("a refusal keeps its field errors", async () => {
  const { server, submitReport, getItem } = createSyncHarness();
  const fields = { description: ["min_length"] };
  server.injectFault("POST /reports", { type: "status", status: 400, code: "invalid", fields });

  await submitReport();

  expect(getItem()?.lastErrorFields).toEqual({ description: ["min_length"] });
});

test("the timer retries on the backoff schedule", async () => {
  const { server, submitReport } = createOutageHarness();

  await submitReport();
  await jest.advanceTimersByTimeAsync(210_000);

  expect(server.getRequests("POST /reports").map(({ headers }) => headers.devicetime)).toEqual([
    "2027-01-10T03:00:00.000Z",
    "2027-01-10T03:00:30.000Z",
    "2027-01-10T03:01:30.000Z",
    "2027-01-10T03:03:30.000Z",
  ]);
});

test("the tenth failure fails the item", async () => {
  const { server, submitReport, getItem } = createOutageHarness();

  await submitReport();
  await jest.advanceTimersByTimeAsync(12 * HOUR_MS);

  expect(getItem()).toMatchObject({ state: "failed", attempts: 10 });
  expect(server.getRequests("POST /reports")).toHaveLength(10);
});

test("a refusal after nine failures is not reported as exhausted attempts", async () => {
  const { server, outbox, submitReport, getItem } = createSyncHarness();
  server.injectFault("POST /reports", { type: "status", status: 503 }, 9);
  server.injectFault("POST /reports", { type: "status", status: 400, code: "invalid" });
  outbox.setTimerEnabled(true);

  await submitReport();
  await jest.advanceTimersByTimeAsync(12 * HOUR_MS);

  expect(getItem()).toMatchObject({ state: "failed", attempts: 9, lastError: "invalid" });
});

test("the backoff survives a restart", async () => {
  const { server, submitReport, launch } = createOutageHarness();
  await submitReport();

  await launch().outbox.sync();

  expect(server.getRequests("POST /reports")).toHaveLength(1);
});

test("an attempt ahead of the backoff is made but not counted", async () => {
  const { server, outbox, submitReport, getItem } = createOutageHarness();
  await submitReport();

  await outbox.sync({ ignoresBackoff: true });

  expect(server.getRequests("POST /reports")).toHaveLength(2);
  expect(getItem()?.attempts).toBe(1);
});

test("Retry-After is honoured even by a sync that ignores the backoff", async () => {
  const { server, outbox, submitReport, getItem } = createSyncHarness();
  server.injectFault(
    "POST /reports",
    { type: "status", status: 429, code: "throttled", retryAfterSeconds: 600 },
    1,
  );
  outbox.setTimerEnabled(true);
  await submitReport();

  await jest.advanceTimersByTimeAsync(599_000);
  await outbox.sync({ ignoresBackoff: true });
  expect(getItem()?.state).toBe("queued");
  await jest.advanceTimersByTimeAsync(1000);

  expect(getItem()?.state).toBe("done");
});

test("a clock that is set back does not stall an item", async () => {
  const { server, outbox, submitReport, getItem } = createOutageHarness();
  await submitReport();
  server.clearFaults();

  jest.setSystemTime(new Date("2020-01-01T00:00:00Z"));
  await outbox.sync();

  expect(getItem()?.state).toBe("done");
});

test("a manual retry resets the attempts", async () => {
  const { outbox, submitReport, getItem } = createOutageHarness();
  await submitReport();
  await jest.advanceTimersByTimeAsync(12 * HOUR_MS);

  await outbox.retry("report-a");
  await outbox.sync();

  expect(getItem()).toMatchObject({ state: "queued", attempts: 1 });
});
