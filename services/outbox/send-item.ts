import { hasErrorCode } from "@/services/api/api-error";

import type { OutboxItem } from "./item";
import type { OutboxRepository } from "./repository";
import type { OutboxTransport } from "./transport";

async function uploadPendingPhotos(
  initialItem: OutboxItem,
  repository: OutboxRepository,
  transport: OutboxTransport,
): Promise<OutboxItem> {
  const { id, localPhotoPaths } = initialItem;
  let item = initialItem;
  for (const [index, path] of localPhotoPaths.entries()) {
    if (item.uploadedPhotoUrls[path]) continue;
    const setProgress = (photoFraction: number) => {
      const fraction = (index + photoFraction) / localPhotoPaths.length;
      repository.store.setState({ upload: { itemId: id, fraction } });
    };
    setProgress(0);
    const url = await transport.uploadPhoto(item, path, setProgress);
    item = await repository.update(id, {
      uploadedPhotoUrls: { ...item.uploadedPhotoUrls, [path]: url },
    });
  }
  repository.store.setState({ upload: { itemId: id, fraction: 1 } });
  return item;
}

/** Makes one attempt: uploads the photos that have no URL yet, then creates the record. */
export async function sendItem(
  item: OutboxItem,
  repository: OutboxRepository,
  transport: OutboxTransport,
): Promise<void> {
  try {
    await transport.createRecord(await uploadPendingPhotos(item, repository, transport));
  } catch (error) {
    if (!hasErrorCode(error, "photo_not_found")) throw error;
    // The server deletes uploads that stay unattached for a week.
    const resetItem = await repository.update(item.id, { uploadedPhotoUrls: {} });
    await transport.createRecord(await uploadPendingPhotos(resetItem, repository, transport));
  } finally {
    repository.store.setState({ upload: null });
  }
}
