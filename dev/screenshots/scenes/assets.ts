import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone } from "@/tests/e2e/support/phone";

async function expectText(phone: Phone, text: string): Promise<void> {
  await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function openTubewell(phone: Phone): Promise<void> {
  await phone.openScreen("AssetDetail", { assetId: "demo-asset-tubewell" });
}

async function scanCode(phone: Phone, code: string): Promise<void> {
  await phone.openScreen("Scan");
  await phone.scanCode(code);
}

async function searchAssets(phone: Phone, text: string): Promise<void> {
  await phone.openScreen("AssetSearch");
  await phone.page.getByRole("searchbox").fill(text);
}

defineScene("detail", {}, async (phone) => {
  await openTubewell(phone);
  await expectText(phone, "Tubewell handle is broken");
});
defineScene("detail-no-issues", {}, async (phone) => {
  await phone.openScreen("AssetDetail", { assetId: "demo-asset-bangla" });
  await expectText(phone, "No open issues");
});
defineScene(
  "detail-loading",
  { faults: (faults) => faults.hold("GET /assets/{id}") },
  openTubewell,
);
defineScene("detail-offline", {}, async (phone) => {
  await openTubewell(phone);
  await expectText(phone, "Tubewell handle is broken");
  await phone.setOnline(false);
  await expectText(phone, "Offline");
});
defineScene("detail-issues-error", {}, async (phone) => {
  await phone.waitUntilIdle();
  phone.faults.fail("GET /reports");
  await openTubewell(phone);
  return phone.page.getByRole("button", { name: "Retry" });
});
defineScene("detail-not-found", {}, async (phone) => {
  await phone.openScreen("AssetDetail", { assetId: "unknown" });
  await expectText(phone, "Not found");
});
defineScene("detail-error", {}, async (phone) => {
  phone.faults.fail("GET /assets/{id}");
  await openTubewell(phone);
  await expectText(phone, "Could not load this");
});

defineScene("scan", {}, (phone) => phone.openScreen("Scan"));
defineScene("scan-ask", {}, async (phone) => {
  await phone.control(({ scanner }) => scanner.permission.setState("undetermined"));
  await phone.openScreen("Scan");
});
defineScene("scan-denied", { camera: "blocked" }, (phone) => phone.openScreen("Scan"));
defineScene("scan-typing", {}, async (phone) => {
  await phone.openScreen("Scan");
  await phone.page.getByRole("button", { name: "Type the code" }).click();
  await expectText(phone, "Code on the label");
});
defineScene("scan-looking-up", {}, async (phone) => {
  phone.faults.hold("GET /assets/by-qr/{code}");
  await scanCode(phone, "7K2M-9QXD-4T");
  await expectText(phone, "Looking up the code");
});
defineScene("scan-not-registered", {}, async (phone) => {
  await scanCode(phone, "https://example.org/menu");
  await expectText(phone, "Code not registered");
});
defineScene("scan-error", {}, async (phone) => {
  phone.faults.fail("GET /assets/by-qr/{code}");
  await scanCode(phone, "7K2M-9QXD-4T");
  await expectText(phone, "Could not look up the code");
});
defineScene("scan-offline", {}, async (phone) => {
  await phone.setOnline(false);
  await scanCode(phone, "7K2M-9QXD-4T");
  await expectText(phone, "Report with this code");
});

defineScene("search-prompt", {}, (phone) => phone.openScreen("AssetSearch"));
defineScene("search", {}, async (phone) => {
  await searchAssets(phone, "valve");
  await expectText(phone, "Component: Foot valve");
});
defineScene("search-no-match", {}, async (phone) => {
  await searchAssets(phone, "bridge");
  await expectText(phone, "No assets found");
});
defineScene("search-offline", {}, async (phone) => {
  await phone.setOnline(false);
  await searchAssets(phone, "pump");
  await expectText(phone, "You are offline");
});
defineScene("search-loading", {}, async (phone) => {
  phone.faults.hold("GET /assets");
  await searchAssets(phone, "pump");
  await expect.poll(() => phone.faults.heldRequests.size).toBeGreaterThan(0);
});
defineScene("search-error", {}, async (phone) => {
  phone.faults.fail("GET /assets");
  await searchAssets(phone, "pump");
  await expectText(phone, "Could not load this");
});
