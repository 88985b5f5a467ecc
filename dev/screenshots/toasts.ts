import { expect } from "@playwright/test";

import type { Phone } from "@/tests/e2e/support/phone";

/** A toast would cover the screen, and keep its English text in the Bangla variants. */
export async function waitUntilToastHidden({ page }: Phone, text: string): Promise<void> {
  const toast = page.getByTestId("toastAnimatedContainer").getByText(text);
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();
}
