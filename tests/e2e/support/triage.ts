import { expect } from "@playwright/test";

import type { Coordinates } from "@/platform/map-view";

import { createApi, generateId } from "./api";
import type { Phone } from "./phone";

/** Sends a report from a new anonymous phone, and returns its id. */
export async function sendDrainReport(description: string, location: Coordinates): Promise<string> {
  const api = await createApi();
  const id = generateId();
  const photoUrls = [(await api.uploadPhoto("blocked_drain")).url];
  await api.POST("/reports", {
    body: { id, category: "blocked_drain", description, photoUrls, ...location },
  });
  return id;
}

/** Presses a screen's button, and then `confirmLabel` in the sheet that it opens. */
export async function decide({ page }: Phone, label: string, confirmLabel = label): Promise<void> {
  await page.getByRole("button", { name: label, exact: true }).click();
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("button", { name: confirmLabel, exact: true }).click();
  await expect(sheet).toBeHidden();
}
