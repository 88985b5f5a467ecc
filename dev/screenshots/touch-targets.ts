import type { Page } from "@playwright/test";

import { MIN_TOUCH_SIZE } from "@/constants/theme";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
const CONTROL_SELECTOR = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

/** Returns one line for each visible control that is narrower or shorter than `MIN_TOUCH_SIZE`. */
export async function findSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR.join())
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? innerText,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_SIZE)
    .map(({ name, width, height }) => `${name}: ${width} × ${height}`);
}
