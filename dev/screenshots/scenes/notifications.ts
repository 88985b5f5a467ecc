import { expect } from "@playwright/test";

import { buildNotification } from "@/dev/api-server/routes/notifications";
import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone } from "@/tests/e2e/support/phone";

const HOUR_MS = 3_600_000;
const SOUTH_AGENCY = { agencyName: "South City Works", agencyNameBn: "দক্ষিণ নগর পূর্ত" };

// Demo citizens are anonymous phones that no preview can be, so their inbox is a fixed response.
const CITIZEN_INBOX = (
  [
    [0.2, "report_status_changed", { category: "pothole", status: "fixed" }],
    [1, "report_status_changed", { category: "waterlogging", status: "in_progress" }],
    [30, "report_merged", { category: "blocked_drain" }],
    [52, "report_transferred", { category: "streetlight", ...SOUTH_AGENCY }],
    [100, "report_status_changed", { category: "pothole", status: "assigned" }],
    [130, "report_status_changed", { category: "footpath", status: "rejected" }],
  ] as const
).map(([ageHours, type, params], index) =>
  buildNotification({
    id: `notification-${index}`,
    type,
    params,
    isRead: index > 1,
    createdAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
  }),
);

async function openInbox(phone: Phone, expectedText: string) {
  await phone.openScreen("Notifications");
  await expect(phone.page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

defineScene(
  "citizen",
  { faults: (faults) => faults.respond("GET /notifications/unread-count", { count: 2 }) },
  async (phone) => {
    await phone.control(({ localNotifications }) => localNotifications.permission.request());
    phone.faults.respond("GET /notifications", { results: CITIZEN_INBOX, next: null });
    await openInbox(phone, "Report fixed");
  },
);

defineScene("staff", { account: "north.field" }, (phone) => openInbox(phone, "Earlier"));

defineScene("empty", {}, (phone) => openInbox(phone, "No notifications yet"));

defineScene("loading", { faults: (faults) => faults.hold("GET /notifications") }, (phone) =>
  phone.openScreen("Notifications"),
);

defineScene("error", { faults: (faults) => faults.fail("GET /notifications") }, (phone) =>
  openInbox(phone, "Could not load this"),
);

defineScene("alerts-blocked", {}, async (phone) => {
  await phone.control(({ localNotifications }) =>
    localNotifications.permission.setState("blocked"),
  );
  await openInbox(phone, "Open Settings");
});

defineScene("offline", { account: "north.field" }, async (phone) => {
  await openInbox(phone, "Earlier");
  await phone.setOnline(false);
});

defineScene("offline-no-cache", {}, async (phone) => {
  await phone.setOnline(false);
  await openInbox(phone, "You are offline");
});
