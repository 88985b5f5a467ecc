import type { Locator } from "@playwright/test";

import type { Phone } from "@/tests/e2e/support/phone";
import { expect } from "@/tests/e2e/support/test";

/** Scrolls a virtualised list, whose end is not rendered until it is near. */
export async function scrollUntilVisible({ page }: Phone, locator: Locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
  return locator;
}
