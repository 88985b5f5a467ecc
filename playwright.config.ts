import { defineConfig } from "@playwright/test";

import { sharedConfig } from "./tests/e2e/support/config";

export default defineConfig(sharedConfig, {
  testDir: "tests/e2e",
  outputDir: ".local/e2e-results",
  reporter: "list",
});
