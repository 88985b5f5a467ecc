import { defineConfig } from "@playwright/test";

import { sharedConfig } from "@/tests/e2e/support/config";

export default defineConfig(sharedConfig, {
  testMatch: "readme-image.ts",
  outputDir: "../../.local/screenshot-results",
  timeout: 300_000,
});
