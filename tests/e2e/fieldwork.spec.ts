import accounts from "@/dev/accounts.json";

import { createApi, generateId } from "./support/api";
import { runInDjangoShell } from "./support/django-shell";
import { submitUpdate, takePhoto } from "./support/fieldwork";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";

const ENGINEER = "north.field2";
const SITE_ID = "demo-site-school";
const AT_SITE = { lat: 23.7931, lng: 90.4085 };
const NORTH_100_M = { lat: 23.794, lng: 90.4085 };
const NORTH_500_M = { lat: 23.797597, lng: 90.4085 };

type Api = Awaited<ReturnType<typeof createApi>>;

async function assignTask(api: Api, surveyTemplateId?: string) {
  const id = generateId();
  const title = `Inspect ${id}`;
  const { data: staff } = await api.GET("/staff", { params: { query: { q: ENGINEER } } });
  const assigneeId = staff!.results[0]!.id;
  await api.POST("/tasks", {
    body: { id, title, assigneeId, dueDate: "2020-01-01", siteId: SITE_ID, surveyTemplateId },
  });
  return { id, title };
}

/** Publishes a survey with one required number field, and returns the version's id. */
function publishSurvey(fieldKey: string, previousId = ""): string {
  return runInDjangoShell(`
from fieldwork.models import SurveyTemplate
from fieldwork.services.survey_templates import FieldRow, publish_survey_template
rows = [
    FieldRow(key="${fieldKey}", label="${fieldKey}", type="number", required=True),
    FieldRow(key="photo", label="Photo", type="photo"),
]
previous = SurveyTemplate.objects.filter(pk="${previousId}").first()
print(publish_survey_template(actor=None, agency_id="north", title="Pump test", rows=rows, previous=previous).id)`);
}

/** Replaces the phone's access token with the same token, signed with an expiry in the past. */
async function expireAccessToken(phone: Phone) {
  const credentials = (await phone.control(({ services }) => services.session.getCredentials()))!;
  const access = runInDjangoShell(`
from datetime import timedelta
from rest_framework_simplejwt.tokens import AccessToken
token = AccessToken("${credentials.access}")
token.set_exp(lifetime=timedelta(minutes=-1))
print(token)`);
  await phone.control(
    ({ services }, tokens) => services.session.replaceTokens(tokens.refresh, tokens),
    { ...credentials, access },
  );
}

async function signInWithPassword(phone: Phone, username: string) {
  const { page } = phone;
  const { password } = accounts.find((account) => account.username === username)!;
  await phone.openScreen("SignIn");
  await page.getByRole("radio", { name: "Staff" }).click();
  await page.getByLabel("Username").fill(username);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

async function listUpdates(api: Api, taskId: string) {
  return (await api.GET("/updates", { params: { query: { taskId } } })).data!.results;
}

test("Acceptance check 7: an update taken 500 m from a 200 m site is flagged off-site for the reviewer", async ({
  openPhone,
}) => {
  const api = await createApi("north.supervisor");
  const task = await assignTask(api);
  const phone = await openPhone({ account: ENGINEER, location: NORTH_500_M });

  await phone.page.getByRole("button", { name: task.title }).click();
  await phone.page.getByRole("button", { name: "Add field update" }).click();
  await takePhoto(phone, "borehole");
  await phone.page.getByRole("button", { name: "Submit update" }).click();
  await expect.poll(() => listUpdates(api, task.id)).toHaveLength(1);

  const [update] = await listUpdates(api, task.id);
  const reviewer = await openPhone({ account: "north.supervisor" });
  await reviewer.openScreen("UpdateReview", { updateId: update!.id });
  await expect(reviewer.page.getByText("Off-site", { exact: true })).toBeVisible();
  await expect(
    reviewer.page.getByText("Taken 500 m from the site. The limit is 200 m."),
  ).toBeVisible();
});

test("work captured offline arrives once with its stamps, after a token expiry and a new template version", async ({
  openPhone,
}) => {
  test.slow();
  const api = await createApi("north.supervisor");
  const templateId = publishSurvey("Households");
  const [firstTask, secondTask, surveyTask] = [
    await assignTask(api),
    await assignTask(api),
    await assignTask(api, templateId),
  ];
  const phone = await openPhone({ location: AT_SITE });
  const { page } = phone;
  await signInWithPassword(phone, ENGINEER);
  await expect(page.getByRole("heading", { name: "Returned" })).toBeVisible();

  await phone.setOnline(false);
  await phone.restart();
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
  const captureStartedAt = Date.now();
  await submitUpdate(phone, firstTask.id, "borehole");
  await phone.setLocation(NORTH_100_M);
  await submitUpdate(phone, secondTask.id, "tank");
  await phone.openScreen("SurveyFill", { taskId: surveyTask.id });
  await page.getByRole("textbox", { name: "Households" }).fill("০");
  await takePhoto(phone, "pump");
  await page.getByRole("button", { name: "Submit survey" }).click();
  await expect(page.getByText("3 items waiting to send")).toBeVisible();
  const captureEndedAt = Date.now();

  await api.PATCH("/tasks/{id}", {
    params: { path: { id: secondTask.id } },
    body: { status: "cancelled" },
  });
  publishSurvey("Depth", templateId);
  await expireAccessToken(phone);
  await phone.setLocation(NORTH_500_M);
  await phone.restart();
  const tokenRefresh = page.waitForResponse("**/auth/refresh");
  const lostResponse = phone.faults.dropNextResponse("POST /updates");
  await phone.setOnline(true);
  await lostResponse;
  await phone.openScreen("Outbox");
  await page.getByRole("button", { name: "Send now" }).click();
  await expect(page.getByText("Done", { exact: true })).toHaveCount(3);

  expect((await tokenRefresh).status()).toBe(200);
  const updates = [
    ...(await listUpdates(api, firstTask.id)),
    ...(await listUpdates(api, secondTask.id)),
  ];
  expect(updates).toMatchObject([
    { photoLat: AT_SITE.lat, flags: [] },
    { photoLat: NORTH_100_M.lat, flags: ["task_changed"] },
  ]);
  const { data: task } = await api.GET("/tasks/{id}", { params: { path: { id: surveyTask.id } } });
  expect(task).toMatchObject({
    surveyTemplate: { version: 2 },
    surveyResponses: [
      { templateId, answers: { Households: 0 }, distanceM: expect.closeTo(100, 0) },
    ],
  });
  for (const { capturedAt } of [...updates, ...task!.surveyResponses]) {
    expect(Date.parse(capturedAt)).toBeGreaterThanOrEqual(captureStartedAt);
    expect(Date.parse(capturedAt)).toBeLessThanOrEqual(captureEndedAt);
  }
});
