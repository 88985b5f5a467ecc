import { defineConfig } from "@playwright/test";

import { sharedConfig } from "@/tests/e2e/support/config";

export default defineConfig(sharedConfig, {
  testDir: "scenes",
  testMatch: "*.ts",
  outputDir: "../../.local/screenshot-results",
  reporter: [["list"], ["./contact-sheet-reporter.ts"]],
});
