import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import { scrollUntilVisible } from "@/dev/screenshots/scroll";
import { createApi } from "@/tests/e2e/support/api";
import type { Phone } from "@/tests/e2e/support/phone";

const SUPERVISOR = { account: "north.supervisor" };
const QUEUE = "GET /review/submissions";

async function openQueue({ page }: Phone) {
  await page.getByRole("tab", { name: "Review" }).click();
  await page.getByRole("radio", { name: /^Field work/ }).click();
}

async function openUpdate(phone: Phone, key: string) {
  await phone.openScreen("UpdateReview", { updateId: `demo-update-${key}` });
  await expect(phone.page.getByRole("heading", { name: "Details" })).toBeAttached();
}

async function pressButton({ page }: Phone, name: string) {
  await page.getByRole("button", { name, exact: true }).last().click();
}

defineScene("queue", SUPERVISOR, openQueue);

defineScene(
  "queue-empty",
  { ...SUPERVISOR, faults: (faults) => faults.respondEmpty(QUEUE) },
  openQueue,
);

defineScene("queue-loading", { ...SUPERVISOR, faults: (faults) => faults.hold(QUEUE) }, openQueue);

defineScene(
  "queue-error",
  { ...SUPERVISOR, faults: (faults) => faults.fail(QUEUE, 500) },
  async (phone) => {
    await openQueue(phone);
    await expect(phone.page.getByRole("button", { name: "Retry" })).toBeVisible();
  },
);

defineScene("queue-no-match", SUPERVISOR, (phone) =>
  phone.openScreen("Review", { section: "fieldwork", type: "survey_response", isFlagged: true }),
);

defineScene("queue-offline", SUPERVISOR, async (phone) => {
  await openQueue(phone);
  await phone.waitUntilIdle();
  await phone.setOnline(false);
});

defineScene("queue-next-page", SUPERVISOR, async (phone) => {
  const { data } = await (await createApi(SUPERVISOR.account)).GET("/review/submissions");
  const results = [1, 2, 3].flatMap(
    (copyNumber) => data?.results.map((row) => ({ ...row, id: row.id + copyNumber })) ?? [],
  );
  phone.faults.respond(QUEUE, { results, next: "second-page" });
  await openQueue(phone);
  await phone.waitUntilIdle();
  phone.faults.hold(QUEUE);
  return scrollUntilVisible(phone, phone.page.getByRole("progressbar", { name: "Loading" }));
});

defineScene("update", SUPERVISOR, async (phone) => {
  await openQueue(phone);
  await phone.page.getByRole("checkbox", { name: /^Flagged/ }).click();
  await phone.page.getByRole("button", { name: "Borehole to 120 m" }).click();
});

defineScene("update-comparison", SUPERVISOR, async (phone) => {
  await openUpdate(phone, "off-site");
  return phone.page.getByText(/^This update/);
});

defineScene("update-approve", SUPERVISOR, async (phone) => {
  await openUpdate(phone, "off-site");
  await pressButton(phone, "Approve");
});

defineScene("update-approve-report", SUPERVISOR, async (phone) => {
  await openUpdate(phone, "repair");
  await pressButton(phone, "Approve");
});

defineScene("update-submitting", SUPERVISOR, async (phone) => {
  phone.faults.hold("POST /updates/{id}/approve");
  await openUpdate(phone, "tank");
  await pressButton(phone, "Approve");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Approve" }).click();
});

defineScene("update-approve-offline", SUPERVISOR, async (phone) => {
  await openUpdate(phone, "tank");
  await phone.waitUntilIdle();
  await phone.setOnline(false);
  await pressButton(phone, "Approve");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Approve" }).click();
});

defineScene("update-return-without-comment", SUPERVISOR, async (phone) => {
  await openUpdate(phone, "off-site");
  await pressButton(phone, "Return");
  await phone.page.getByRole("dialog").getByRole("button", { name: "Return" }).click();
});

defineScene("update-returned", { account: "north.field" }, (phone) =>
  openUpdate(phone, "returned"),
);

defineScene("update-approved", { account: "north.manager" }, (phone) => openUpdate(phone, "pump"));

defineScene("update-reopen", { account: "north.manager" }, async (phone) => {
  await openUpdate(phone, "poles");
  await pressButton(phone, "Reopen");
});

defineScene("update-denied", { account: "south.supervisor" }, async (phone) => {
  await phone.openScreen("UpdateReview", { updateId: "demo-update-off-site" });
  await expect(phone.page.getByText("Access denied")).toBeVisible();
});

defineScene("survey", SUPERVISOR, (phone) =>
  phone.openScreen("SurveyResponseReview", { responseId: "demo-response-latrine" }),
);

defineScene("survey-answers", SUPERVISOR, async (phone) => {
  await phone.openScreen("SurveyResponseReview", { responseId: "demo-response-latrine" });
  return phone.page.getByRole("heading", { name: "Details" });
});
