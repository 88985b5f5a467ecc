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

test("discarding an edit keeps the failed item's photos", async () => {
  const { server, drafts, photoPaths, submitReport } = createSyncHarness();
  server.injectFault("POST /reports", { type: "status", status: 400 });
  await submitReport();
  photoPaths.add("photo-2.jpg");
  const draft = await drafts.open(null, { ...options, editedItemId: "report-a" });
  await draft.save({ ...values, photos: ["photo-1.jpg", "photo-2.jpg"] });

  await drafts.discardEdit(null, "report-a");

  expect([...photoPaths]).toEqual(["photo-1.jpg"]);
});
