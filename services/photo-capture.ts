import AsyncStorage from "@react-native-async-storage/async-storage";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { createPermission } from "@/platform/permission";
import type { PhotoFiles } from "@/platform/photo-files";
import { createPendingCaptureStorage, type PendingCapture } from "@/storage/pending-capture";
import { createId } from "@/utils/id";
import { getPhotoPath } from "@/utils/photo-path";

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

export type PickerSource = "camera" | "gallery";

export interface CapturedPhoto {
  /** A file name in `PhotoFiles`. */
  path: string;
  /** ISO time at which the picker returned, or for a recovered photo at which it opened. */
  capturedAt: string;
  /** The photo was taken before a process restart, so a GPS fix taken now does not describe it. */
  isRecovered: boolean;
}

export type PhotoErrorCode = "camera_unavailable" | "photo_unreadable" | "storage_full";

export class PhotoError extends Error {
  override readonly name = "PhotoError";
  readonly code: PhotoErrorCode;

  constructor(code: PhotoErrorCode, cause: unknown) {
    super(`Photo capture failed with code=${code}`, { cause });
    this.code = code;
  }
}

function rejectWith(code: PhotoErrorCode) {
  return (cause: unknown): never => {
    throw new PhotoError(code, cause);
  };
}

// The gallery needs no permission: the system picker runs outside the app.
export const cameraPermission = createPermission(
  () => ImagePicker.getCameraPermissionsAsync(),
  () => ImagePicker.requestCameraPermissionsAsync(),
);

/** Re-encodes any image as a JPEG in the cache directory, and resolves to its URI. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size is used because the picker's can be 0, or ignore EXIF orientation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PX) {
      const fullImage = image;
      context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
      image = await context.renderAsync();
      fullImage.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}

function launchPicker(source: PickerSource, limit: number) {
  if (source === "camera") {
    return ImagePicker.launchCameraAsync({ mediaTypes: "images" }).catch(
      rejectWith("camera_unavailable"),
    );
  }
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  }).catch(rejectWith("photo_unreadable"));
}

export function createPhotoCapture(photoFiles: PhotoFiles) {
  const storage = createPendingCaptureStorage(AsyncStorage);

  // Sequential, because a decoded 48-megapixel photo takes about 190 MB.
  async function storePhotos(assets: { uri: string }[], stamp: Omit<CapturedPhoto, "path">) {
    const photos: CapturedPhoto[] = [];
    try {
      for (const asset of assets) {
        const path = getPhotoPath(createId());
        const uri = await compressPhoto(asset.uri).catch(rejectWith("photo_unreadable"));
        await photoFiles.save(uri, path).catch(rejectWith("storage_full"));
        photos.push({ ...stamp, path });
      }
    } catch (error) {
      await Promise.all(photos.map(({ path }) => photoFiles.delete(path)));
      throw error;
    }
    return photos;
  }

  async function pickPhotos(source: PickerSource, limit: number) {
    const { assets } = await launchPicker(source, limit);
    const capturedAt = new Date().toISOString();
    return storePhotos(assets?.slice(0, limit) ?? [], { capturedAt, isRecovered: false });
  }

  return {
    /** Resolves to no photos when the user cancels. Rejects with a `PhotoError`. */
    async capture(
      field: Omit<PendingCapture, "openedAt">,
      source: PickerSource,
      limit: number,
    ): Promise<CapturedPhoto[]> {
      const openedAt = new Date().toISOString();
      await storage.write({ ...field, openedAt }).catch(rejectWith("storage_full"));
      return pickPhotos(source, limit).finally(storage.delete);
    },

    /** Resolves, once, to the screen of the form whose capture the process's death interrupted. */
    async takeInterruptedRoute(): Promise<PendingCapture["route"]> {
      const pendingCapture = await storage.read();
      if (!pendingCapture?.route) return null;
      await storage.write({ ...pendingCapture, route: null });
      return pendingCapture.route;
    },

    /**
     * Returns the photos that `target` was waiting for when Android destroyed the activity.
     * `onStart` is called only when `target` was waiting.
     */
    async recover(target: string, onStart?: () => void): Promise<CapturedPhoto[]> {
      const pendingCapture = await storage.read();
      if (pendingCapture?.target !== target) return [];
      onStart?.();
      const result = await ImagePicker.getPendingResultAsync();
      await storage.delete();
      const assets = result && "assets" in result ? result.assets : null;
      return storePhotos(assets ?? [], { capturedAt: pendingCapture.openedAt, isRecovered: true });
    },
  };
}
