import AsyncStorage from "@react-native-async-storage/async-storage";

import type { PlatformAdapters } from "@/platform/adapters";
import { createOutboxStorage } from "@/storage/outbox-items";
import { sessionStore } from "@/stores/session";
import { createId } from "@/utils/id";

import { createApiClient } from "./api/client";
import { configureConnectivity, isOnline } from "./connectivity";
import { createDrafts } from "./drafts";
import { createOfflineDataset } from "./offline-dataset";
import { systemClock } from "./outbox/clock";
import { createOutbox } from "./outbox/outbox";
import { createOutboxTransport } from "./outbox/transport";
import { createPhotoCapture } from "./photo-capture";
import { createInboxPushService } from "./push/inbox-push-service";
import { createPush } from "./push/push";
import { createQueryClient, createQueryPersistence } from "./query-client";
import { createRealtimeClient } from "./realtime/client";
import { createSession } from "./session";

function getStaffId(): string | null {
  const { user } = sessionStore.getState();
  return user?.agencyId ? user.id : null;
}

function createAppServices(adapters: PlatformAdapters) {
  const { network, photoFiles, textFiles, secureStore, crashReporter } = adapters;
  const reportError = (error: unknown) =>
    crashReporter.recordError(error instanceof Error ? error : new Error(String(error)));

  configureConnectivity(network.apiUrl);
  const session = createSession({ secureStore, store: sessionStore, createId });
  const apiClient = createApiClient({ network, session });
  const queryClient = createQueryClient();
  const outbox = createOutbox({
    storage: createOutboxStorage(AsyncStorage),
    transport: createOutboxTransport(apiClient, photoFiles),
    clock: systemClock,
    photoFiles,
    isOnline,
    getUserId: session.getUserId,
    createId,
    reportError,
  });
  const realtime = createRealtimeClient({
    sockets: adapters.sockets,
    apiUrl: network.apiUrl,
    session,
    refreshTokens: apiClient.refreshTokens,
  });
  const pushDependencies = { apiClient, session, localNotifications: adapters.localNotifications };
  const inboxPushService = createInboxPushService(pushDependencies);
  const pushService = adapters.wrapPushService?.(inboxPushService) ?? inboxPushService;

  return {
    adapters,
    session,
    apiClient,
    queryClient,
    queryPersistence: createQueryPersistence(queryClient, textFiles),
    outbox,
    drafts: createDrafts({ keyValueStore: AsyncStorage, outbox, createId, reportError }),
    offlineDataset: createOfflineDataset({
      apiClient,
      queryClient,
      textFiles,
      getStaffId,
      reportError,
    }),
    photoCapture: createPhotoCapture(photoFiles),
    realtime,
    inboxPushService,
    push: createPush({ ...pushDependencies, pushService, reportError }),
    reportError,
  };
}

export type AppServices = ReturnType<typeof createAppServices>;

const servicesByAdapters = new WeakMap<PlatformAdapters, AppServices>();

/**
 * The composition root. The app and the background task pass the same `adapters` and so share one
 * outbox, which is what stops them from sending an item at the same time.
 */
export function getAppServices(adapters: PlatformAdapters): AppServices {
  const services = servicesByAdapters.get(adapters) ?? createAppServices(adapters);
  servicesByAdapters.set(adapters, services);
  return services;
}
