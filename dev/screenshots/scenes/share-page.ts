import { test } from "@playwright/test";

import { captureVariant } from "@/dev/screenshots/define-scene";
import { SELECTED_VARIANTS } from "@/dev/screenshots/variants";
import { TEST_API_URL } from "@/dev/scripts/test-stack";
import { PHONE_SIZES } from "@/tests/e2e/support/phone";

const REPORT_IDS = {
  "in-progress": "demo-report-pothole",
  fixed: "demo-report-fixed",
  duplicate: "demo-report-duplicate",
  "not-found": "unknown",
};

// The server renders this page, so each variant is a browser setting and a new load.
for (const [name, reportId] of Object.entries(REPORT_IDS)) {
  test(name, async ({ page }, testInfo) => {
    for (const variant of SELECTED_VARIANTS) {
      const { width, height } = PHONE_SIZES[variant.size];
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme: variant.theme });
      await page.goto(`${TEST_API_URL}/r/${reportId}?lang=${variant.language}`);
      await page.addStyleTag({ content: `html { font-size: ${variant.textScale * 100}% }` });
      await captureVariant(page, testInfo, variant);
    }
  });
}
