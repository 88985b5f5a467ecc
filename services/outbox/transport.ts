import type { PhotoFiles } from "@/platform/photo-files";
import { ApiError, createClientError, hasErrorStatus } from "@/services/api/api-error";
import type { ApiClient } from "@/services/api/client";
import { getPhotoId } from "@/utils/photo-path";

import type { OutboxItem } from "./item";
import { OUTBOX_KINDS, type OutboxKindName } from "./kinds";

/** Every request is sent as the item's owner. */
export interface OutboxTransport {
  /** Resolves to the photo's URL. */
  uploadPhoto(
    item: OutboxItem,
    path: string,
    onProgress: (fraction: number) => void,
  ): Promise<string>;
  createRecord(item: OutboxItem): Promise<void>;
  hasArrived(item: OutboxItem): Promise<boolean>;
}

/** A captive portal can answer 200 with JSON, so only the item's own id proves delivery. */
function assertSameId(record: { id: string }, id: string) {
  if (record.id !== id) throw createClientError("invalid_response");
}

export function createOutboxTransport(
  apiClient: ApiClient,
  photoFiles: Pick<PhotoFiles, "exists" | "getUri">,
): OutboxTransport {
  return {
    async uploadPhoto({ ownerId }, path, onProgress) {
      // 410 makes it a refusal: no retry can restore the file.
      if (!(await photoFiles.exists(path)))
        throw new ApiError({ status: 410, code: "photo_missing" });
      const fileUri = photoFiles.getUri(path);
      return apiClient.uploadPhoto({ id: getPhotoId(path), ownerId, fileUri, onProgress });
    },

    async createRecord<Kind extends OutboxKindName>(item: OutboxItem<Kind>) {
      const { id, payload, localPhotoPaths, uploadedPhotoUrls } = item;
      const record = await OUTBOX_KINDS[item.kind].createRecord(
        apiClient.createApiAs(item.ownerId),
        {
          id,
          payload,
          photoUrls: localPhotoPaths.flatMap((path) => uploadedPhotoUrls[path] ?? []),
          photoUrlsByPath: uploadedPhotoUrls,
        },
      );
      assertSameId(record, id);
    },

    async hasArrived({ id, kind, ownerId }) {
      try {
        assertSameId(await OUTBOX_KINDS[kind].fetchRecord(apiClient.createApiAs(ownerId), id), id);
        return true;
      } catch (error) {
        if (hasErrorStatus(error, 404)) return false;
        throw error;
      }
    },
  };
}
