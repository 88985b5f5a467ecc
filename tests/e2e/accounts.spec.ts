import { NORTH_LOCATION } from "@/dev/demo-locations";

import { createApi, generateId, logIn } from "./support/api";
import type { Phone } from "./support/phone";
import { signInAsCitizen } from "./support/sign-in";
import { expect, test } from "./support/test";

/** Inside the north agency's area, away from the demo reports. */
const REPORT_LOCATION = { lat: NORTH_LOCATION.lat + 0.06, lng: NORTH_LOCATION.lng };

async function createReport(description: string): Promise<string> {
  const api = await createApi();
  const id = generateId();
  const photoUrls = [(await api.uploadPhoto("pothole")).url];
  await api.POST("/reports", {
    body: { id, category: "pothole", description, photoUrls, ...REPORT_LOCATION },
  });
  return id;
}

async function startWork(reportId: string) {
  const api = await createApi("north.supervisor");
  const params = { path: { id: reportId } };
  const assigneeId: string = (await logIn("north.field2")).user.id;
  await api.POST("/reports/{id}/assign", {
    params,
    body: { id: generateId(), title: "Patch the pothole", assigneeId, dueDate: "2099-01-01" },
  });
  const { error } = await api.POST("/reports/{id}/status", {
    params,
    body: { status: "in_progress" },
  });
  expect(error).toBeUndefined();
}

async function followReport(phone: Phone, reportId: string) {
  await phone.openScreen("ReportDetail", { reportId });
  await phone.page.getByRole("button", { name: /^Follow\b/ }).click();
  await expect(phone.page.getByRole("button", { name: /^Following/ })).toBeVisible();
}

test("Acceptance check 4: a follower is notified when a supervisor marks the report fixed", async ({
  openPhone,
}) => {
  const reportId = await createReport("Pothole at the bus depot gate");
  await startWork(reportId);
  const citizen = await openPhone();
  await followReport(citizen, reportId);
  const supervisor = await openPhone({ account: "north.supervisor" });

  await supervisor.openScreen("ReportDetail", { reportId });
  await supervisor.page.getByRole("button", { name: "Mark fixed" }).click();
  const sheet = supervisor.page.getByRole("dialog");
  await sheet.getByRole("textbox", { name: /Public note/ }).fill("Patched this morning");
  await sheet.getByRole("button", { name: "Mark fixed" }).click();

  await expect
    .poll(() => citizen.control(({ localNotifications }) => localNotifications.shown))
    .toMatchObject([{ title: "Report fixed", url: expect.stringContaining(reportId) }]);
  await expect(citizen.page.getByText("Patched this morning")).toBeVisible();
  await expect(citizen.page.getByRole("button", { name: "Still a problem?" })).toBeVisible();
});

test("a phone's follow moves to the account and appears on a second phone", async ({
  openPhone,
}) => {
  const email = `${generateId().toLowerCase()}@example.org`;
  const description = `Pothole beside stall ${generateId()}`;
  const firstPhone = await openPhone();
  await followReport(firstPhone, await createReport(description));

  await signInAsCitizen(firstPhone, email);
  await firstPhone.page.getByRole("button", { name: "Add to my account" }).click();
  await expect(firstPhone.page.getByText("Added to your account")).toBeVisible();

  const secondPhone = await openPhone();
  await signInAsCitizen(secondPhone, email);
  await secondPhone.page.getByRole("tab", { name: "My Reports" }).click();
  await secondPhone.page.getByRole("radio", { name: "Following" }).click();
  await expect(secondPhone.page.getByRole("button", { name: description })).toBeVisible();
});

test("a session that the server ends returns an idle phone to Sign In", async ({ openPhone }) => {
  const phone = await openPhone({ account: "north.field2" });
  const credentials = await phone.control(({ services }) => services.session.getCredentials());

  await (await createApi()).POST("/auth/logout", { body: { refresh: credentials?.refresh ?? "" } });

  await expect(phone.page.getByText("You were signed out")).toBeVisible();
});
