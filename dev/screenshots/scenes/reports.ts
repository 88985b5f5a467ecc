import { expect } from "@playwright/test";

import { SOUTH_LOCATION } from "@/dev/demo-locations";
import { defineScene } from "@/dev/screenshots/define-scene";
import { waitUntilToastHidden } from "@/dev/screenshots/toasts";
import { createApi } from "@/tests/e2e/support/api";
import type { Phone } from "@/tests/e2e/support/phone";

const DETAIL = "GET /reports/{id}";
const MINE = "GET /me/reports";
const NEAR_POTHOLE = { location: { lat: 23.7933, lng: 90.4081 } };

async function fillForm(phone: Phone) {
  const { page } = phone;
  await phone.openScreen("NewReport");
  await page.getByRole("radio", { name: "Pothole" }).click();
  await phone.providePhoto(page.getByRole("button", { name: "Gallery" }));
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await page.getByRole("textbox", { name: "Description" }).fill("Deep pothole by the bus stop");
}

async function sendReport(phone: Phone) {
  await fillForm(phone);
  await phone.page.getByRole("button", { name: "Send report" }).click();
  await expect(phone.page.getByText("Saved on this phone", { exact: true })).toBeVisible();
}

async function openReport(phone: Phone, reportId: string) {
  await phone.openScreen("ReportDetail", { reportId });
  await expect(phone.page.getByRole("heading", { name: "Progress" })).toBeVisible();
}

defineScene("new-filled", { location: SOUTH_LOCATION }, fillForm);

defineScene("new-remove-photo", { location: SOUTH_LOCATION }, async (phone) => {
  await fillForm(phone);
  await phone.page.getByRole("button", { name: "Remove photo 1" }).click();
});

defineScene("new-camera-denied", { camera: "blocked" }, async (phone) => {
  await phone.openScreen("NewReport");
  return phone.page.getByRole("button", { name: "Open Settings" });
});

defineScene("new-location-denied", { location: "denied" }, async (phone) => {
  await phone.openScreen("NewReport");
  return phone.page.getByRole("button", { name: "Put the pin in the middle" });
});

defineScene(
  "new-low-accuracy",
  { location: { ...SOUTH_LOCATION, accuracyM: 400 } },
  async (phone) => {
    await phone.openScreen("NewReport");
    return phone.page.getByText("only approximate");
  },
);

defineScene("new-for-asset", {}, async (phone) => {
  await phone.openScreen("AssetDetail", { assetId: "demo-asset-tubewell" });
  await phone.page.getByRole("button", { name: /^Spout/ }).click();
});

defineScene("new-after-fix", {}, async (phone) => {
  await openReport(phone, "demo-report-fixed");
  await phone.page.getByRole("button", { name: "Still a problem?" }).click();
});

defineScene("new-errors", { location: "denied" }, async (phone) => {
  await phone.openScreen("NewReport");
  await phone.page.getByRole("button", { name: "Send report" }).click();
});

defineScene("new-duplicates-notice", NEAR_POTHOLE, async (phone) => {
  await fillForm(phone);
  await expect(phone.page.getByText(/similar reports? here/)).toBeVisible();
});

defineScene("new-duplicates", NEAR_POTHOLE, async (phone) => {
  await fillForm(phone);
  await phone.page.getByRole("button", { name: "Show" }).click();
  return phone.page.getByRole("button", { name: "Follow" }).first();
});

defineScene("new-draft-restored", { location: SOUTH_LOCATION }, async (phone) => {
  await fillForm(phone);
  await phone.waitUntilIdle();
  await phone.restart();
  await phone.openScreen("NewReport");
});

defineScene("detail-in-progress", {}, (phone) => openReport(phone, "demo-report-pothole"));

defineScene("detail-fixed", {}, async (phone) => {
  await openReport(phone, "demo-report-fixed");
  return phone.page.getByText("After the work");
});

defineScene("detail-scrolled", {}, async (phone) => {
  await openReport(phone, "demo-report-road");
  return phone.page.getByRole("button", { name: "Flag this report" });
});

defineScene("detail-rejected", {}, (phone) => openReport(phone, "demo-report-rejected"));

defineScene("detail-duplicate", {}, (phone) => openReport(phone, "demo-report-duplicate"));

defineScene("detail-hidden", {}, async (phone) => {
  const api = await createApi();
  const params = { path: { id: "demo-report-drain" } };
  const { data } = await api.GET("/reports/{id}", { params });
  const hiddenFields = { isHidden: true, description: "", photoUrls: [], thumbnailUrl: null };
  phone.faults.respond(DETAIL, { ...data, ...hiddenFields });
  await openReport(phone, params.path.id);
});

defineScene("detail-flag", {}, async (phone) => {
  await openReport(phone, "demo-report-pothole");
  await phone.page.getByRole("button", { name: "Flag this report" }).click();
  await expect(phone.page.getByRole("dialog")).toBeVisible();
});

defineScene("detail-following", {}, async (phone) => {
  phone.faults.hold("PUT /reports/{id}/follow");
  await openReport(phone, "demo-report-waterlogging");
  await phone.page.getByRole("button", { name: /^Follow/ }).click();
});

defineScene("detail-offline", {}, async (phone) => {
  await openReport(phone, "demo-report-tap");
  await phone.waitUntilIdle();
  await phone.setOnline(false);
});

defineScene("detail-offline-preview", {}, async (phone) => {
  const row = phone.page.getByRole("button", { name: /school gate/ }).first();
  await expect(row).toBeVisible();
  await phone.setOnline(false);
  await row.click();
  return phone.page.getByText("You are offline");
});

defineScene("detail-error", { faults: (faults) => faults.fail(DETAIL) }, async (phone) => {
  await phone.openScreen("ReportDetail", { reportId: "demo-report-unrouted" });
  await expect(phone.page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("detail-photo-viewer", {}, async (phone) => {
  await openReport(phone, "demo-report-pothole");
  await phone.page.getByRole("button", { name: "Photo 1 of 2" }).click();
});

defineScene("detail-loading", { faults: (faults) => faults.hold(DETAIL) }, (phone) =>
  phone.page
    .getByRole("button", { name: /school gate/ })
    .first()
    .click(),
);

defineScene("detail-not-found", {}, async (phone) => {
  await phone.openScreen("ReportDetail", { reportId: "unknown" });
  await expect(phone.page.getByText("Not found")).toBeVisible();
});

defineScene("detail-unsent", {}, async (phone) => {
  await phone.setOnline(false);
  await sendReport(phone);
});

defineScene("detail-refused", {}, async (phone) => {
  phone.faults.fail("POST /reports", 429, "daily_limit_reached");
  await sendReport(phone);
  await waitUntilToastHidden(phone, "could not be sent");
  return phone.page.getByRole("button", { name: "Retry" });
});

defineScene("mine-empty", {}, (phone) => phone.openScreen("MyReports"));

defineScene("mine-following-empty", {}, async (phone) => {
  await phone.openScreen("MyReports");
  await phone.page.getByRole("radio", { name: "Following" }).click();
});

defineScene("mine-offline", {}, async (phone) => {
  const api = await createApi();
  const { data } = await api.GET("/reports", { params: { query: SOUTH_LOCATION } });
  phone.faults.respond(MINE, { results: data?.results, next: null });
  await phone.openScreen("MyReports");
  await phone.waitUntilIdle();
  await phone.setOnline(false);
});

defineScene("mine-unsent", {}, async (phone) => {
  phone.faults.hold("POST /reports");
  await sendReport(phone);
  await phone.openScreen("MyReports");
});

defineScene("mine-following", {}, async (phone) => {
  const { page } = phone;
  await openReport(phone, "demo-report-light-2");
  await page.getByRole("button", { name: /^Follow/ }).click();
  await expect(page.getByRole("button", { name: /^Following/ })).toBeVisible();
  await phone.openScreen("MyReports");
  await page.getByRole("radio", { name: "Following" }).click();
});

defineScene("mine-loading", { faults: (faults) => faults.hold(MINE) }, (phone) =>
  phone.openScreen("MyReports"),
);

defineScene("mine-error", { faults: (faults) => faults.fail(MINE) }, async (phone) => {
  await phone.openScreen("MyReports");
  await expect(phone.page.getByRole("button", { name: "Retry" })).toBeVisible();
});
