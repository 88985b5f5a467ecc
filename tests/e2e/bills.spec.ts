import { createApi, generateId } from "./support/api";
import { chooseOption, takePhoto } from "./support/fieldwork";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";
import { decide } from "./support/triage";

const PROJECT_ID = "demo-project-footbridge";
const SITE_LOCATION = { lat: 23.7318, lng: 90.4254 };

function getVisibleText({ page }: Phone, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function pressButton({ page }: Phone, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}

async function openProjectSection(phone: Phone, name: string): Promise<void> {
  await phone.openScreen("ProjectDetail", { projectId: PROJECT_ID });
  await phone.page.getByRole("checkbox", { name }).click();
}

async function draftBill(phone: Phone, billNo: string, amount: string, updateTitle: string) {
  await openProjectSection(phone, "Payments");
  await pressButton(phone, "New bill");
  await chooseOption(phone, "Contract", "S-27/2026");
  await phone.page.getByRole("textbox", { name: "Bill number" }).fill(billNo);
  await phone.page.getByRole("textbox", { name: "Amount in taka" }).fill(amount);
  await phone.page.getByRole("checkbox", { name: updateTitle }).first().click();
  const response = phone.page.waitForResponse((candidate) => candidate.status() === 201);
  await pressButton(phone, "Save draft");
  const { id } = await (await response).json();
  return String(id);
}

test("Acceptance check 10: a bill linked to a pending update cannot be verified", async ({
  openPhone,
}) => {
  const fieldApi = await createApi("south.field");
  await fieldApi.POST("/updates", {
    body: {
      id: generateId(),
      siteId: "demo-site-footbridge",
      packageId: "demo-package-footbridge",
      photoUrl: (await fieldApi.uploadPhoto("road")).url,
      photoLat: SITE_LOCATION.lat,
      photoLng: SITE_LOCATION.lng,
      capturedAt: new Date().toISOString(),
      progressPct: 77,
    },
  });
  const phone = await openPhone({ account: "south.manager" });

  const id = await draftBill(phone, generateId(), "50,000", "Steel deck · 77%");

  await expect(getVisibleText(phone, "This bill cannot be verified yet")).toBeVisible();
  await expect(getVisibleText(phone, /^Steel deck · 77% .* is waiting for review/)).toBeVisible();
  await expect(phone.page.getByRole("button", { name: "Verify bill" })).toBeDisabled();
  const managerApi = await createApi("south.manager");
  const { error } = await managerApi.POST("/payments/{id}/verify", { params: { path: { id } } });
  expect(error?.code).toBe("update_not_approved");
});

test("Acceptance check 11: another agency's project shows access denied", async ({ openPhone }) => {
  const phone = await openPhone({ account: "north.manager" });

  await phone.openScreen("ProjectDetail", { projectId: PROJECT_ID });

  await expect(phone.page.getByRole("heading", { name: "Access denied" })).toBeVisible();
  await expect(phone.page.getByText("Kamalapur footbridge")).toHaveCount(0);
});

test("a project goes from a task to a paid bill, and History shows each step", async ({
  openPhone,
}) => {
  test.slow();
  const title = `Erect the deck ${generateId().slice(0, 4)}`;
  const billNo = generateId().slice(0, 6);
  const manager = await openPhone({ account: "south.manager" });
  const engineer = await openPhone({ account: "south.field", location: SITE_LOCATION });

  await test.step("the manager assigns a task", async () => {
    await manager.openScreen("TaskCreate");
    await manager.page.getByRole("textbox", { name: "What needs doing?" }).fill(title);
    await chooseOption(manager, "Project", "Kamalapur footbridge");
    await chooseOption(manager, "Site", "Station crossing");
    await chooseOption(manager, "Package", "Steel deck");
    await chooseOption(manager, "Assign to", "Site engineer");
    await manager.page.getByRole("checkbox", { name: "Tomorrow" }).click();
    await pressButton(manager, "Assign task");
  });

  await test.step("the engineer submits an update", async () => {
    await engineer.page.getByRole("button", { name: title }).click();
    await pressButton(engineer, "Add field update");
    await takePhoto(engineer, "road");
    await engineer.page
      .getByRole("button", { name: "Increase progress" })
      .click({ clickCount: 10 });
    await pressButton(engineer, "Submit update");
  });

  await test.step("the manager approves it", async () => {
    await manager.page.getByRole("button", { name: "Steel deck · 10%" }).click();
    await decide(manager, "Approve");
  });

  await test.step("the manager drafts, verifies and pays a bill", async () => {
    await draftBill(manager, billNo, "১,০০,০০০", "Steel deck · 10%");
    await decide(manager, "Verify bill");
    await pressButton(manager, "Mark as paid");
    await manager.page.getByRole("textbox", { name: "Payment reference" }).fill("Cheque 0042");
    await manager.page.getByRole("dialog").getByRole("button", { name: "Mark as paid" }).click();
    await expect(getVisibleText(manager, "Payment recorded")).toBeVisible();
  });

  await test.step("the evidence page opens without a sign-in", async () => {
    await manager.page.getByRole("button", { name: "Printable evidence page" }).click();
    const getUrl = () => manager.control(({ system }) => system.openedUrls[0]);
    await expect.poll(getUrl).toBeTruthy();
    expect(await (await fetch(String(await getUrl()))).text()).toContain("Cheque 0042");
  });

  await openProjectSection(manager, "History");
  // Newest first, because the list renders a row only when it is near the viewport.
  for (const sentence of [
    `Programme manager marked bill “${billNo} · S-27/2026” as paid`,
    "Status: Verified → Paid",
    `Programme manager verified bill “${billNo} · S-27/2026”`,
    `Programme manager added bill “${billNo} · S-27/2026”`,
    "Programme manager changed the progress of project “Kamalapur footbridge”",
    "Progress: 0% → 10%",
    "Programme manager approved field update “Steel deck · 10%”",
    "Site engineer added field update “Steel deck · 10%”",
    `Programme manager added task “${title}”`,
  ]) {
    const line = getVisibleText(manager, sentence);
    await line.scrollIntoViewIfNeeded();
    await expect(line).toBeInViewport();
  }
});
