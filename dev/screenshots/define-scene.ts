import path from "node:path";

import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";
import { test } from "@/tests/e2e/support/test";

import { findAccessibilityViolations } from "./accessibility";
import { OUTPUT_DIRECTORY, SELECTED_VARIANTS } from "./variants";

/**
 * Declares one screen state. `reachState` runs once, in light English, and must wait for the state
 * to be visible. The variants are then applied to the running app, so they need no reload.
 */
export function defineScene(
  name: string,
  options: PhoneOptions,
  reachState: (phone: Phone) => Promise<void>,
): void {
  test(name, async ({ openPhone }, testInfo) => {
    const area = path.basename(testInfo.titlePath[0] ?? "", ".ts");
    const phone = await openPhone({ pixelRatio: Number(process.env.PIXEL_RATIO ?? 1), ...options });
    await reachState(phone);
    await phone.page.mouse.move(0, 0);

    for (const { name: variant, size, ...preferences } of SELECTED_VARIANTS) {
      await phone.setPreferences(preferences);
      await phone.setSize(size);
      await phone.waitUntilIdle();
      const filePath = path.join(OUTPUT_DIRECTORY, area, `${name}.${variant}.png`);
      await phone.page.screenshot({ path: filePath, animations: "disabled" });
      testInfo.annotations.push({ type: "screenshot", description: filePath });

      // Size and text scale change no role, label or colour.
      if (size === "regular" && preferences.textScale === 1) {
        for (const violation of await findAccessibilityViolations(phone.page)) {
          const description = `${area}/${name}.${variant}: ${violation}`;
          testInfo.annotations.push({ type: "violation", description });
        }
      }
    }
  });
}
