import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { sessionStore } from "@/stores/session";
import type { User } from "@/types/api";

import type { AppServices } from "./app-services";
import { refreshConnectivity, watchConnectivity } from "./connectivity";
import { deleteOrphanPhotos } from "./orphan-photos";
import type { OutboxKindName } from "./outbox/kinds";
import { invalidateTypes, type ChangedType } from "./query-invalidation";
import { startLiveUpdates } from "./realtime/live-updates";
import { clearUserData } from "./user-data";

/** A submission also advances its task, and the report of that task. */
const CHANGED_TYPES_BY_KIND: Record<OutboxKindName, ChangedType[]> = {
  report: ["public_report"],
  field_update: ["field_update", "task", "public_report"],
  survey_response: ["survey_response", "task", "public_report"],
};

/** Reads what the first screen needs from the phone, with no network. Never rejects. */
export async function restoreAppState(services: AppServices): Promise<void> {
  const { session, queryPersistence, offlineDataset, outbox, reportError } = services;
  await Promise.all([
    session
      .hydrate()
      .then(() =>
        Promise.all([queryPersistence.restore(session.getUserId()), offlineDataset.restore()]),
      )
      .catch(reportError),
    outbox.load().catch(reportError),
    refreshConnectivity().catch(reportError),
  ]);
}

/** Rechecks the session and the connection, then sends queued items at once. Never rejects. */
export async function syncNow({ session, outbox, reportError }: AppServices): Promise<void> {
  await Promise.all([session.hydrate(), refreshConnectivity()]).catch(reportError);
  await outbox.sync({ ignoresBackoff: true });
}

function startSyncTriggers(services: AppServices) {
  const { outbox, queryClient } = services;
  const startSync = () => void outbox.sync({ ignoresBackoff: true });

  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") void syncNow(services);
  });
  outbox.setTimerEnabled(true);
  startSync();

  return [
    () => appStateSubscription.remove(),
    () => outbox.setTimerEnabled(false),
    watchConnectivity(),
    onlineManager.subscribe((isOnline) => isOnline && startSync()),
    outbox.onSettled((items) => {
      const sentItems = items.filter(({ state }) => state === "done");
      const types = sentItems.flatMap(({ kind }) => CHANGED_TYPES_BY_KIND[kind]);
      void invalidateTypes(queryClient, types);
    }),
  ];
}

/** Changes whenever the user may no longer read what the phone has cached. */
function getAccessKey(user: User | null): string {
  return [user?.id, user?.agencyId, user?.role, user?.isContractor].join("/");
}

function watchUser(services: AppServices) {
  const { adapters, session, outbox, queryPersistence, reportError } = services;
  const reportRole = () =>
    adapters.crashReporter.setRole(sessionStore.getState().user?.role ?? "anonymous");
  let stopPersistence = queryPersistence.subscribe(session.getUserId());
  reportRole();

  const unsubscribe = sessionStore.subscribe(({ user }, previousState) => {
    if (getAccessKey(user) === getAccessKey(previousState.user)) return;
    stopPersistence();
    if (previousState.user) clearUserData(services).catch(reportError);
    else queryPersistence.clear().catch(reportError);
    stopPersistence = queryPersistence.subscribe(session.getUserId());
    reportRole();
    void outbox.sync({ ignoresBackoff: true });
  });
  return [unsubscribe, () => stopPersistence()];
}

/** Starts what runs while the app has a UI. Call it after `restoreAppState`. Returns the stop function. */
export function startForegroundServices(services: AppServices): () => void {
  services.adapters.backgroundTask.schedule().catch(services.reportError);
  deleteOrphanPhotos(services.adapters.photoFiles, AsyncStorage).catch(services.reportError);
  const stopFunctions = [
    ...startSyncTriggers(services),
    ...watchUser(services),
    startLiveUpdates(services),
    services.outbox.onSettled((items) => void services.push.registerSentReports(items)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
