import AsyncStorage from "@react-native-async-storage/async-storage";
import { nanoid } from "nanoid";

import { createApiServer } from "@/dev/api-server/server";
import type { PhotoFiles } from "@/platform/photo-files";
import type { SecureStore } from "@/platform/secure-store";
import { createApiClient } from "@/services/api/client";
import { createDrafts } from "@/services/drafts";
import { systemClock } from "@/services/outbox/clock";
import type { OutboxContent, OutboxSubmission } from "@/services/outbox/item";
import { createOutbox } from "@/services/outbox/outbox";
import { createOutboxTransport } from "@/services/outbox/transport";
import { createSession } from "@/services/session";
import { createOutboxStorage } from "@/storage/outbox-items";
import { createSessionStore } from "@/stores/session";

export function buildReportContent(
  overrides: Partial<OutboxContent<"report">> = {},
): OutboxContent<"report"> {
  return {
    kind: "report",
    payload: {
      category: "pothole",
      description: "Deep pothole at the gate",
      lat: 23.79,
      lng: 90.4,
    },
    localPhotoPaths: ["photo-1.jpg"],
    ...overrides,
  };
}

/** A phone without React: the real session, client, outbox and drafts over the in-memory API. */
export function createSyncHarness() {
  const server = createApiServer();
  const secrets = new Map<string, string>();
  const photoPaths = new Set<string>();
  const reportError = jest.fn();
  let isOnline = true;

  const secureStore: SecureStore = {
    get: async (key) => secrets.get(key) ?? null,
    set: async (key, value) => void secrets.set(key, value),
    delete: async (key) => void secrets.delete(key),
  };
  const photoFiles: PhotoFiles = {
    save: async (_uri, path) => void photoPaths.add(path),
    getUri: (path) => `file:///photos/${path}`,
    exists: async (path) => photoPaths.has(path),
    list: async () => [...photoPaths],
    delete: async (path) => void photoPaths.delete(path),
  };

  /** Starts a process. A second call is a restart: only storage is shared with the first. */
  function launch() {
    const sessionStore = createSessionStore();
    const session = createSession({ secureStore, store: sessionStore, createId: nanoid });
    const apiClient = createApiClient({ network: server.network, session });
    const outbox = createOutbox({
      storage: createOutboxStorage(AsyncStorage),
      transport: createOutboxTransport(apiClient, photoFiles),
      clock: systemClock,
      photoFiles,
      isOnline: () => isOnline,
      getUserId: session.getUserId,
      createId: () => "new-id",
      reportError,
    });
    const drafts = createDrafts({
      keyValueStore: AsyncStorage,
      outbox,
      createId: nanoid,
      reportError,
    });

    /** Queues a report whose photos exist, without waiting for it to be sent. */
    function queueReport(overrides: Partial<OutboxSubmission & OutboxContent<"report">> = {}) {
      const submission = { id: "report-a", ownerId: null, ...buildReportContent(), ...overrides };
      submission.localPhotoPaths.forEach((path) => photoPaths.add(path));
      return outbox.submit(submission);
    }

    return {
      sessionStore,
      session,
      apiClient,
      outbox,
      drafts,
      queueReport,
      getItem: (id = "report-a") => outbox.store.getState().items[id],
      /** Queues a report and waits for its first attempt to end. */
      async submitReport(overrides?: Parameters<typeof queueReport>[0]) {
        await queueReport(overrides);
        await outbox.sync();
      },
    };
  }

  return {
    ...launch(),
    launch,
    server,
    secureStore,
    photoPaths,
    reportError,
    setOnline(value: boolean) {
      isOnline = value;
      server.setReachable(value);
    },
  };
}
