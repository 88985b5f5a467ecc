import { useMemo } from "react";

import { useAdapters } from "@/context/AppProvider";
import type { ReportSummary } from "@/hooks/queries/reports";
import { useUnsentItems } from "@/hooks/use-outbox";
import type { PhotoFiles } from "@/platform/photo-files";
import type { OutboxItem } from "@/services/outbox/item";

/** What a row, a pin and the top of the detail screen show, for a sent or an unsent report. */
export interface ReportPreview extends Pick<
  ReportSummary,
  | "id"
  | "category"
  | "description"
  | "photoUrls"
  | "thumbnailUrl"
  | "lat"
  | "lng"
  | "createdAt"
  | "isHidden"
> {
  status: ReportSummary["status"] | "unsent" | "failed";
}

const STATUS_BY_ITEM_STATE = {
  queued: "unsent",
  uploading: "unsent",
  failed: "failed",
  done: "submitted",
} as const;

export function toReportPreview(item: OutboxItem<"report">, photoFiles: PhotoFiles): ReportPreview {
  const { category, description, lat, lng } = item.payload;
  const photoUrls = item.localPhotoPaths.map((path) => photoFiles.getUri(path));
  return {
    id: item.id,
    status: STATUS_BY_ITEM_STATE[item.state],
    category,
    description,
    lat,
    lng,
    photoUrls,
    thumbnailUrl: photoUrls[0] ?? null,
    createdAt: new Date(item.createdAt).toISOString(),
    isHidden: false,
  };
}

/** The reports of `useUnsentItems`, newest first. */
export function useUnsentReports(fetchedAt?: number): ReportPreview[] {
  const items = useUnsentItems("report", fetchedAt);
  const { photoFiles } = useAdapters();
  return useMemo(
    () => items.map((item) => toReportPreview(item, photoFiles)).reverse(),
    [items, photoFiles],
  );
}
