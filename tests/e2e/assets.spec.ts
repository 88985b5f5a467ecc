import { expect, test } from "./support/test";

const PUMP_CODE = "3HVR-8NCP-6W";
const PUMP_NAME = "Lakeside booster pump";

test("Acceptance check 5: a registered pump code opens Asset Detail and prefills a report", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { page } = phone;
  await page.getByRole("tab", { name: "Scan" }).click();

  await phone.scanCode(PUMP_CODE);
  await expect(page.getByRole("heading", { name: PUMP_NAME })).toBeVisible();
  await page.getByRole("button", { name: "Report issue" }).click();

  await expect(page.getByRole("heading", { name: "Report a problem" })).toBeVisible();
  await expect(page.getByText(PUMP_NAME).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Water supply" })).toBeChecked();
});

test("Acceptance check 6: an unknown code shows Code not registered", async ({ openPhone }) => {
  const phone = await openPhone();
  const heading = phone.page.getByRole("heading", { name: "Code not registered" });
  await phone.page.getByRole("tab", { name: "Scan" }).click();

  for (const content of ["0000-0000-00", "https://example.org/a/b?c=d#e", "..", "৯".repeat(2000)]) {
    await phone.scanCode(content);
    await expect(heading).toBeVisible();
    await phone.page.getByRole("button", { name: "Scan again" }).click();
    await expect(heading).toBeHidden();
  }
});

test("Acceptance check 12: a denied camera shows Open Settings", async ({ openPhone }) => {
  const phone = await openPhone({ camera: "blocked" });

  await phone.page.getByRole("tab", { name: "Scan" }).click();
  await expect(phone.page.getByText("The camera is off for Nojor")).toBeVisible();
  await phone.page.getByRole("button", { name: "Open Settings" }).click();

  expect(await phone.control(({ system }) => system.openSettingsCount)).toBe(1);
});

test("search finds one asset from either digit script and Unicode form", async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await phone.openScreen("AssetSearch");

  for (const text of ["বা\u09dcি 19", "বা\u09a1\u09bcি ১৯"]) {
    await page.getByRole("searchbox").fill(text);
    await expect(page.getByText("DPHE/19/0042")).toBeVisible();
    await page.getByRole("button", { name: "Clear search" }).click();
    await expect(page.getByText("Find a public asset")).toBeVisible();
  }
});

test("an asset's pin on the map leads to Asset Detail", async ({ openPhone }) => {
  const { page } = await openPhone({ location: { lat: 23.7877, lng: 90.4108 } });
  await page.getByRole("tab", { name: "Map" }).click();
  await page.getByRole("checkbox", { name: "Reports" }).click();

  await page.getByTestId("marker-assets-demo-asset-pump").click();
  await page.getByText("Open ›").click();

  await expect(page.getByRole("heading", { name: PUMP_NAME })).toBeVisible();
});
