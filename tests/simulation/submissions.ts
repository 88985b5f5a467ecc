import { createHash, randomUUID } from "node:crypto";

import type { OutboxContent } from "@/services/outbox/item";
import type { OutboxKindName } from "@/services/outbox/kinds";
import { getPhotoPath } from "@/utils/photo-path";

import type { Phone } from "./phone";
import type { Fixture, StoredRecord } from "./server";

function hashContent(content: string | Buffer): string {
  return createHash("sha256").update(content).digest("hex");
}

/** Saves a photo that differs from every other, through bytes that follow the JPEG's end. */
function capturePhoto(phone: Phone, jpegBase64: string) {
  const path = getPhotoPath(randomUUID());
  const content = Buffer.concat([Buffer.from(jpegBase64, "base64"), Buffer.from(path)]);
  phone.files.set(path, content);
  return { path, hash: hashContent(content) };
}

/** Queues one submission as the current user, and returns what the server must end up with. */
export async function submitItem(
  phone: Phone,
  { site, templateId, jpegBase64 }: Fixture,
  kind: OutboxKindName,
): Promise<StoredRecord> {
  const id = randomUUID();
  const label = `Simulated submission ${randomUUID()}`;
  const photoCount = kind === "report" ? phone.random.pick([1, 2, 3]) : 1;
  const photos = Array.from({ length: photoCount }, () => capturePhoto(phone, jpegBase64));
  const localPhotoPaths = photos.map((photo) => photo.path);
  const fieldBody = { siteId: site.id, capturedAt: new Date(phone.getNow()).toISOString() };
  // The display-only parts of a payload are left out: the outbox never reads them.
  const payload = {
    report: { category: "pothole", description: label, lat: site.lat, lng: site.lng },
    field_update: {
      body: { ...fieldBody, photoLat: site.lat, photoLng: site.lng, progressPct: 50, note: label },
    },
    survey_response: {
      body: { ...fieldBody, templateId, answers: { label } },
      photoPaths: { photo: localPhotoPaths[0] },
    },
  }[kind];

  const owner = await phone.useApp(async ({ session, outbox }) => {
    const ownerId = session.getUserId();
    await outbox.submit({ id, ownerId, ...({ kind, payload, localPhotoPaths } as OutboxContent) });
    return ownerId ?? hashContent(await session.getDeviceId());
  });
  return { label, owner, photoHashes: photos.map((photo) => photo.hash) };
}
