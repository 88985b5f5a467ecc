import { focusManager } from "@tanstack/react-query";

import type { LocalNotifications } from "@/platform/local-notifications";
import type { PushListener, PushMessage, PushService } from "@/platform/push-service";
import { ApiError } from "@/services/api/api-error";
import type { ApiClient } from "@/services/api/client";
import { getData } from "@/services/api/response";
import type { Session } from "@/services/session";
import { readDeliveredIds, readOrCreatePushToken, writeDeliveredIds } from "@/storage/push-state";
import { getStrings, selectLanguage, usePreferencesStore } from "@/stores/preferences";
import { createId } from "@/utils/id";
import {
  buildNotificationUrl,
  describeNotification,
  type InboxNotification,
} from "@/utils/notifications";

/** A phone that was away for a week gets a few alerts, and finds the rest in the inbox. */
const MAX_MESSAGES_PER_FETCH = 5;
const MAX_DELIVERED_IDS = 200;

interface InboxPushDependencies {
  apiClient: ApiClient;
  session: Session;
  localNotifications: LocalNotifications;
}

export interface InboxPushService extends PushService {
  /** Emits the unread notifications that this phone has not yet delivered. */
  fetchMessages(): Promise<void>;
}

function buildMessage(notification: InboxNotification): PushMessage {
  const language = selectLanguage(usePreferencesStore.getState());
  const { title, body } = describeNotification(notification, getStrings(), language);
  return { id: notification.id, title, body, url: buildNotificationUrl(notification) };
}

/** The push service with no vendor. A live event or the background task makes it read the inbox. */
export function createInboxPushService(dependencies: InboxPushDependencies): InboxPushService {
  const { apiClient, session, localNotifications } = dependencies;
  const listeners = new Set<PushListener>();
  let lastFetch = Promise.resolve();

  async function fetchUnread(): Promise<InboxNotification[]> {
    const userId = session.getUserId();
    const params = { query: { isUnreadOnly: true } };
    try {
      const page = await getData(apiClient.createApiAs(userId).GET("/notifications", { params }));
      return userId === session.getUserId() ? page.results : [];
    } catch (error) {
      // The notifications stay unread, so the next event, connection or background run finds them.
      if (error instanceof ApiError) return [];
      throw error;
    }
  }

  async function deliverNewMessages() {
    const unread = await fetchUnread();
    const deliveredIds = await readDeliveredIds();
    const undelivered = unread.filter(({ id }) => !deliveredIds.includes(id));
    if (undelivered.length === 0) return;

    const oldestFirst = undelivered.slice(0, MAX_MESSAGES_PER_FETCH).reverse();
    for (const message of oldestFirst.map(buildMessage)) {
      await Promise.all([...listeners].map((listener) => listener(message)));
    }
    const nextIds = [...undelivered.map(({ id }) => id), ...deliveredIds];
    await writeDeliveredIds(nextIds.slice(0, MAX_DELIVERED_IDS));
  }

  // On Android each request starts a system activity, and a report can finish in the background.
  async function obtainPermission() {
    const state = await localNotifications.permission.getState();
    const canPrompt = (state === "undetermined" || state === "denied") && focusManager.isFocused();
    return canPrompt ? localNotifications.permission.request() : state;
  }

  return {
    async register() {
      // Android shows its permission prompt only once a channel exists.
      await localNotifications.configureChannel(getStrings().notifications.channelName);
      return (await obtainPermission()) === "granted" ? readOrCreatePushToken(createId) : null;
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    fetchMessages() {
      // One fetch at a time, or two could deliver the same notification.
      lastFetch = lastFetch.then(deliverNewMessages, deliverNewMessages);
      return lastFetch;
    },
  };
}
