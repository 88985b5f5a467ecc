import { createApi } from "./support/api";
import type { Phone } from "./support/phone";
import { expect, test } from "./support/test";

/** Each test reports in its own town, far from the demo data and from the other tests. */
const TOWNS = {
  sylhet: { lat: 24.8949, lng: 91.8687 },
  khulna: { lat: 22.8456, lng: 89.5403 },
  rajshahi: { lat: 24.3745, lng: 88.6042 },
  barishal: { lat: 22.701, lng: 90.3535 },
  rangpur: { lat: 25.7439, lng: 89.2752 },
};
const DESCRIPTION = "Deep pothole beside the bus stand";

async function sendPotholeReport(phone: Phone) {
  const { page } = phone;
  await page.getByRole("button", { name: /^Report( a problem)?$/ }).click();
  await page.getByRole("radio", { name: "Pothole" }).click();
  await phone.providePhoto(page.getByRole("button", { name: "Gallery" }));
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await page.getByRole("textbox", { name: "Description" }).fill(DESCRIPTION);
  await page.getByRole("button", { name: "Send report" }).click();
}

async function countReports(town: { lat: number; lng: number }) {
  const api = await createApi();
  const { data } = await api.GET("/reports", { params: { query: town } });
  return data?.results.length;
}

test("Acceptance check 1: a fresh install shows nearby reports once location is allowed", async ({
  openPhone,
}) => {
  const { page } = await openPhone({ location: "undetermined" });

  await page.getByRole("button", { name: "Allow location" }).click();

  await expect(page.getByRole("button", { name: /Pothole · \d+ m/ }).first()).toBeVisible();
});

test("Acceptance check 1: an area with no reports shows the empty message", async ({
  openPhone,
}) => {
  const { page } = await openPhone({ location: TOWNS.rangpur });

  await expect(page.getByText("No reports near you yet — be the first")).toBeVisible();
});

test("Acceptance check 2: an anonymous report appears in its detail, the feed and the map", async ({
  openPhone,
}) => {
  const phone = await openPhone({ location: TOWNS.sylhet });
  const { page } = phone;

  await sendPotholeReport(phone);

  await expect(page.getByRole("listitem").first()).toContainText("Submitted");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: DESCRIPTION })).toContainText("Submitted");
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("button", { name: "Pothole · Submitted", exact: true }).click();
  await expect(page.getByRole("button", { name: DESCRIPTION })).toBeVisible();
});

test("Acceptance check 3: an offline report is queued, survives a restart and arrives once", async ({
  openPhone,
}) => {
  const phone = await openPhone({ location: TOWNS.khulna });
  const { page } = phone;
  await phone.setOnline(false);
  await sendPotholeReport(phone);
  await expect(page.getByText("Waiting to send", { exact: true })).toBeVisible();

  await phone.restart();
  await page.getByRole("button", { name: "Open Outbox" }).click();
  await expect(page.getByText("Queued")).toBeVisible();
  await phone.setOnline(true);

  await expect(page.getByText("Done", { exact: true })).toBeVisible();
  expect(await countReports(TOWNS.khulna)).toBe(1);
});

test("Acceptance check 3: a response dropped after the commit creates no duplicate", async ({
  openPhone,
}) => {
  const phone = await openPhone({ location: TOWNS.rajshahi });
  phone.faults.dropNextResponse("POST /reports");
  await sendPotholeReport(phone);
  await expect.poll(() => countReports(TOWNS.rajshahi)).toBe(1);
  await expect(phone.page.getByText("Waiting to send", { exact: true })).toBeVisible();

  await phone.restart();
  await phone.openScreen("Outbox");

  await expect(phone.page.getByText("Done", { exact: true })).toBeVisible();
  expect(await countReports(TOWNS.rajshahi)).toBe(1);
});

test("a file that is not a photo is explained, and the typed text stays", async ({ openPhone }) => {
  const phone = await openPhone({ location: TOWNS.barishal });
  const description = phone.page.getByRole("textbox", { name: "Description" });
  await phone.openScreen("NewReport");
  await description.fill(DESCRIPTION);

  await phone.providePhoto(phone.page.getByRole("button", { name: "Gallery" }), {
    name: "notes.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("not an image"),
  });

  await expect(phone.page.getByRole("alert")).toContainText("not a photo that can be used");
  await expect(description).toHaveValue(DESCRIPTION);
});
