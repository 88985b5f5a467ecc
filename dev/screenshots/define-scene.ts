import type { Locator, Page, TestInfo } from "@playwright/test";
import path from "node:path";

import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";
import { expect, test } from "@/tests/e2e/support/test";

import { findAccessibilityViolations } from "./accessibility";
import { findSmallTouchTargets } from "./touch-targets";
import { OUTPUT_DIRECTORY, SELECTED_VARIANTS, type Variant } from "./variants";

/** Saves the page as one variant of the running scene. A serious axe-core violation fails the scene. */
export async function captureVariant(page: Page, testInfo: TestInfo, variant: Variant) {
  const area = path.basename(testInfo.titlePath[0] ?? "", ".ts");
  const filePath = path.join(OUTPUT_DIRECTORY, area, `${testInfo.title}.${variant.name}.png`);
  await page.screenshot({ path: filePath, animations: "disabled" });
  testInfo.annotations.push({ type: "screenshot", description: filePath });

  // Size and text scale change no role, label or colour.
  if (variant.size === "regular" && variant.textScale === 1) {
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `accessibility violations in ${variant.name}`).toEqual([]);
  }
}

/**
 * Declares one screen state. `reachState` runs once, in light English, and must wait for the state
 * to be visible. The variants are then applied to the running app, so they need no reload.
 * For a state below the fold, it returns the element to keep in the middle of the screen.
 */
export function defineScene(
  name: string,
  options: PhoneOptions,
  reachState: (phone: Phone) => Promise<Locator | void>,
): void {
  test(name, async ({ openPhone }, testInfo) => {
    const phone = await openPhone({ pixelRatio: Number(process.env.PIXEL_RATIO ?? 1), ...options });
    // A handle, because a locator's English text does not match after a language change.
    const anchor = await (await reachState(phone))?.elementHandle();
    await phone.page.mouse.move(0, 0);

    for (const variant of SELECTED_VARIANTS) {
      const { language, theme, textScale, size } = variant;
      await phone.setPreferences({ language, theme, textScale });
      await phone.setSize(size);
      await phone.waitUntilIdle();
      if (anchor) {
        await anchor.evaluate((element) => element.scrollIntoView({ block: "center" }));
        await phone.waitUntilIdle();
      }
      await captureVariant(phone.page, testInfo, variant);
      const smallTargets = await findSmallTouchTargets(phone.page);
      expect.soft(smallTargets, `small touch targets in ${variant.name}`).toEqual([]);
    }
  });
}
