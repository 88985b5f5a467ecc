import { createApi, generateId } from "./support/api";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";
import { decide } from "./support/triage";

const SITE_LOCATION = { lat: 23.7325, lng: 90.4179 };
const PROJECT_ID = "demo-project-south";

/** Creates a task for the project's only package, and submits an update for it. */
async function submitWork(progressPct: number) {
  const supervisorApi = await createApi("south.supervisor");
  const fieldApi = await createApi("south.field");
  const [taskId, updateId] = [generateId(), generateId()];
  const title = `Line the drain ${taskId}`;
  await supervisorApi.POST("/tasks", {
    body: {
      id: taskId,
      title,
      assigneeId: (await fieldApi.GET("/me")).data!.id,
      dueDate: "2099-01-31",
      siteId: "demo-site-south",
      packageId: "demo-package-south",
    },
  });
  await fieldApi.POST("/updates", {
    body: {
      id: updateId,
      taskId,
      photoUrl: (await fieldApi.uploadPhoto("drain")).url,
      photoLat: SITE_LOCATION.lat,
      photoLng: SITE_LOCATION.lng,
      accuracyM: 8,
      capturedAt: new Date().toISOString(),
      progressPct,
    },
  });
  return { supervisorApi, taskId, updateId, title };
}

async function openFromQueue(phone: Phone, title: string) {
  await phone.page.getByRole("tab", { name: "Review" }).click();
  await phone.page.getByRole("radio", { name: /^Field work/ }).click();
  await phone.page.getByRole("button", { name: title }).click();
}

test("Acceptance check 8: a return needs a comment, and then makes the task returned", async ({
  openPhone,
}) => {
  const { supervisorApi, taskId, title } = await submitWork(20);
  const getTask = async () =>
    (await supervisorApi.GET("/tasks/{id}", { params: { path: { id: taskId } } })).data;
  const phone = await openPhone({ account: "south.supervisor" });
  await openFromQueue(phone, title);
  await phone.page.getByRole("button", { name: "Return", exact: true }).click();
  const sheet = phone.page.getByRole("dialog", { name: "Return for correction" });

  await sheet.getByRole("button", { name: "Return" }).click();

  await expect(sheet.getByText("Write what should be corrected.")).toBeVisible();
  expect((await getTask())?.status).toBe("submitted");

  await sheet.getByRole("textbox", { name: "Comment" }).fill("Show the full length of the wall.");
  await sheet.getByRole("button", { name: "Return" }).click();

  await expect(phone.page.getByText("Returned for correction")).toBeVisible();
  expect(await getTask()).toMatchObject({
    status: "returned",
    returnComment: "Show the full length of the wall.",
  });
});

test("Acceptance check 9: an approval enters the history and recalculates progress", async ({
  openPhone,
}) => {
  const { supervisorApi, updateId, title } = await submitWork(73);
  const phone = await openPhone({ account: "south.supervisor" });
  await openFromQueue(phone, title);

  await decide(phone, "Approve");

  const history = await supervisorApi.GET("/history", {
    params: { query: { entityType: "field_update", entityId: updateId } },
  });
  expect(history.data?.results.map((entry) => entry.action)).toEqual(["approved", "created"]);
  await phone.openScreen("ProjectDetail", { projectId: PROJECT_ID });
  await expect(phone.page.getByText("73%").filter({ visible: true }).first()).toBeVisible();
  const project = await supervisorApi.GET("/projects/{id}", {
    params: { path: { id: PROJECT_ID } },
  });
  expect(project.data?.progressPct).toBe(73);
});
