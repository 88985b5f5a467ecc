import { test } from "@playwright/test";

import { PHONE_SIZES } from "@/tests/e2e/support/phone";

import { captureVariant } from "./define-scene";
import { SELECTED_VARIANTS, type Variant } from "./variants";

/** Declares a page that the server renders, so each variant is a browser setting and a new load. */
export function definePageScene(
  name: string,
  getUrl: (language: Variant["language"]) => string | Promise<string>,
): void {
  test(name, async ({ page }, testInfo) => {
    for (const variant of SELECTED_VARIANTS) {
      const { width, height } = PHONE_SIZES[variant.size];
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme: variant.theme });
      await page.goto(await getUrl(variant.language));
      await page.addStyleTag({ content: `html { font-size: ${variant.textScale * 100}% }` });
      await captureVariant(page, testInfo, variant);
    }
  });
}
