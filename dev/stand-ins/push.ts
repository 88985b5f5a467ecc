import type { PushListener, PushService } from "@/platform/push-service";
import { getStrings } from "@/stores/preferences";
import { createId } from "@/utils/id";

const DEMO_REPORT_ID = "demo-report-pothole-2";

/** Adds a "report fixed" message on demand to the messages of the service that it wraps. */
export function createPushFake() {
  const listeners = new Set<PushListener>();
  return {
    wrapService: (service: PushService): PushService => ({
      register: service.register,
      onMessage(listener) {
        listeners.add(listener);
        const unsubscribe = service.onMessage(listener);
        return () => {
          listeners.delete(listener);
          unsubscribe();
        };
      },
    }),

    async emitReportFixed(reportId = DEMO_REPORT_ID) {
      const { notifications, categories } = getStrings();
      const message = {
        id: createId(),
        title: notifications.reportStatuses.fixed,
        body: notifications.formatReport(categories.pothole),
        url: `nojor://reports/${reportId}`,
      };
      await Promise.all([...listeners].map((listener) => listener(message)));
    },
  };
}
