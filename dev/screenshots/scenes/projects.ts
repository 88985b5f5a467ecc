import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";

const MANAGER = { account: "north.manager" };

function withFaults(faults: PhoneOptions["faults"]): PhoneOptions {
  return { ...MANAGER, faults };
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
  "history-empty",
  withFaults((faults) => faults.respondEmpty("GET /history")),
  openHistory,
);
defineScene("history-next-page", MANAGER, async (phone) => {
  await openHistory(phone);
  await phone.waitUntilIdle();
  phone.faults.hold("GET /history");
  await phone.page.mouse.move(200, 400);
  await phone.page.mouse.wheel(0, 10_000);
});
defineScene("programmes-no-match", MANAGER, async (phone) => {
  await openProgrammes(phone);
  await phone.page.getByPlaceholder("Search projects").fill("Flyover");
  await phone.page.getByRole("button", { name: "Clear filters" }).waitFor();
});
