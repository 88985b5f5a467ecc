import { test as base, expect } from "@playwright/test";

import { Phone, type PhoneOptions } from "./phone";
import { BUNDLE_URL, getPreviewFile } from "./preview-files";

interface TestFixtures {
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
}

export const test = base.extend<TestFixtures, { previewBundle: void }>({
  // A cold build takes longer than a test may, so it has its own timeout.
  previewBundle: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      await getPreviewFile(BUNDLE_URL);
      await provide();
    },
    { scope: "worker", auto: true, timeout: 600_000 },
  ],

  openPhone: async ({ browser }, provide) => {
    const phones: Phone[] = [];
    await provide(async (options = {}) => {
      const phone = await Phone.create(browser, options);
      phones.push(phone);
      await phone.launch(options);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

export { expect };
