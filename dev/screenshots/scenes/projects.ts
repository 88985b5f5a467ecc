import { defineScene } from "@/dev/screenshots/define-scene";
import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";

const MANAGER = { account: "north.manager" };
const AUDITOR = { account: "north.auditor" };
const CONTRACTOR = { account: "north.contractor" };

function withFaults(faults: PhoneOptions["faults"]): PhoneOptions {
  return { ...MANAGER, faults };
}

async function pressButton(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole("button", { name }).last().click();
}

async function scrollToEnd({ page }: Phone): Promise<void> {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 10_000);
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
  "programmes-overview-error",
  withFaults((faults) => faults.fail("GET /overview")),
  async (phone) => {
    await openProgrammes(phone);
    await phone.page.getByRole("button", { name: "Retry" }).waitFor();
  },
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
defineScene("project-package", MANAGER, async (phone) => {
  await openProject("water")(phone);
  await pressButton(phone, "Overhead tank");
});
defineScene("project-package-empty", MANAGER, async (phone) => {
  await openProject("toilets")(phone);
  await pressButton(phone, "Toilet blocks");
});
defineScene("project-site", MANAGER, async (phone) => {
  await openProject("water", "Sites")(phone);
  await pressButton(phone, "Kitchen market");
});
defineScene(
  "project-section-loading",
  withFaults((faults) => faults.hold("GET /contracts")),
  openProject("water", "Contracts"),
);
defineScene(
  "project-section-error",
  withFaults((faults) => faults.fail("GET /contracts")),
  async (phone) => {
    await openProject("water", "Contracts")(phone);
    await phone.page.getByRole("button", { name: "Retry" }).waitFor();
  },
);
defineScene("project-contractor", CONTRACTOR, openProject("water"));
defineScene("project-denied", MANAGER, openProject("south"));
defineScene("contract", MANAGER, (phone) =>
  phone.openScreen("ContractDetail", { contractId: "demo-contract-supply" }),
);
defineScene("contract-end", MANAGER, async (phone) => {
  await phone.openScreen("ContractDetail", { contractId: "demo-contract-supply" });
  await phone.waitUntilIdle();
  await scrollToEnd(phone);
});
defineScene("tender-open", MANAGER, (phone) =>
  phone.openScreen("TenderDetail", { tenderId: "demo-tender-meters" }),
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
defineScene("payments-no-match", MANAGER, async (phone) => {
  await openPayments(phone);
  await phone.waitUntilIdle();
  phone.faults.respondEmpty("GET /payments");
  await phone.page.getByRole("checkbox", { name: "Verified" }).click();
});
defineScene("payments-denied", { account: "north.field" }, openPayments);
defineScene("payments-contractor", CONTRACTOR, openPayments);
defineScene("bill-refused", MANAGER, openBill("boreholes-3"));
defineScene("bill-verify", MANAGER, openBill("supply-3", "Verify bill"));
defineScene(
  "bill-verifying",
  withFaults((faults) => faults.hold("POST /payments/{id}/verify")),
  async (phone) => {
    await openBill("supply-3", "Verify bill")(phone);
    await phone.page.getByRole("dialog").getByRole("button", { name: "Verify bill" }).click();
  },
);
defineScene("bill-delete", MANAGER, openBill("supply-3", "Delete draft"));
defineScene("bill-reason", MANAGER, openBill("drains-2", "Verify bill"));
defineScene("bill-pay", MANAGER, openBill("supply-2", "Mark as paid"));
defineScene("bill-paid-flagged", AUDITOR, openBill("drains-1"));
defineScene("bill-edit", MANAGER, openBill("boreholes-3", "Edit"));
defineScene("bill-all-updates", MANAGER, async (phone) => {
  await phone.openScreen("NewBill", { contractId: "demo-contract-supply" });
  await pressButton(phone, "See all");
  await phone.page.getByRole("dialog").getByRole("checkbox", { name: "· 70%" }).click();
});
defineScene("bill-new", MANAGER, (phone) =>
  phone.openScreen("NewBill", { contractId: "demo-contract-supply" }),
);
defineScene(
  "bill-save-error",
  withFaults((faults) => faults.fail("PATCH /payments/{id}")),
  async (phone) => {
    await openBill("supply-3", "Edit")(phone);
    await pressButton(phone, "Save draft");
    await phone.page.getByRole("alert").waitFor();
  },
);
defineScene("bill-form-offline", MANAGER, async (phone) => {
  await openBill("supply-3", "Edit")(phone);
  await phone.waitUntilIdle();
  await phone.setOnline(false);
});
defineScene("bill-form-errors", MANAGER, async (phone) => {
  await phone.openScreen("NewBill");
  await pressButton(phone, "Save draft");
});

defineScene("history", MANAGER, openHistory);
defineScene("history-denied", CONTRACTOR, openHistory);
defineScene("history-dates", MANAGER, async (phone) => {
  await openHistory(phone);
  await pressButton(phone, "Dates");
});
defineScene(
  "history-empty",
  withFaults((faults) => faults.respondEmpty("GET /history")),
  openHistory,
);
defineScene("history-no-match", MANAGER, async (phone) => {
  await openHistory(phone);
  await phone.waitUntilIdle();
  phone.faults.respondEmpty("GET /history");
  await pressButton(phone, "Record type");
  await phone.page.getByRole("radio", { name: "Tender" }).click();
});
defineScene("history-next-page", MANAGER, async (phone) => {
  await openHistory(phone);
  await phone.waitUntilIdle();
  phone.faults.hold("GET /history");
  await scrollToEnd(phone);
});
defineScene("programmes-no-match", MANAGER, async (phone) => {
  await openProgrammes(phone);
  await phone.page.getByPlaceholder("Search projects").fill("Flyover");
  await phone.page.getByRole("button", { name: "Clear filters" }).waitFor();
});
