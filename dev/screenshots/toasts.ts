import { expect } from "@playwright/test";

import type { Phone } from "@/tests/e2e/support/phone";

/** A toast would cover the screen, and keep its English text in the Bangla variants. */
export async function waitUntilToastHidden({ page }: Phone, text: string): Promise<void> {
  const container = page.getByTestId("toastAnimatedContainer");
  const toast = container.getByText(text);
  // The toast is also outside the viewport before it slides in.
  await expect(container.locator("[aria-hidden=true]", { hasText: text })).toBeAttached();
  await expect(toast).not.toBeInViewport();
}
