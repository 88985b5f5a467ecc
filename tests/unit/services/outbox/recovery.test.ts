import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildReportContent, createSyncHarness } from "@/tests/support/sync-harness";

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFailedHarness(status = 400, code = "invalid") {
  const harness = createSyncHarness();
  harness.server.injectFault("POST /reports", { type: "status", status, code }, 1);
  await harness.submitReport();
  return harness;
}

describe("edit", () => {
  test("an item that the server lacks is editable", async () => {
    const { outbox } = await createFailedHarness();

    expect(await outbox.prepareEdit("report-a")).toBe("editable");
  });

  test("an item that arrived is marked done", async () => {
    const { server, outbox, getItem } = await createFailedHarness();
    server.reports.add({ id: "report-a" });

    expect(await outbox.prepareEdit("report-a")).toBe("arrived");
    expect(getItem()?.state).toBe("done");
  });

  test("a captive portal's 404 does not make an item editable", async () => {
    const { server, outbox } = await createFailedHarness();
    server.injectFault("*", { type: "html", status: 404 });

    await expect(outbox.prepareEdit("report-a")).rejects.toMatchObject({
      code: "invalid_response",
    });
  });

  test("new content is sent under the same id, and a replaced photo is deleted", async () => {
    const { server, outbox, photoPaths } = await createFailedHarness();
    photoPaths.add("photo-2.jpg");

    await outbox.replace("report-a", buildReportContent({ localPhotoPaths: ["photo-2.jpg"] }));
    await outbox.sync();

    expect(server.reports.records.get("report-a")?.photoUrls).toEqual([
      "http://api.test/media/photo-2.jpg",
    ]);
    expect([...photoPaths]).toEqual(["photo-2.jpg"]);
  });

  test("after id_conflict, the other record does not count as arrival", async () => {
    const { server, outbox } = await createFailedHarness(409, "id_conflict");
    server.reports.add({ id: "report-a" });

    expect(await outbox.prepareEdit("report-a")).toBe("editable");
  });

  test("after id_conflict, the edit gets a new id and keeps its photos", async () => {
    const { outbox, photoPaths } = await createFailedHarness(409, "id_conflict");

    await outbox.replace("report-a", buildReportContent());

    expect(await AsyncStorage.getAllKeys()).toEqual(["outbox/new-id"]);
    expect([...photoPaths]).toEqual(["photo-1.jpg"]);
  });

  test("a delivered item cannot be replaced", async () => {
    const { outbox, submitReport } = createSyncHarness();
    await submitReport();

    await expect(outbox.replace("report-a", buildReportContent())).rejects.toThrow(
      "got state=done",
    );
  });
});

describe("removal", () => {
  test("discard deletes the item and its photos", async () => {
    const { outbox, photoPaths } = await createFailedHarness();

    await outbox.discard("report-a");

    expect([await AsyncStorage.getAllKeys(), [...photoPaths]]).toEqual([[], []]);
  });

  test("discard leaves an item that is being sent", async () => {
    const { server, outbox, queueReport, getItem } = createSyncHarness();
    server.injectFault("POST /media", { type: "delay" });
    await queueReport();
    await jest.advanceTimersByTimeAsync(1000);

    await outbox.discard("report-a");

    expect(getItem()?.state).toBe("uploading");
  });

  test("discardAll deletes an item that is being sent, and the sync continues", async () => {
    const { server, session, outbox, queueReport, reportError } = createSyncHarness();
    await session.start(server.addUser());
    const until = new Promise((resolve) => setTimeout(resolve, 2000));
    server.injectFault("POST /media", { type: "delay", until }, 1);
    await queueReport({ ownerId: "user-1" });
    await queueReport({ id: "report-b", localPhotoPaths: ["photo-2.jpg"] });
    await jest.advanceTimersByTimeAsync(1000);

    await outbox.discardAll("user-1");
    await jest.advanceTimersByTimeAsync(1000);

    expect(await AsyncStorage.getAllKeys()).toEqual(["outbox/report-b"]);
    expect([...server.reports.records.keys()]).toEqual(["report-b"]);
    expect(reportError).not.toHaveBeenCalled();
  });

  test("a done item and its photos are removed after 24 hours", async () => {
    const { outbox, photoPaths, submitReport, getItem } = createSyncHarness();
    await submitReport();

    await jest.advanceTimersByTimeAsync(24 * HOUR_MS - 1);
    await outbox.sync();
    expect(getItem()?.state).toBe("done");
    await jest.advanceTimersByTimeAsync(1);
    await outbox.sync();

    expect([await AsyncStorage.getAllKeys(), [...photoPaths]]).toEqual([[], []]);
  });

  test("a failed item is still there after a year", async () => {
    const { outbox, getItem } = await createFailedHarness();

    await jest.advanceTimersByTimeAsync(365 * 24 * HOUR_MS);
    await outbox.sync();

    expect(getItem()?.state).toBe("failed");
  });
});

describe("isolation", () => {
  test("a failed item does not block the next one", async () => {
    const { submitReport, getItem } = await createFailedHarness();

    await submitReport({ id: "report-b" });

    expect(getItem("report-b")?.state).toBe("done");
  });

  test.each([
    ["truncated JSON", '{"schemaVersion":1,"item":{"id"'],
    ["an unknown schema version", '{"schemaVersion":99,"item":{}}'],
  ])("an item with %s is kept and blocks nothing", async (_title, value) => {
    await AsyncStorage.setItem("outbox/corrupt", value);
    const { outbox, submitReport, getItem } = createSyncHarness();

    await submitReport();

    expect(getItem()?.state).toBe("done");
    expect(outbox.store.getState().corruptIds).toEqual(["corrupt"]);
    expect(await AsyncStorage.getItem("outbox/corrupt")).toBe(value);
  });

  test("an item is still sent when its progress cannot be written", async () => {
    const { outbox, reportError, setOnline, submitReport, getItem } = createSyncHarness();
    setOnline(false);
    await submitReport();
    setOnline(true);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk is full"));

    await outbox.sync();

    expect(getItem()?.state).toBe("done");
    expect(reportError).toHaveBeenCalledWith(new Error("Disk is full"));
  });
});
