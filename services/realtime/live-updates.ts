import { focusManager, onlineManager } from "@tanstack/react-query";

import type { AppServices } from "@/services/app-services";
import { canRefetchAutomatically } from "@/services/long-lists";
import { sessionStore } from "@/stores/session";

import type { RealtimeEvent } from "./client";
import { createQueryInvalidator } from "./invalidation";

/** Keeps a socket open as the current user while the phone is online. Returns the stop function. */
export function startLiveUpdates(services: AppServices): () => void {
  const { realtime, queryClient, inboxPushService, reportError } = services;
  const invalidator = createQueryInvalidator(queryClient);

  function applyConnectivity() {
    if (onlineManager.isOnline()) realtime.connect();
    else realtime.disconnect();
  }

  function handleEvent(event: RealtimeEvent) {
    if (event.type === "change") return invalidator.addChange(event.entityType, event.id);
    if (event.type === "notification") {
      invalidator.addChange("notification", event.id);
      // It can announce a new task, whose id no cached result holds yet.
      invalidator.addChange("task", null);
    } else if (event.isReconnect) {
      void queryClient.invalidateQueries(
        { predicate: canRefetchAutomatically },
        { cancelRefetch: false },
      );
    }
    inboxPushService.fetchMessages().catch(reportError);
  }

  const stopFunctions = [
    realtime.subscribe(handleEvent),
    onlineManager.subscribe(applyConnectivity),
    focusManager.subscribe((isFocused) => isFocused && realtime.retryNow()),
    sessionStore.subscribe(({ user }, previousState) => {
      if (user?.id !== previousState.user?.id) applyConnectivity();
    }),
    realtime.disconnect,
    invalidator.cancel,
  ];
  applyConnectivity();
  return () => stopFunctions.forEach((stop) => stop());
}
