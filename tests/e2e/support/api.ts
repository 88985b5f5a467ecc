import { randomBytes } from "node:crypto";
import createClient from "openapi-fetch";

import accounts from "@/dev/accounts.json";
import { TEST_API_URL } from "@/dev/scripts/test-stack";
import type { paths } from "@/types/api.generated";

import { generatePhoto } from "./photos";

/** Returns a value that is valid as a client-made id and as a device id. */
export function generateId(): string {
  return randomBytes(16).toString("base64url").slice(0, 21);
}

async function readJson(response: Response) {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Signs in as an account of dev/accounts.json. Each call starts a separate session. */
export async function logIn(username: string) {
  const account = accounts.find((candidate) => candidate.username === username);
  if (!account) throw new Error(`username ${username} is not in dev/accounts.json`);
  const response = await fetch(`${TEST_API_URL}/auth/login`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ username, password: account.password }),
  });
  return readJson(response);
}

/**
 * Returns a typed client that calls the API as `username`, or as a new anonymous device.
 * A response outside 2xx is returned as `error`, not thrown.
 */
export async function createApi(username?: string) {
  const headers: Record<string, string> = { deviceId: generateId() + generateId() };
  if (username) headers.Authorization = `Bearer ${(await logIn(username)).access}`;

  return {
    ...createClient<paths>({ baseUrl: TEST_API_URL, headers }),

    async uploadPhoto(subject?: string): Promise<{ id: string; url: string }> {
      const { buffer, name, mimeType } = generatePhoto(subject);
      const body = new FormData();
      body.append("photo", new Blob([new Uint8Array(buffer)], { type: mimeType }), name);
      return readJson(await fetch(`${TEST_API_URL}/media`, { method: "POST", headers, body }));
    },
  };
}
