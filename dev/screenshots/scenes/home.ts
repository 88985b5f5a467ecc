import { expect } from "@playwright/test";

import { NORTH_LOCATION } from "@/dev/demo-locations";
import { defineScene } from "@/dev/screenshots/define-scene";
import { scrollUntilVisible } from "@/dev/screenshots/scroll";
import { waitUntilToastHidden } from "@/dev/screenshots/toasts";
import { createApi } from "@/tests/e2e/support/api";
import { queueReport } from "@/tests/e2e/support/outbox";
import type { Phone } from "@/tests/e2e/support/phone";

const FEED = "GET /reports";

/** A filter that the feed has not cached makes it load this response, which claims a next page. */
async function loadFirstPage(phone: Phone) {
  const api = await createApi();
  const { data } = await api.GET("/reports", { params: { query: NORTH_LOCATION } });
  phone.faults.respond(FEED, { ...data, next: 2 });
  await phone.page.getByRole("button", { name: "Status" }).click();
  await phone.page.getByRole("radio", { name: "Submitted" }).click();
  await phone.waitUntilIdle();
}

defineScene("content", {}, async ({ page }) => {
  await expect(page.getByText("In progress").first()).toBeVisible();
});

defineScene("loading", { faults: (faults) => faults.hold(FEED) }, async () => {});

defineScene("empty", { faults: (faults) => faults.respondEmpty(FEED) }, async ({ page }) => {
  await expect(page.getByText("be the first")).toBeVisible();
});

defineScene("no-match", {}, async ({ page, faults }) => {
  faults.respondEmpty(FEED);
  await page.getByRole("checkbox", { name: "Pothole" }).click();
  await expect(page.getByText("Nothing matches")).toBeVisible();
});

defineScene("status-filter", {}, ({ page }) =>
  page.getByRole("button", { name: "Status" }).click(),
);

defineScene("error", { faults: (faults) => faults.fail(FEED, 500) }, async ({ page }) => {
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("offline", {}, async (phone) => {
  await expect(phone.page.getByText("In progress").first()).toBeVisible();
  await phone.waitUntilIdle();
  await phone.setOnline(false);
});

defineScene("offline-no-cache", {}, async (phone) => {
  await phone.setOnline(false);
  await phone.page.getByRole("checkbox", { name: "Pothole" }).click();
  await expect(phone.page.getByText("You are offline")).toBeVisible();
});

defineScene("first-launch", { location: "undetermined" }, async () => {});

defineScene("location-denied", { location: "denied" }, async () => {});

defineScene("choose-area", { location: "denied" }, (phone) => phone.openScreen("ChooseArea"));

defineScene("chosen-area", { location: "denied" }, async ({ page }) => {
  await page.getByRole("button", { name: "Choose an area on the map" }).click();
  await page.getByRole("button", { name: "Show reports here" }).click();
  await expect(page.getByText("In your area")).toBeVisible();
});

defineScene("next-page-loading", {}, async (phone) => {
  await loadFirstPage(phone);
  phone.faults.hold(FEED);
  return scrollUntilVisible(phone, phone.page.getByRole("progressbar", { name: "Loading" }));
});

defineScene("next-page-error", {}, async (phone) => {
  await loadFirstPage(phone);
  phone.faults.fail(FEED);
  return scrollUntilVisible(phone, phone.page.getByText("Could not load more"));
});

defineScene("unsent", {}, async (phone) => {
  phone.faults.hold("POST /reports");
  await queueReport(phone);
  await expect(phone.page.getByText("1 item waiting to send")).toBeVisible();
});

defineScene("send-failed", {}, async (phone) => {
  phone.faults.fail("POST /reports", 429, "daily_limit_reached");
  await queueReport(phone);
  await waitUntilToastHidden(phone, "could not be sent");
});

defineScene("unfinished-draft", {}, async (phone) => {
  const { page } = phone;
  await phone.openScreen("NewReport");
  await page.getByRole("radio", { name: "Streetlight" }).click();
  await page.getByRole("textbox", { name: "Description" }).fill("Dark since last week");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Continue" })).toBeVisible();
});

defineScene(
  "unread-notifications",
  { faults: (faults) => faults.respond("GET /notifications/unread-count", { count: 2 }) },
  ({ page }) => expect(page.getByRole("button", { name: "Notifications, 2 unread" })).toBeVisible(),
);
