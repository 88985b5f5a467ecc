import { expect } from "@playwright/test";

import { findLatestMail, readMail } from "./mail";
import type { Phone } from "./phone";

/** Opens Sign In, asks for a code and returns the one that was mailed. */
export async function requestSignInCode(phone: Phone, email: string): Promise<string> {
  const { page } = phone;
  const earlierMail = findLatestMail(email);
  await phone.openScreen("SignIn");
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await expect.poll(() => findLatestMail(email)).not.toBe(earlierMail);
  return /sign-in code is (\d{6})/.exec(await readMail(email))?.[1] ?? "";
}

export async function signInAsCitizen(phone: Phone, email: string): Promise<void> {
  const code = await requestSignInCode(phone, email);
  await phone.page.getByLabel("Six-digit code").fill(code);
  await phone.page.getByRole("button", { name: "Sign in", exact: true }).click();
}
