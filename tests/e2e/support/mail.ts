import { expect } from "@playwright/test";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { TEST_MAIL_DIRECTORY } from "@/dev/scripts/test-stack";

export function findLatestMail(address: string): string | undefined {
  if (!existsSync(TEST_MAIL_DIRECTORY)) return undefined;
  return readdirSync(TEST_MAIL_DIRECTORY)
    .sort()
    .map((fileName) => readFileSync(path.join(TEST_MAIL_DIRECTORY, fileName), "utf8"))
    .findLast((message) => message.includes(`To: ${address}`));
}

/** Waits for a message to `address` and returns the latest one, headers included. */
export async function readMail(address: string): Promise<string> {
  await expect.poll(() => findLatestMail(address), `mail to ${address}`).toBeDefined();
  return findLatestMail(address) ?? "";
}
