import { expect } from "@playwright/test";

import { SOUTH_LOCATION } from "@/dev/demo-locations";
import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone } from "@/tests/e2e/support/phone";

const DETAIL = "GET /reports/{id}";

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

defineScene("new-errors", { location: "denied" }, async (phone) => {
  await phone.openScreen("NewReport");
  await phone.page.getByRole("button", { name: "Send report" }).click();
});

defineScene("new-duplicates", { location: { lat: 23.7933, lng: 90.4081 } }, async (phone) => {
  await fillForm(phone);
  await phone.page.getByText("Nobody sees who sent it").scrollIntoViewIfNeeded();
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
  await phone.page.getByRole("button", { name: "Still a problem?" }).scrollIntoViewIfNeeded();
});

defineScene("detail-rejected", {}, (phone) => openReport(phone, "demo-report-rejected"));

defineScene("detail-duplicate", {}, (phone) => openReport(phone, "demo-report-duplicate"));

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
  await expect(phone.page.getByRole("button", { name: "Retry" })).toBeVisible();
});

defineScene("mine-empty", {}, (phone) => phone.openScreen("MyReports"));

defineScene("mine-unsent", {}, async (phone) => {
  phone.faults.hold("POST /reports");
  await sendReport(phone);
  await phone.openScreen("MyReports");
});
