import { createApi, generateId } from "./support/api";
import { chooseOption, takePhoto } from "./support/fieldwork";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";
import { decide, sendDrainReport } from "./support/triage";

const SOUTH_LOCATION = { lat: 23.7291, lng: 90.4131 };

async function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).last().click();
}

async function assignTask(supervisor: Phone, title: string): Promise<void> {
  await supervisor.page.getByRole("textbox", { name: "What needs doing?" }).fill(title);
  await chooseOption(supervisor, "Assign to", "Site engineer");
  await supervisor.page.getByRole("checkbox", { name: "Tomorrow" }).click();
  await pressButton(supervisor, "Assign task");
}

async function submitPhoto(engineer: Phone): Promise<void> {
  await takePhoto(engineer, "drain");
  await pressButton(engineer, "Submit update");
}

test("a report's repair is returned, corrected and published, and both phones follow live", async ({
  openPhone,
}) => {
  test.slow();
  const description = `Drain blocked at gate ${generateId().slice(0, 4)}`;
  const title = `Clear the drain ${generateId().slice(0, 4)}`;
  const reportId = await sendDrainReport(description, SOUTH_LOCATION);
  const supervisor = await openPhone({ account: "south.supervisor" });
  const engineer = await openPhone({ account: "south.field", location: SOUTH_LOCATION });

  await test.step("the supervisor assigns the report", async () => {
    await pressButton(supervisor, "New task");
    await supervisor.page.getByRole("radio", { name: "Report" }).click();
    await chooseOption(supervisor, "Report", description);
    await assignTask(supervisor, title);
  });

  await test.step("the engineer submits an update", async () => {
    await pressButton(engineer, title);
    await pressButton(engineer, "Add field update");
    await submitPhoto(engineer);
  });

  await test.step("the supervisor returns it", async () => {
    await pressButton(supervisor, "Review the work");
    await pressButton(supervisor, /^Return$/);
    await supervisor.page.getByRole("textbox", { name: "Comment" }).fill("Show the outlet.");
    await pressButton(supervisor, /^Return$/);
  });

  await test.step("the engineer corrects it", async () => {
    await pressButton(engineer, "Correct and resubmit");
    await submitPhoto(engineer);
  });

  await pressButton(supervisor, "The corrected version");
  await decide(supervisor, "Approve", "Approve and mark fixed");

  const publicApi = await createApi();
  const { data: report } = await publicApi.GET("/reports/{id}", {
    params: { path: { id: reportId } },
  });
  expect(report?.status).toBe("fixed");
  expect((await fetch(report!.completionPhotoUrl!)).status).toBe(200);
});
