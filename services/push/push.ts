import type { LocalNotifications } from "@/platform/local-notifications";
import type { PushMessage, PushService } from "@/platform/push-service";
import { ApiError } from "@/services/api/api-error";
import type { ApiClient } from "@/services/api/client";
import type { OutboxItem } from "@/services/outbox/item";
import type { Session } from "@/services/session";
import { getStrings } from "@/stores/preferences";

interface PushDependencies {
  pushService: PushService;
  apiClient: ApiClient;
  session: Session;
  localNotifications: LocalNotifications;
  reportError: (error: unknown) => void;
}

/** Shows each message of `pushService` as a local notification, and sends its token to the API. */
export function createPush(dependencies: PushDependencies) {
  const { pushService, apiClient, session, localNotifications, reportError } = dependencies;

  async function showMessage(message: PushMessage) {
    if ((await localNotifications.permission.getState()) !== "granted") return;
    await localNotifications.configureChannel(getStrings().notifications.channelName);
    await localNotifications.show(message);
  }

  // Delivery does not depend on the token, so a request that fails to store it is not repeated.
  function ignoreApiError(error: unknown) {
    if (!(error instanceof ApiError)) reportError(error);
  }

  /** Resolves to the token, or to null when registration is refused or fails. Never rejects. */
  async function register(): Promise<string | null> {
    const pushToken = await pushService.register().catch((error: unknown) => {
      reportError(error);
      return null;
    });
    if (pushToken !== null && session.getUserId() !== null) {
      apiClient.api.PATCH("/me", { body: { pushToken } }).catch(ignoreApiError);
    }
    return pushToken;
  }

  pushService.onMessage(showMessage);

  return {
    register,
    onMessage: pushService.onMessage,

    /** Adds the token to the follows that the server created for the reports just delivered. */
    async registerSentReports(items: OutboxItem[]) {
      const sentReports = items.filter(({ kind, state }) => kind === "report" && state === "done");
      const pushToken = sentReports.length > 0 ? await register() : null;
      if (pushToken === null) return;
      for (const { id, ownerId } of sentReports) {
        await apiClient
          .createApiAs(ownerId)
          .PUT("/reports/{id}/follow", { params: { path: { id } }, body: { pushToken } })
          .catch(ignoreApiError);
      }
    },
  };
}
