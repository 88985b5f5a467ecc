import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";

const FEED = "GET /reports";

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

defineScene("first-launch", { location: "undetermined" }, async () => {});

defineScene("location-denied", { location: "denied" }, async () => {});

defineScene("choose-area", { location: "denied" }, (phone) => phone.openScreen("ChooseArea"));
