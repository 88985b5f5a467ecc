import { Image } from "expo-image";
import { useEffect } from "react";

import { useOfflineTasks } from "@/hooks/queries/tasks";

/** Keeps the offline dataset current on every screen, and caches the photos of its reports. */
export function OfflineDatasetSync() {
  const tasks = useOfflineTasks().data?.tasks;
  useEffect(() => {
    const urls = tasks?.flatMap(({ report }) => report?.thumbnailUrl ?? []) ?? [];
    if (urls.length > 0) void Image.prefetch(urls, "disk");
  }, [tasks]);
  return null;
}
