import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import { buildReportContent, createSyncHarness } from "@/tests/support/sync-harness";

const schema = z.object({ note: z.string(), photos: z.array(z.string()) });
const options = {
  formKey: "report",
  schema,
  getPhotoPaths: (values: z.infer<typeof schema>) => values.photos,
};
const values = { note: "Half written", photos: ["photo-1.jpg"] };

async function createDraftHarness(ownerId: string | null = null) {
  const harness = createSyncHarness();
  harness.setOnline(false);
  harness.photoPaths.add("photo-1.jpg");
  const draft = await harness.drafts.open(ownerId, options);
  await draft.save(values);
  return { ...harness, draft };
}

test("restores the values and the id after a restart", async () => {
  const { draft, launch } = await createDraftHarness();

  const restored = await launch().drafts.open(null, options);

  expect(restored).toMatchObject({ id: draft.id, restoredValues: { note: "Half written" } });
});

test.each(["user-2", null])("owner %s does not see another user's draft", async (ownerId) => {
  const { drafts } = await createDraftHarness("user-1");

  expect((await drafts.open(ownerId, options)).restoredValues).toBeNull();
});

test("a photo that is removed from the values is deleted", async () => {
  const { draft, photoPaths } = await createDraftHarness();

  await draft.save({ ...values, photos: [] });

  expect([...photoPaths]).toEqual([]);
});

test("discard deletes the values and the photos", async () => {
  const { draft, photoPaths } = await createDraftHarness();

  await draft.discard();

  expect([await AsyncStorage.getAllKeys(), [...photoPaths]]).toEqual([[], []]);
});

test("submit moves the draft and its photos to the outbox under its owner", async () => {
  const { draft, photoPaths, getItem } = await createDraftHarness("user-1");

  await draft.submit(buildReportContent());

  expect(await AsyncStorage.getAllKeys()).toEqual([`outbox/${draft.id}`]);
  expect(getItem(draft.id)?.ownerId).toBe("user-1");
  expect([...photoPaths]).toEqual(["photo-1.jpg"]);
});

test("a save after submit does not bring the draft back", async () => {
  const { draft } = await createDraftHarness();
  await draft.submit(buildReportContent());

  await draft.save(values);

  expect(await AsyncStorage.getAllKeys()).toEqual([`outbox/${draft.id}`]);
});

test("a submit that storage refuses keeps the draft and can be repeated", async () => {
  const { draft, drafts, getItem } = await createDraftHarness();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("Disk is full"));

  await expect(draft.submit(buildReportContent())).rejects.toThrow("Disk is full");
  expect((await drafts.open(null, options)).restoredValues).toEqual(values);
  await draft.submit(buildReportContent());

  expect(getItem(draft.id)?.state).toBe("queued");
});

test("a draft whose item was queued just before a crash is not restored", async () => {
  const { draft, queueReport, launch } = await createDraftHarness();
  await queueReport({ id: draft.id });

  expect((await launch().drafts.open(null, options)).restoredValues).toBeNull();
});

describe("an unfinished edit of a failed item", () => {
  const editOptions = { ...options, editedItemId: "report-a" };
  const waitForCleanup = () => new Promise((resolve) => setTimeout(resolve));

  /** The server refuses the anonymous item `refusalCount` times. The edit adds photo-2.jpg. */
  async function createEditHarness({ refusalCount = 1, editorId = null as string | null } = {}) {
    const harness = createSyncHarness();
    harness.server.injectFault("POST /reports", { type: "status", status: 400 }, refusalCount);
    await harness.submitReport();
    harness.photoPaths.add("photo-2.jpg");
    const draft = await harness.drafts.open(editorId, editOptions);
    await draft.save({ ...values, photos: ["photo-1.jpg", "photo-2.jpg"] });
    return harness;
  }

  test("is discarded without the item's photos", async () => {
    const { drafts, photoPaths } = await createEditHarness();

    await drafts.discardEdits(["report-a"]);

    expect([...photoPaths]).toEqual(["photo-1.jpg"]);
  });

  test.each([null, "user-1"])(
    "by %s is deleted when a retry delivers the item",
    async (editorId) => {
      const { outbox, photoPaths } = await createEditHarness({ editorId });

      await outbox.retry("report-a");
      await outbox.sync();
      await waitForCleanup();

      expect(await AsyncStorage.getAllKeys()).toEqual(["outbox/report-a"]);
      expect([...photoPaths]).toEqual(["photo-1.jpg"]);
    },
  );

  test("is kept when a retry fails again", async () => {
    const { outbox, drafts } = await createEditHarness({ refusalCount: 2 });

    await outbox.retry("report-a");
    await outbox.sync();
    await waitForCleanup();

    expect((await drafts.open(null, editOptions)).restoredValues?.note).toBe("Half written");
  });
});
