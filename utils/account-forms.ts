import { z } from "zod/v3";

import type { Strings } from "@/constants/i18n";
import { toAsciiDigits } from "@/utils/numbers";

const MIN_PASSWORD_LENGTH = 8;

export function createPasswordSignInSchema({ signIn }: Strings) {
  return z.object({
    username: z.string().trim().min(1, signIn.usernameRequired),
    password: z.string().min(1, signIn.passwordRequired),
  });
}

export function createEmailSchema({ signIn }: Strings) {
  return z.object({ email: z.string().trim().email(signIn.emailInvalid) });
}

export function createCodeSchema({ signIn }: Strings) {
  const digits = z.string().transform((text) => toAsciiDigits(text).replace(/\s/g, ""));
  return z.object({ code: digits.pipe(z.string().regex(/^\d{6}$/, signIn.codeInvalid)) });
}

export function createPasswordChangeSchema({ account, errors, signIn }: Strings) {
  return z
    .object({
      currentPassword: z.string().min(1, signIn.passwordRequired),
      newPassword: z.string().min(MIN_PASSWORD_LENGTH, errors.password_too_short),
      repeatedPassword: z.string(),
    })
    .refine((values) => values.newPassword === values.repeatedPassword, {
      path: ["repeatedPassword"],
      message: account.passwordMismatch,
    });
}
