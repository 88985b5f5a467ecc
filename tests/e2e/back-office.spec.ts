import { expect, type Locator, type Page, test } from "@playwright/test";
import jsQR from "jsqr";
import type { ChildProcess } from "node:child_process";

import {
  EMPTY_SERVER_URL,
  startEmptyServer,
  SUPERUSER,
  waitForEmptyServer,
} from "./support/empty-server";

const MANAGER = { username: "east.manager", password: "manager-test-password" };
const BOUNDARY = `{
  "type": "Polygon",
  "coordinates": [[[90.3, 23.7], [90.5, 23.7], [90.5, 23.9], [90.3, 23.9], [90.3, 23.7]]]
}`;
const ASSET_REGISTER = `externalRef,name,type,lat,lng
A-1,Market latrine,latrine,23.7930,90.4081
A-2,স্কুলের পাম্প,pump,23.7925,90.4078`;
const QR_IMAGE_SIZE_PX = 300;

let server: ChildProcess | undefined;

test.use({ baseURL: EMPTY_SERVER_URL });
test.beforeAll(async () => {
  server = startEmptyServer();
  await waitForEmptyServer();
});
test.afterAll(() => server?.kill());

function createFile(name: string, content: string) {
  return { name, mimeType: "text/plain", buffer: Buffer.from(content) };
}

async function logIn(page: Page, { username, password }: typeof MANAGER) {
  await page.context().clearCookies();
  await page.goto("/admin/");
  await page.getByLabel("Username").fill(username);
  await page.getByLabel("Password").fill(password);
  await page.getByRole("button", { name: "Log in" }).click();
}

async function saveForm(page: Page) {
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("was added successfully")).toBeVisible();
}

async function createAgency(page: Page) {
  await page.getByRole("link", { name: "Add to agencies" }).click();
  await page.getByLabel("Name:").fill("East City Works");
  await page.getByLabel("Boundary file").setInputFiles(createFile("area.geojson", BOUNDARY));
  await saveForm(page);
}

async function createManager(page: Page) {
  await page.getByRole("link", { name: "Users" }).click();
  await page.getByRole("link", { name: "Add user" }).click();
  await page.getByLabel("Agency").selectOption("East City Works");
  await page.getByLabel("Username").fill(MANAGER.username);
  await page.getByLabel("Name:", { exact: true }).fill("Programme manager");
  await page.getByLabel("Role").selectOption("Manager");
  await page.getByLabel("New password").fill(MANAGER.password);
  await page.getByLabel("Repeat password").fill(MANAGER.password);
  await saveForm(page);
}

async function importAssets(page: Page) {
  await page.getByRole("link", { name: "Assets", exact: true }).click();
  await page.getByRole("link", { name: "Import assets" }).click();
  await page.getByLabel("Choose a file").setInputFiles(createFile("assets.csv", ASSET_REGISTER));
  await page.getByRole("button", { name: "Preview" }).click();
  await page.getByRole("button", { name: "Confirm import" }).click();
  await expect(page.getByText("2 added, 0 updated")).toBeVisible();
}

async function printLabels(page: Page) {
  await page.getByLabel("Select all objects on this page").check();
  await page.getByLabel("Action:").selectOption("Print labels in Bangla");
  await page.getByRole("button", { name: "Go" }).click();
}

async function decodeQrImage(image: Locator) {
  const pixels = await image.evaluate(async (element: HTMLImageElement, size) => {
    await element.decode();
    const context = new OffscreenCanvas(size, size).getContext("2d");
    context?.drawImage(element, 0, 0, size, size);
    return context?.getImageData(0, 0, size, size).data ?? new Uint8ClampedArray();
  }, QR_IMAGE_SIZE_PX);
  return jsQR(pixels, QR_IMAGE_SIZE_PX, QR_IMAGE_SIZE_PX)?.data;
}

test("a label printed after setting up an empty database finds its asset", async ({ page }) => {
  const origins = new Set<string>();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await logIn(page, SUPERUSER);
  await createAgency(page);
  await createManager(page);
  await logIn(page, MANAGER);
  await importAssets(page);
  await printLabels(page);
  const label = page.getByRole("figure").filter({ hasText: "স্কুলের পাম্প" });
  const code = await decodeQrImage(label.getByRole("img"));

  const response = await page.request.get(`/assets/by-qr/${code}`);
  expect(await response.json()).toMatchObject({ name: "স্কুলের পাম্প", qrCode: code });
  expect([...origins]).toEqual([EMPTY_SERVER_URL]);
});
