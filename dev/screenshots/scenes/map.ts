import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone } from "@/tests/e2e/support/phone";

const DRAIN_LOCATION = { lat: 23.7893, lng: 90.4043 };
const PUMP_LOCATION = { lat: 23.7877, lng: 90.4108 };
const TERMINAL_LOCATION = { lat: 23.7775, lng: 90.4025 };
const EMPTY_LOCATION = { lat: 23.86, lng: 90.33 };

async function openMap(phone: Phone, expectedText: string): Promise<void> {
  await phone.openScreen("Map");
  await expect(phone.page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
}

/** Opens the map and taps the first marker whose test id starts with `prefix`. */
async function pressMarker(phone: Phone, prefix: string): Promise<void> {
  await phone.openScreen("Map");
  await phone.page.locator(`[data-testid^="marker-${prefix}"]`).first().dispatchEvent("click");
}

defineScene("citizen", {}, (phone) => phone.openScreen("Map"));
defineScene("staff", { account: "north.manager" }, async (phone) => {
  await phone.openScreen("Map");
  for (const name of ["Reports", "Assets"])
    await phone.page.getByRole("checkbox", { name }).click();
  await pressMarker(phone, "projects-demo-project-drains");
});
defineScene("report-preview", { location: TERMINAL_LOCATION }, async (phone) => {
  await phone.openScreen("Map");
  await phone.page.getByRole("checkbox", { name: "Assets" }).click();
  await pressMarker(phone, "reports-demo-report-asset-1");
});
defineScene("asset-preview", { location: PUMP_LOCATION }, async (phone) => {
  await phone.openScreen("Map");
  await phone.page.getByRole("checkbox", { name: "Reports" }).click();
  await pressMarker(phone, "assets-demo-asset-pump");
});
defineScene("same-location", { location: DRAIN_LOCATION }, async (phone) => {
  const pin = { ...DRAIN_LOCATION, category: "blocked_drain", status: "submitted" };
  const reports = ["demo-report-asset-2", "demo-report-asset-3"].map((id) => ({ id, ...pin }));
  const otherLayers = { assets: [], sites: [], projects: [], weightedPoints: [] };
  phone.faults.respond("GET /map/pins", { reports, ...otherLayers });
  await pressMarker(phone, "cluster-");
  await openMap(phone, "The drain cover has fallen in");
});
defineScene("loading", { faults: (faults) => faults.hold("GET /map/pins") }, (phone) =>
  openMap(phone, "Loading the map"),
);
defineScene("empty", { location: EMPTY_LOCATION }, (phone) =>
  openMap(phone, "Nothing to show here"),
);
defineScene("no-match", { location: EMPTY_LOCATION }, async (phone) => {
  await phone.page.getByRole("checkbox", { name: "Pothole" }).click();
  await openMap(phone, "Nothing matches");
});
defineScene("no-layers", {}, async (phone) => {
  await phone.openScreen("Map");
  for (const name of ["Reports", "Assets"])
    await phone.page.getByRole("checkbox", { name }).click();
});
defineScene("category-filter", {}, async (phone) => {
  await phone.openScreen("Map");
  await phone.page.getByRole("button", { name: "Category" }).click();
});
// Each resize requests a new area, and the retries of a 5xx would show as loading.
defineScene("error", { faults: (faults) => faults.fail("GET /map/pins", 400) }, (phone) =>
  openMap(phone, "Could not load this area"),
);
defineScene("offline", {}, async (phone) => {
  await phone.openScreen("Map");
  await phone.waitUntilIdle();
  await phone.setOnline(false);
  await openMap(phone, "Offline");
});
defineScene("offline-no-cache", {}, async (phone) => {
  await phone.setOnline(false);
  await openMap(phone, "You are offline");
});
defineScene("location-denied", { location: "denied" }, async (phone) => {
  await phone.openScreen("Map");
  await phone.page.getByRole("button", { name: "Go to my location" }).click();
  await expect(phone.page.getByRole("button", { name: "Open Settings" })).toBeVisible();
});
