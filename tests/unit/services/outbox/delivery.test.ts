import AsyncStorage from "@react-native-async-storage/async-storage";

import { createSyncHarness } from "@/tests/support/sync-harness";

const THREE_PHOTOS = ["photo-1.jpg", "photo-2.jpg", "photo-3.jpg"];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("submit", () => {
  test("sends the payload with the uploaded photo URLs", async () => {
    const { server, submitReport, getItem } = createSyncHarness();

    await submitReport();

    expect(getItem()?.state).toBe("done");
    expect(server.getRequests("POST /reports")[0]?.body).toEqual({
      id: "report-a",
      category: "pothole",
      description: "Deep pothole at the gate",
      lat: 23.79,
      lng: 90.4,
      photoUrls: ["http://api.test/media/photo-1.jpg"],
    });
  });

  test("stores each item under its own key", async () => {
    const { setOnline, submitReport } = createSyncHarness();
    setOnline(false);

    await submitReport({ id: "report-a" });
    await submitReport({ id: "report-b" });

    expect(await AsyncStorage.getAllKeys()).toEqual(["outbox/report-a", "outbox/report-b"]);
  });

  test("rejects and queues nothing when storage is full", async () => {
    const { queueReport, getItem } = createSyncHarness();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk is full"));

    await expect(queueReport()).rejects.toThrow("Disk is full");

    expect(getItem()).toBeUndefined();
  });

  test("a double tap sends one request", async () => {
    const { server, submitReport } = createSyncHarness();

    await Promise.all([submitReport(), submitReport()]);
    await submitReport();

    expect(server.getRequests("POST /reports")).toHaveLength(1);
  });
});

describe("sync", () => {
  test("makes and counts no attempt while offline", async () => {
    const { server, setOnline, submitReport, getItem } = createSyncHarness();
    const upload = jest.spyOn(server.network, "upload");
    setOnline(false);

    await submitReport();

    expect(upload).not.toHaveBeenCalled();
    expect(getItem()).toMatchObject({ state: "queued", attempts: 0 });
  });

  test("does not count an attempt during which the phone went offline", async () => {
    const { server, outbox, setOnline, queueReport, getItem } = createSyncHarness();
    server.injectFault("POST /reports", { type: "delay" });
    await queueReport();
    await jest.advanceTimersByTimeAsync(1000);

    setOnline(false);
    await jest.advanceTimersByTimeAsync(20_000);
    await outbox.sync();

    expect(getItem()).toMatchObject({ state: "queued", attempts: 0 });
  });

  test("sends an item that was queued before a restart", async () => {
    const { server, setOnline, submitReport, launch } = createSyncHarness();
    setOnline(false);
    await submitReport();
    setOnline(true);

    await launch().outbox.sync();

    expect([...server.reports.records.keys()]).toEqual(["report-a"]);
  });

  test("an item that was uploading is queued after a restart", async () => {
    const { server, queueReport, getItem, launch } = createSyncHarness();
    server.injectFault("POST /media", { type: "delay" });
    await queueReport();
    await jest.advanceTimersByTimeAsync(1000);
    const restarted = launch();

    await restarted.outbox.load();

    expect([getItem()?.state, restarted.getItem()?.state]).toEqual(["uploading", "queued"]);
  });

  test("repeats the same body after a lost response", async () => {
    const { server, outbox, submitReport, getItem } = createSyncHarness();
    server.injectFault("POST /reports", { type: "drop_response" }, 1);
    await submitReport();

    await outbox.sync({ ignoresBackoff: true });

    const [first, second] = server.getRequests("POST /reports");
    expect(second?.body).toEqual(first?.body);
    expect(getItem()?.state).toBe("done");
  });

  test("overlapping syncs send an item once", async () => {
    const { server, outbox, setOnline, submitReport } = createSyncHarness();
    setOnline(false);
    await submitReport();
    setOnline(true);

    await Promise.all([outbox.sync(), outbox.sync({ ignoresBackoff: true })]);

    expect(server.getRequests().map(({ path }) => path)).toEqual(["/media", "/reports"]);
  });

  test("JSON without the item's id does not mark it done", async () => {
    const { server, submitReport, getItem } = createSyncHarness();
    jest
      .spyOn(server.network, "send")
      .mockResolvedValue({ status: 200, headers: {}, body: '{"captive":true}' });

    await submitReport();

    expect(getItem()).toMatchObject({ state: "queued", lastError: "invalid_response" });
  });

  test("reports the items of one sync together", async () => {
    const { outbox, setOnline, submitReport } = createSyncHarness();
    const listener = jest.fn();
    outbox.onSettled(listener);
    setOnline(false);
    await submitReport({ id: "report-a" });
    await submitReport({ id: "report-b" });
    setOnline(true);

    await outbox.sync();

    expect(listener.mock.calls).toMatchObject([[[{ id: "report-a" }, { id: "report-b" }]]]);
  });
});

describe("photos", () => {
  test("a retry after a restart resumes at the next photo", async () => {
    const { server, submitReport, launch } = createSyncHarness();
    const { upload } = server.network;
    jest
      .spyOn(server.network, "upload")
      .mockImplementationOnce(upload)
      .mockRejectedValueOnce(new Error("Connection reset"));
    await submitReport({ localPhotoPaths: THREE_PHOTOS });

    await launch().outbox.sync({ ignoresBackoff: true });

    expect(server.getRequests("POST /media").map(({ body }) => body)).toMatchObject([
      { id: "photo-1" },
      { id: "photo-2" },
      { id: "photo-3" },
    ]);
  });

  test("an expired photo is uploaded again with the same id", async () => {
    const { server, outbox, submitReport, getItem } = createSyncHarness();
    server.injectFault("POST /reports", { type: "drop_request" }, 1);
    await submitReport();
    server.media.urls.clear();

    await outbox.sync({ ignoresBackoff: true });

    expect(server.getRequests("POST /media").map(({ body }) => body)).toMatchObject([
      { id: "photo-1" },
      { id: "photo-1" },
    ]);
    expect(getItem()?.state).toBe("done");
  });

  test("photo_not_found after a new upload fails the item", async () => {
    const { server, submitReport, getItem } = createSyncHarness();
    server.injectFault("POST /reports", { type: "status", status: 400, code: "photo_not_found" });

    await submitReport();

    expect(getItem()).toMatchObject({ state: "failed", lastError: "photo_not_found" });
  });

  test("a missing file fails the item", async () => {
    const { outbox, photoPaths, setOnline, submitReport, getItem } = createSyncHarness();
    setOnline(false);
    await submitReport();
    photoPaths.clear();
    setOnline(true);

    await outbox.sync();

    expect(getItem()).toMatchObject({ state: "failed", lastError: "photo_missing" });
  });

  test("progress covers all of an item's photos", async () => {
    const { outbox, submitReport } = createSyncHarness();
    const fractions = new Set<number | undefined>();
    outbox.store.subscribe(({ upload }) => fractions.add(upload?.fraction));

    await submitReport({ localPhotoPaths: ["photo-1.jpg", "photo-2.jpg"] });

    expect([...fractions]).toEqual([undefined, 0, 0.25, 0.5, 0.75, 1]);
  });
});

describe("ownership", () => {
  test("an anonymous item is sent anonymously while a user is signed in", async () => {
    const { server, session, submitReport } = createSyncHarness();
    await session.start(server.addUser());

    await submitReport({ ownerId: null });

    expect(server.getRequests().map(({ user }) => user)).toEqual([null, null]);
  });

  test("another user neither sends nor discards an item", async () => {
    const { server, session, outbox, submitReport, getItem } = createSyncHarness();
    const owner = server.addUser();
    await session.start(server.addUser());

    await submitReport({ ownerId: owner.user.id });
    await outbox.discard("report-a");

    expect(server.getRequests()).toEqual([]);
    expect(getItem()?.state).toBe("queued");
  });

  test("an item outlives an expired session and is sent when its owner returns", async () => {
    const { server, session, outbox, submitReport, getItem } = createSyncHarness();
    const owner = server.addUser();
    await session.start(owner);
    server.auth.expireAccessTokens();
    server.auth.revokeRefreshTokens();
    await submitReport({ ownerId: "user-1" });
    expect(getItem()).toMatchObject({ state: "queued", attempts: 0 });

    await session.start(server.auth.issueTokens(owner.user));
    await outbox.sync();

    expect(server.getRequests("POST /reports").map(({ user }) => user?.id)).toEqual(["user-1"]);
  });

  test("a user change between the upload and the record stops the item", async () => {
    const { server, session, queueReport, getItem } = createSyncHarness();
    await session.start(server.addUser());
    const until = new Promise((resolve) => setTimeout(resolve, 1000));
    server.injectFault("POST /media", { type: "delay", until });
    await queueReport({ ownerId: "user-1" });
    await jest.advanceTimersByTimeAsync(500);

    await session.start(server.addUser());
    await jest.advanceTimersByTimeAsync(500);

    expect(server.getRequests("POST /reports")).toEqual([]);
    expect(getItem()).toMatchObject({ state: "queued", attempts: 0 });
  });
});
