import { expect, type Page } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import { generateId } from "@/tests/e2e/support/api";
import type { Phone } from "@/tests/e2e/support/phone";
import { requestSignInCode, signInAsCitizen } from "@/tests/e2e/support/sign-in";

const FIELD_USER = { account: "north.field" };

function generateEmail(): string {
  return `resident.${generateId().replace(/\W/g, "").slice(0, 4).toLowerCase()}@example.org`;
}

const waitForText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text)).toBeVisible();

async function submitWrongPassword(phone: Phone) {
  const { page } = phone;
  await phone.openScreen("SignIn", { username: "ward.engineer" });
  await page.getByLabel("Password", { exact: true }).fill("wrong password");
  await page.getByRole("button", { name: "Sign in" }).click();
}

defineScene("sign-in-citizen", {}, (phone) => phone.openScreen("SignIn"));

defineScene("sign-in-code", {}, async (phone) => {
  await requestSignInCode(phone, generateEmail());
});

defineScene("sign-in-email-invalid", {}, async (phone) => {
  await phone.openScreen("SignIn", { email: "resident@example" });
  await phone.page.getByRole("button", { name: "Email me a code" }).click();
  await waitForText(phone.page, "Enter an email address");
});

defineScene("sign-in-code-refused", {}, async (phone) => {
  phone.faults.fail("POST /auth/verify", 400, "incorrect_code");
  await signInAsCitizen(phone, generateEmail());
  await waitForText(phone.page, "That code is wrong");
});

defineScene("sign-in-submitting", {}, async (phone) => {
  phone.faults.hold("POST /auth/login");
  await submitWrongPassword(phone);
});

defineScene("sign-in-staff-refused", {}, async (phone) => {
  phone.faults.fail("POST /auth/login", 401, "invalid_credentials");
  await submitWrongPassword(phone);
  await waitForText(phone.page, "The username or password is wrong.");
});

defineScene("sign-in-throttled", {}, async (phone) => {
  phone.faults.fail("POST /auth/login", 429, "throttled");
  await submitWrongPassword(phone);
  await waitForText(phone.page, /Too many tries/);
});

defineScene("sign-in-offline", {}, async (phone) => {
  await phone.setOnline(false);
  await phone.openScreen("SignIn");
  await waitForText(phone.page, "Connect to the internet to continue.");
});

defineScene("sign-in-expired", FIELD_USER, async (phone) => {
  phone.faults.fail("GET /notifications", 401, "not_authenticated");
  phone.faults.fail("POST /auth/refresh", 401, "not_authenticated");
  await phone.openScreen("Notifications");
  await waitForText(phone.page, "You were signed out");
});

defineScene("attach-device", {}, (phone) =>
  phone.openScreen("AttachDevice", { reportCount: 3, followCount: 2 }),
);

defineScene("change-password", FIELD_USER, async (phone) => {
  await phone.openScreen("ChangePassword");
  await phone.page.getByLabel("Current password").fill("old password");
  await phone.page.getByRole("button", { name: "Save new password" }).click();
  await waitForText(phone.page, "Use at least 8 characters.");
});

defineScene("sign-out", FIELD_USER, async (phone) => {
  await phone.openScreen("More");
  await phone.page.getByRole("button", { name: "Sign out" }).click();
  await waitForText(phone.page, "Sign out of this phone?");
});

defineScene("more-citizen", {}, async (phone) => {
  phone.faults.respond("GET /me/device-records", { reportCount: 3, followCount: 2 });
  await phone.openScreen("More");
  await signInAsCitizen(phone, generateEmail());
  await phone.page.getByRole("button", { name: "Not now" }).click();
});

defineScene("delete-account", {}, async (phone) => {
  await phone.openScreen("More");
  await signInAsCitizen(phone, generateEmail());
  await phone.page.getByRole("button", { name: "Delete account" }).click();
  await waitForText(phone.page, "Delete your account?");
});
