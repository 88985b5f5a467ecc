import { expect } from "@playwright/test";

import type { Phone } from "./phone";
import { generatePhoto } from "./photos";

/** Takes a photo in the open form, and waits for its GPS stamp. */
export async function takePhoto(phone: Phone, subject: string): Promise<void> {
  const { page } = phone;
  await phone.providePhoto(
    page.getByRole("button", { name: "Take photo" }),
    generatePhoto(subject),
  );
  await expect(page.getByText(/±\d+ m/).filter({ visible: true })).toBeAttached();
}

export async function submitUpdate(
  phone: Phone,
  taskId: string,
  subject = "borehole",
): Promise<void> {
  await phone.openScreen("FieldUpdate", { taskId });
  await takePhoto(phone, subject);
  const submitButton = phone.page.getByRole("button", { name: "Submit update" });
  await submitButton.click();
  await expect(submitButton).toBeHidden();
}

export async function chooseOption(
  { page }: Phone,
  fieldLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${fieldLabel}(:|$)`) }).click();
  const sheet = page.getByRole("dialog", { name: fieldLabel });
  await sheet.getByRole("radio", { name: optionLabel }).click();
  await expect(sheet).toBeHidden();
}
