import { statSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "@/dev/scripts/django";
import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";
import { expect, test } from "@/tests/e2e/support/test";

const IMAGE_PATH = path.join(ROOT_DIRECTORY, "docs/screens.jpg");
const MAX_IMAGE_BYTES = 600_000;
const DARK_BANGLA = { theme: "dark", language: "bn" } as const;

const SCREENS: [PhoneOptions, (phone: Phone) => Promise<void>][] = [
  [{}, (phone) => phone.openScreen("Home")],
  [{}, (phone) => phone.openScreen("ReportDetail", { reportId: "demo-report-pothole" })],
  [DARK_BANGLA, (phone) => phone.openScreen("ReportDetail", { reportId: "demo-report-road" })],
  [{}, (phone) => phone.openScreen("Map")],
  [{ account: "north.field" }, (phone) => phone.openScreen("Tasks")],
  [
    { account: "north.supervisor", ...DARK_BANGLA },
    (phone) => phone.openScreen("UpdateReview", { updateId: "demo-update-off-site" }),
  ],
  [{ account: "north.manager" }, (phone) => phone.openScreen("Programmes")],
];

function renderStrip(screenshots: Buffer[]): string {
  const images = screenshots.map(
    (screenshot) =>
      `<img width="390" style="border-radius: 32px" src="data:image/png;base64,${screenshot.toString("base64")}">`,
  );
  return `<main style="display: flex; gap: 24px; width: max-content; padding: 32px; background: #58564c">${images.join("")}</main>`;
}

test("write the README image", async ({ openPhone, page }) => {
  const screenshots: Buffer[] = [];
  for (const [options, openScreen] of SCREENS) {
    const phone = await openPhone({ pixelRatio: 2, ...options });
    await openScreen(phone);
    await phone.waitUntilIdle();
    screenshots.push(await phone.page.screenshot({ animations: "disabled" }));
  }

  await page.setContent(renderStrip(screenshots));
  await page.locator("main").screenshot({ path: IMAGE_PATH, quality: 88 });

  expect(statSync(IMAGE_PATH).size).toBeLessThan(MAX_IMAGE_BYTES);
});
