import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createPhotoCapture } from "@/services/photo-capture";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const FIELD = { target: "draft-1", route: { name: "FieldUpdate", params: { taskId: "task-1" } } };
const launchCamera = ImagePicker.launchCameraAsync as jest.Mock;
const pickedResult = { canceled: false, assets: [{ uri: "file:///cache/picked.heic" }] };

function createHarness(size = { width: 4000, height: 3000 }) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: "file:///cache/small.jpg" }),
  };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn().mockResolvedValue(image),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  launchCamera.mockResolvedValue(pickedResult);
  const photoFiles = {
    save: jest.fn().mockResolvedValue(undefined),
    delete: jest.fn(),
    exists: jest.fn(),
    list: jest.fn(),
    getUri: jest.fn(),
  };
  return { image, context, photoFiles, photoCapture: createPhotoCapture(photoFiles) };
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T03:00:00Z") }));
afterEach(() => jest.useRealTimers());

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
  [{ width: 640, height: 480 }, []],
])("a %j photo gets the resizes %j", async (size, expectedResizes) => {
  const { context, photoCapture } = createHarness(size);

  await photoCapture.capture(FIELD, "camera", 1);

  expect(context.resize.mock.calls).toEqual(expectedResizes);
});

test("a small photo is still re-encoded as JPEG and stored under a relative name", async () => {
  const { image, photoFiles, photoCapture } = createHarness({ width: 640, height: 480 });

  await photoCapture.capture(FIELD, "camera", 1);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.7 });
  expect(photoFiles.save).toHaveBeenCalledWith(
    "file:///cache/small.jpg",
    expect.stringMatching(/^[\w-]{21}\.jpg$/),
  );
});

test("capturedAt is the time at which the camera returned", async () => {
  const { photoCapture } = createHarness();
  launchCamera.mockImplementation(async () => {
    jest.setSystemTime(new Date("2027-01-10T03:02:00Z"));
    return pickedResult;
  });

  const photos = await photoCapture.capture(FIELD, "camera", 1);

  expect(photos).toMatchObject([{ capturedAt: "2027-01-10T03:02:00.000Z", isRecovered: false }]);
});

test("a cancelled picker gives no photos", async () => {
  const { photoCapture } = createHarness();
  launchCamera.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoCapture.capture(FIELD, "camera", 1)).toEqual([]);
});

test("a gallery that ignores the limit is cut to it", async () => {
  const { photoCapture } = createHarness();
  (ImagePicker.launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: "a" }, { uri: "b" }, { uri: "c" }],
  });

  expect(await photoCapture.capture(FIELD, "gallery", 2)).toHaveLength(2);
});

test("a file that cannot be decoded gives photo_unreadable", async () => {
  const { context, photoCapture } = createHarness();
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(photoCapture.capture(FIELD, "camera", 1)).rejects.toMatchObject({
    code: "photo_unreadable",
  });
});

test("a full disk gives storage_full", async () => {
  const { photoFiles, photoCapture } = createHarness();
  photoFiles.save.mockRejectedValue(new Error("Disk is full"));

  await expect(photoCapture.capture(FIELD, "camera", 1)).rejects.toMatchObject({
    code: "storage_full",
  });
});

describe("after the activity is destroyed with the camera open", () => {
  async function createInterruptedHarness() {
    const harness = createHarness();
    launchCamera.mockReturnValue(new Promise(() => {}));
    (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValue(pickedResult);
    void harness.photoCapture.capture(FIELD, "camera", 1);
    await jest.advanceTimersByTimeAsync(300_000);
    return harness;
  }

  test("the form that opened the camera recovers the photo", async () => {
    const { photoCapture } = await createInterruptedHarness();

    expect(await photoCapture.recover("draft-1")).toMatchObject([
      { capturedAt: "2027-01-10T03:00:00.000Z", isRecovered: true },
    ]);
  });

  test("only the first launch reopens the form", async () => {
    const { photoCapture } = await createInterruptedHarness();

    const routes = [
      await photoCapture.takeInterruptedRoute(),
      await photoCapture.takeInterruptedRoute(),
    ];

    expect(routes).toEqual([{ name: "FieldUpdate", params: { taskId: "task-1" } }, null]);
  });

  test("another form recovers nothing", async () => {
    const { photoCapture } = await createInterruptedHarness();

    expect(await photoCapture.recover("draft-2")).toEqual([]);
  });
});
