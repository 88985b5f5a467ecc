import { test } from "@playwright/test";

import { captureVariant } from "@/dev/screenshots/define-scene";
import { SELECTED_VARIANTS } from "@/dev/screenshots/variants";
import { createApi } from "@/tests/e2e/support/api";
import { PHONE_SIZES } from "@/tests/e2e/support/phone";

const BILL_IDS = { draft: "demo-bill-boreholes-3", "paid-flagged": "demo-bill-drains-1" };

for (const [name, id] of Object.entries(BILL_IDS)) {
  test(name, async ({ page }, testInfo) => {
    const api = await createApi("north.auditor");
    for (const variant of SELECTED_VARIANTS) {
      const params = { path: { id }, query: { language: variant.language } };
      const { data, error } = await api.GET("/payments/{id}/evidence-link", { params });
      if (error) throw new Error(`No evidence link for bill ${id}: ${error.code}`);
      const { width, height } = PHONE_SIZES[variant.size];
      await page.setViewportSize({ width, height });
      await page.goto(data.url);
      await captureVariant(page, testInfo, variant);
    }
  });
}
