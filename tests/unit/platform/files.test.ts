import { Directory, File, Paths } from "expo-file-system";

import { nativePhotoFiles, nativeTextFiles } from "@/platform/native/files";
import { createNativeNetwork } from "@/platform/native/network";

function createCachedPhoto(): File {
  const file = new File(Paths.cache, "picked.jpg");
  file.write("jpeg bytes");
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.document).list().forEach((entry) => entry.delete());
});

describe("photo files", () => {
  test("save moves a photo from the cache to the document directory", async () => {
    const { uri } = createCachedPhoto();

    await nativePhotoFiles.save(uri, "photo-1.jpg");

    expect(await new File(Paths.document, "photos", "photo-1.jpg").text()).toBe("jpeg bytes");
    expect(new File(uri).exists).toBe(false);
  });

  test("getUri resolves a name against the current document directory", () => {
    expect(nativePhotoFiles.getUri("photo-1.jpg")).toBe(
      Paths.join(Paths.document, "photos/photo-1.jpg"),
    );
  });

  test("list is empty before the first photo", async () => {
    expect(await nativePhotoFiles.list()).toEqual([]);
  });

  test("list gives the file names", async () => {
    await nativePhotoFiles.save(createCachedPhoto().uri, "photo-1.jpg");

    expect(await nativePhotoFiles.list()).toEqual(["photo-1.jpg"]);
  });

  test("delete removes a photo and can be repeated", async () => {
    await nativePhotoFiles.save(createCachedPhoto().uri, "photo-1.jpg");

    await nativePhotoFiles.delete("photo-1.jpg");
    await nativePhotoFiles.delete("photo-1.jpg");

    expect(await nativePhotoFiles.exists("photo-1.jpg")).toBe(false);
  });
});

describe("text files", () => {
  test("an absent file reads as null", async () => {
    expect(await nativeTextFiles.read("cache.json")).toBeNull();
  });

  test("write replaces the content", async () => {
    await nativeTextFiles.write("cache.json", "first");
    await nativeTextFiles.write("cache.json", "second");

    expect(await nativeTextFiles.read("cache.json")).toBe("second");
  });

  test("a failed write keeps the earlier content", async () => {
    await nativeTextFiles.write("cache.json", "first");
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("Disk is full");
    });

    await expect(nativeTextFiles.write("cache.json", "second")).rejects.toThrow("Disk is full");

    expect(await nativeTextFiles.read("cache.json")).toBe("first");
  });
});

describe("upload", () => {
  const request = {
    url: "http://api.test/media",
    headers: { deviceId: "device-1" },
    fileUri: "file:///photos/photo-1.jpg",
    fileFieldName: "photo",
    fields: { id: "photo-1" },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  const { upload } = createNativeNetwork("http://api.test");

  function mockNativeUpload() {
    return jest
      .spyOn(File.prototype, "upload")
      .mockResolvedValue({ status: 429, headers: { "Retry-After": "5" }, body: "{}" });
  }

  test("sends a multipart request in a foreground session", async () => {
    const nativeUpload = mockNativeUpload();

    await upload(request);

    expect(nativeUpload).toHaveBeenCalledWith("http://api.test/media", {
      uploadType: 1,
      fieldName: "photo",
      mimeType: "image/jpeg",
      parameters: { id: "photo-1" },
      headers: { deviceId: "device-1" },
      sessionType: "foreground",
      signal: request.signal,
      onProgress: expect.any(Function),
    });
  });

  test("returns header names in lower case", async () => {
    mockNativeUpload();

    expect(await upload(request)).toEqual({
      status: 429,
      headers: { "retry-after": "5" },
      body: "{}",
    });
  });

  test("reports progress as a fraction", async () => {
    const nativeUpload = mockNativeUpload();
    await upload(request);

    nativeUpload.mock.calls[0]?.[1]?.onProgress?.({ bytesSent: 75, totalBytes: 300 });

    expect(request.onProgress).toHaveBeenCalledWith(0.25);
  });
});
