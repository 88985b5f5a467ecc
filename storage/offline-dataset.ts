import { z } from "zod/v3";

import type { TextFiles } from "@/platform/text-files";
import type { Schemas } from "@/types/api";
import type { SurveyTemplate, Task } from "@/types/fieldwork";
import { parseJson } from "@/utils/parse-json";

const SCHEMA_VERSION = 1;

export interface OfflineTasks {
  tasks: Task[];
  surveyTemplates: SurveyTemplate[];
}

export interface AssetRegister {
  assets: Schemas["Asset"][];
  /** The task locations that the assets were selected around, each as "lat,lng". */
  locations: string[];
}

export interface Snapshot<Data> {
  ownerId: string;
  /** Milliseconds since the epoch. */
  updatedAt: number;
  data: Data;
}

function createSnapshotFile<Data>(textFiles: TextFiles, fileName: string) {
  const schema = z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    ownerId: z.string(),
    updatedAt: z.number(),
    data: z.unknown(),
  });
  return {
    /** Resolves to null when the file is absent, unreadable or another user's. */
    async read(ownerId: string): Promise<Snapshot<Data> | null> {
      const snapshot = schema.safeParse(parseJson(await textFiles.read(fileName))).data;
      return snapshot?.ownerId === ownerId ? { ...snapshot, data: snapshot.data as Data } : null;
    },
    write: (snapshot: Snapshot<Data>) =>
      textFiles.write(fileName, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...snapshot })),
    delete: () => textFiles.delete(fileName),
  };
}

/** Two files, because tasks change often and the register is large. */
export function createOfflineDatasetStorage(textFiles: TextFiles) {
  return {
    tasks: createSnapshotFile<OfflineTasks>(textFiles, "offline-tasks.json"),
    register: createSnapshotFile<AssetRegister>(textFiles, "offline-assets.json"),
  };
}
