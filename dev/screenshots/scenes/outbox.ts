import { defineScene } from "@/dev/screenshots/define-scene";
import { waitUntilToastHidden } from "@/dev/screenshots/toasts";
import { queueReport } from "@/tests/e2e/support/outbox";
import type { Phone } from "@/tests/e2e/support/phone";
import { expect } from "@/tests/e2e/support/test";

const FIELD_STAFF = { account: "north.field" };

async function queueRefusedReport(phone: Phone) {
  phone.faults.fail("POST /reports", 429, "daily_limit_reached");
  await queueReport(phone, { category: "streetlight", description: "Dark since last week" });
  await waitUntilToastHidden(phone, "could not be sent");
}

defineScene("empty", FIELD_STAFF, (phone) => phone.openScreen("Outbox"));

defineScene("items", FIELD_STAFF, async (phone) => {
  await phone.openScreen("Outbox");
  await queueReport(phone, { category: "footpath", description: "Open manhole by the market" });
  await expect(phone.page.getByText("Done", { exact: true })).toBeVisible();
  await queueRefusedReport(phone);
  phone.faults.hold("POST /reports");
  await queueReport(phone);
  await queueReport(phone, { category: "blocked_drain", description: "Overflows after rain" });
});

defineScene("offline", {}, async (phone) => {
  await phone.setOnline(false);
  await queueReport(phone);
  await phone.page.evaluate(() => localStorage.setItem("outbox/corrupt", "{"));
  await phone.restart();
  await phone.openScreen("Outbox");
  await expect(phone.page.getByText("Queued")).toBeVisible();
});

defineScene("discard", {}, async (phone) => {
  await phone.openScreen("Outbox");
  await queueRefusedReport(phone);
  await phone.page.getByRole("button", { name: "Discard" }).click();
  await expect(phone.page.getByRole("dialog")).toBeVisible();
});

defineScene("edit", {}, async (phone) => {
  await phone.openScreen("Outbox");
  await queueRefusedReport(phone);
  await phone.page.getByRole("button", { name: "Edit" }).click();
  await expect(phone.page.getByRole("heading", { name: "Edit report" })).toBeVisible();
});
