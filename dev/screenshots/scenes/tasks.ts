import { defineScene } from "@/dev/screenshots/define-scene";
import { chooseOption, submitUpdate, takePhoto } from "@/tests/e2e/support/fieldwork";
import type { Phone } from "@/tests/e2e/support/phone";
import { expect } from "@/tests/e2e/support/test";

const FIELD_STAFF = { account: "north.field" };
const SUPERVISOR = { account: "north.supervisor" };

async function openTask(phone: Phone, taskId: string) {
  await phone.openScreen("TaskDetail", { taskId });
  await expect(phone.page.getByRole("heading", { name: "Submissions" })).toBeAttached();
}

defineScene("mine", FIELD_STAFF, ({ page }) =>
  expect(page.getByRole("button", { name: "Drain wall" })).toBeVisible(),
);

defineScene("offline", FIELD_STAFF, async (phone) => {
  await phone.setOnline(false);
  await submitUpdate(phone, "demo-task-hand-pump");
  await phone.restart();
  await expect(phone.page.getByText("1 item waiting to send")).toBeVisible();
});

defineScene(
  "loading",
  { faults: (faults) => faults.hold("GET /offline/tasks"), ...FIELD_STAFF },
  (phone) => phone.waitUntilIdle(),
);

defineScene(
  "empty",
  { faults: (faults) => faults.respondEmpty("GET /offline/tasks"), ...FIELD_STAFF },
  ({ page }) => expect(page.getByText("No tasks assigned")).toBeVisible(),
);

defineScene(
  "error",
  { faults: (faults) => faults.fail("GET /offline/tasks"), ...FIELD_STAFF },
  ({ page }) => expect(page.getByRole("button", { name: "Retry" })).toBeVisible(),
);

defineScene("draft", FIELD_STAFF, async (phone) => {
  await phone.openScreen("FieldUpdate", { taskId: "demo-task-flush" });
  await takePhoto(phone, "borehole");
  await phone.page.getByRole("button", { name: "Back" }).click();
  return phone.page.getByText("Draft, not submitted");
});

defineScene("supervisor", SUPERVISOR, (phone) => phone.waitUntilIdle());

defineScene("all-overdue", SUPERVISOR, async (phone) => {
  await phone.openScreen("Tasks", { scope: "all", filter: "overdue" });
  await expect(phone.page.getByText("Test the sluice valves")).toBeVisible();
});

defineScene("detail-returned", FIELD_STAFF, (phone) => openTask(phone, "demo-task-wall"));

defineScene("detail-report", FIELD_STAFF, (phone) => openTask(phone, "demo-report-pothole-task"));

defineScene("detail-unsent", FIELD_STAFF, async (phone) => {
  await phone.setOnline(false);
  await submitUpdate(phone, "demo-task-hand-pump");
  await openTask(phone, "demo-task-hand-pump");
  await expect(phone.page.getByText("It will send by itself")).not.toBeInViewport();
});

defineScene("detail-approved", FIELD_STAFF, (phone) => openTask(phone, "demo-task-pump"));

defineScene("reassign", SUPERVISOR, async (phone) => {
  await openTask(phone, "demo-task-tank");
  await phone.page.getByRole("button", { name: "Reassign" }).click();
  await phone.page.getByRole("button", { name: /^Assign to/ }).click();
});

defineScene("detail-manage", SUPERVISOR, async (phone) => {
  await openTask(phone, "demo-task-tank");
  return phone.page.getByRole("button", { name: "Cancel task" });
});

defineScene("change-due-date", SUPERVISOR, async (phone) => {
  await openTask(phone, "demo-task-tank");
  await phone.page.getByRole("button", { name: "Change due date" }).click();
  await expect(phone.page.getByRole("dialog")).toBeVisible();
});

async function startTask(phone: Phone) {
  await phone.openScreen("TaskCreate");
  await phone.page.getByRole("textbox", { name: "What needs doing?" }).fill("Borehole 4 to 120 m");
  await chooseOption(phone, "Project", "Safe water");
  await chooseOption(phone, "Site", "Kitchen market");
}

defineScene("create", SUPERVISOR, startTask);

defineScene("create-submitting", SUPERVISOR, async (phone) => {
  phone.faults.hold("POST /tasks");
  await startTask(phone);
  await chooseOption(phone, "Assign to", "Field engineer");
  await phone.page.getByRole("checkbox", { name: "7 days" }).click();
  await phone.page.getByRole("button", { name: "Assign task" }).click();
});

defineScene("create-errors", SUPERVISOR, async (phone) => {
  await phone.openScreen("TaskCreate");
  await phone.page.getByRole("button", { name: "Assign task" }).click();
  await expect(phone.page.getByRole("alert").first()).toBeVisible();
});

defineScene("no-match", SUPERVISOR, async ({ page }) => {
  await page.getByRole("checkbox", { name: "Returned" }).click();
  await expect(page.getByRole("button", { name: "Clear filters" })).toBeVisible();
});

defineScene("detail-review", SUPERVISOR, (phone) => openTask(phone, "demo-task-tank"));

defineScene("cancel", SUPERVISOR, async (phone) => {
  await openTask(phone, "demo-task-tank");
  await phone.page.getByRole("button", { name: "Cancel task" }).click();
});

for (const subject of ["Report", "Asset"]) {
  defineScene(`create-${subject.toLowerCase()}`, SUPERVISOR, async (phone) => {
    await phone.openScreen("TaskCreate");
    await phone.page.getByRole("radio", { name: subject }).click();
    await phone.page.getByRole("button", { name: new RegExp(`^${subject}`) }).click();
  });
}

defineScene("create-offline", SUPERVISOR, async (phone) => {
  await phone.openScreen("TaskCreate", { asset: { id: "demo-asset-pump", name: "Booster pump" } });
  await phone.waitUntilIdle();
  await phone.setOnline(false);
});
