import type { AddRoute } from "@/dev/api-server/router";
import type { InboxNotification } from "@/utils/notifications";

type NotificationOverrides = Partial<Omit<InboxNotification, "params">> & {
  params?: Partial<InboxNotification["params"]>;
};

const EMPTY_PARAMS: InboxNotification["params"] = {
  reportId: null,
  category: null,
  status: null,
  agencyName: null,
  agencyNameBn: null,
  taskId: null,
  title: null,
  submissionType: null,
  submissionId: null,
};

/** The default is an unread "report fixed" notification. */
export function buildNotification({
  params = { reportId: "report-1", category: "pothole", status: "fixed" },
  ...overrides
}: NotificationOverrides = {}): InboxNotification {
  return {
    id: "notification-1",
    type: "report_status_changed",
    params: { ...EMPTY_PARAMS, ...params },
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** One inbox, which every caller shares. */
export function addNotificationRoutes(addRoute: AddRoute) {
  const records: InboxNotification[] = [];
  const listUnread = () => records.filter(({ isRead }) => !isRead);

  addRoute("GET", "/notifications", ({ query }) => ({
    results: query.get("isUnreadOnly") === "true" ? listUnread() : records,
    next: null,
  }));
  addRoute("GET", "/notifications/unread-count", () => ({ count: listUnread().length }));
  addRoute("POST", "/notifications/read", ({ body }) => {
    records.forEach((record) => (record.isRead ||= body.ids?.includes(record.id) ?? true));
  });

  return {
    add(overrides?: NotificationOverrides): InboxNotification {
      const record = buildNotification({ id: `notification-${records.length + 1}`, ...overrides });
      records.unshift(record);
      return record;
    },
  };
}
