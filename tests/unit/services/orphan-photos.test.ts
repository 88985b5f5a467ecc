import AsyncStorage from "@react-native-async-storage/async-storage";

import { deleteOrphanPhotos } from "@/services/orphan-photos";
import { createDraftStorage } from "@/storage/drafts";

const photoFiles = {
  list: async () => ["photo-1.jpg"],
  delete: jest.fn(),
  save: jest.fn(),
  exists: jest.fn(),
  getUri: jest.fn(),
};

beforeEach(() => photoFiles.delete.mockClear());

test("deletes a photo that no record refers to", async () => {
  await deleteOrphanPhotos(photoFiles, AsyncStorage);

  expect(photoFiles.delete.mock.calls).toEqual([["photo-1.jpg"]]);
});

test("keeps the photo of a signed-out user's draft", async () => {
  const draft = { id: "draft-1", values: {}, photoPaths: ["photo-1.jpg"] };
  await createDraftStorage(AsyncStorage, "user-2", "report").write(draft);

  await deleteOrphanPhotos(photoFiles, AsyncStorage);

  expect(photoFiles.delete).not.toHaveBeenCalled();
});

test("keeps the photo of an outbox item that cannot be parsed", async () => {
  await AsyncStorage.setItem("outbox/report-1", '{"item":{"localPhotoPaths":["photo-1.jpg"],"sta');

  await deleteOrphanPhotos(photoFiles, AsyncStorage);

  expect(photoFiles.delete).not.toHaveBeenCalled();
});

test("deletes nothing when a record cannot be read", async () => {
  await AsyncStorage.setItem("outbox/report-1", "{}");
  const failingStore = { ...AsyncStorage, getItem: () => Promise.reject(new Error("I/O error")) };

  await expect(deleteOrphanPhotos(photoFiles, failingStore)).rejects.toThrow("I/O error");

  expect(photoFiles.delete).not.toHaveBeenCalled();
});
