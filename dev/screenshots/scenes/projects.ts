import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";

const MANAGER = { account: "north.manager" };

function withFaults(faults: PhoneOptions["faults"]): PhoneOptions {
  return { ...MANAGER, faults };
}

async function expectText(phone: Phone, text: string): Promise<void> {
  await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function pressButton(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole("button", { name }).last().click();
}

const openProgrammes = (phone: Phone) => phone.openScreen("Programmes");
const openPayments = (phone: Phone) => phone.openScreen("Payments");
const openHistory = (phone: Phone) => phone.openScreen("History");

function openProject(key: string, section?: string) {
  return async (phone: Phone) => {
    await phone.openScreen("ProjectDetail", { projectId: `demo-project-${key}` });
    if (section) await phone.page.getByRole("checkbox", { name: section }).click();
  };
}

function openBill(key: string, button?: string) {
  return async (phone: Phone) => {
    await phone.openScreen("BillDetail", { paymentId: `demo-bill-${key}` });
    if (button) await pressButton(phone, button);
  };
}

defineScene("programmes", MANAGER, openProgrammes);
defineScene("programmes-field", { account: "north.field" }, openProgrammes);
defineScene(
  "programmes-loading",
  withFaults((faults) => {
    faults.hold("GET /overview");
    faults.hold("GET /projects");
  }),
  openProgrammes,
);
defineScene(
  "programmes-empty",
  { account: "north.field", faults: (faults) => faults.respondEmpty("GET /projects") },
  openProgrammes,
);

for (const section of [
  "Packages",
  "Sites",
  "Photos",
  "Contracts",
  "Payments",
  "Tenders",
  "History",
]) {
  defineScene(`project-${section.toLowerCase()}`, MANAGER, openProject("water", section));
}
defineScene("project-not-started", MANAGER, openProject("toilets", "Photos"));
defineScene("project-denied", MANAGER, openProject("south"));
defineScene("contract", MANAGER, (phone) =>
  phone.openScreen("ContractDetail", { contractId: "demo-contract-supply" }),
);
defineScene("tender", MANAGER, (phone) =>
  phone.openScreen("TenderDetail", { tenderId: "demo-tender-supply" }),
);

defineScene("payments", MANAGER, openPayments);
defineScene(
  "payments-empty",
  withFaults((faults) => faults.respondEmpty("GET /payments")),
  openPayments,
);
defineScene("bill-refused", MANAGER, openBill("boreholes-3"));
defineScene("bill-verify", MANAGER, openBill("supply-3", "Verify bill"));
defineScene("bill-reason", MANAGER, openBill("drains-2", "Verify bill"));
defineScene("bill-pay", MANAGER, openBill("supply-2", "Mark as paid"));
defineScene("bill-paid-flagged", { account: "north.auditor" }, openBill("drains-1"));
defineScene(
  "bill-loading",
  withFaults((faults) => faults.hold("GET /payments/{id}")),
  openBill("supply-3"),
);
defineScene("bill-offline", MANAGER, async (phone) => {
  await openBill("supply-3")(phone);
  await expectText(phone, "What can be paid");
  await phone.setOnline(false);
});
defineScene("bill-edit", MANAGER, openBill("boreholes-3", "Edit"));
defineScene("bill-form-errors", MANAGER, async (phone) => {
  await phone.openScreen("NewBill");
  await pressButton(phone, "Save draft");
});

defineScene("history", MANAGER, openHistory);
defineScene("history-dates", MANAGER, async (phone) => {
  await openHistory(phone);
  await pressButton(phone, "Dates");
});
defineScene(
  "history-error",
  withFaults((faults) => faults.fail("GET /history", 500)),
  async (phone) => {
    await openHistory(phone);
    await expectText(phone, "Could not load this");
  },
);
