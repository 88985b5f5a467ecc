import { chromium } from "@playwright/test";
import type { Reporter, TestCase, TestResult } from "@playwright/test/reporter";
import { mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { launchOptions } from "@/tests/e2e/support/config";

import { OUTPUT_DIRECTORY, SELECTED_VARIANTS } from "./variants";

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, "sheets");
const PHONES_PER_SHEET = 5;

function renderSheet(screenshotPaths: string[]): string {
  const figures = screenshotPaths.map(
    (filePath) => `<figure style="margin: 0">
      <figcaption style="margin-bottom: 8px">${path.basename(filePath, ".png")}</figcaption>
      <img style="border-radius: 28px" srcset="data:image/png;base64,${readFileSync(filePath, "base64")} ${process.env.PIXEL_RATIO ?? 1}x">
    </figure>`,
  );
  return `<main style="display: flex; flex-wrap: wrap; gap: 20px; width: max-content; max-width: 2400px;
    padding: 20px; background: #58564c; color: #fff; font: bold 16px Roboto, sans-serif">${figures.join("")}</main>`;
}

/** Writes contact sheets for the scenes of this run. */
export default class ContactSheetReporter implements Reporter {
  private readonly screenshotPaths: string[] = [];

  onTestEnd(_test: TestCase, result: TestResult): void {
    for (const { type, description = "" } of result.annotations) {
      if (type === "screenshot") this.screenshotPaths.push(description);
    }
  }

  async onEnd(): Promise<void> {
    if (this.screenshotPaths.length === 0) return;
    rmSync(SHEET_DIRECTORY, { recursive: true, force: true });
    mkdirSync(SHEET_DIRECTORY, { recursive: true });
    await this.writeSheets();
  }

  private async writeSheets(): Promise<void> {
    const browser = await chromium.launch(launchOptions);
    const page = await browser.newPage();
    for (const areaDirectory of new Set(this.screenshotPaths.map((item) => path.dirname(item)))) {
      for (const { name: variant } of SELECTED_VARIANTS) {
        const remainingPaths = this.screenshotPaths.filter(
          (item) => path.dirname(item) === areaDirectory && item.endsWith(`.${variant}.png`),
        );
        for (let sheetNumber = 1; remainingPaths.length > 0; sheetNumber += 1) {
          const fileName = `${path.basename(areaDirectory)}-${variant}-${sheetNumber}.png`;
          const sheetPath = path.join(SHEET_DIRECTORY, fileName);
          await page.setContent(renderSheet(remainingPaths.splice(0, PHONES_PER_SHEET)));
          await page.locator("main").screenshot({ path: sheetPath });
          console.log(sheetPath);
        }
      }
    }
    await browser.close();
  }
}
