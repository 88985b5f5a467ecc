import type { PlaywrightTestConfig } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "@/dev/scripts/django";
import { TEST_API_URL, TEST_METRO_URL } from "@/dev/scripts/test-stack";

// The headless shell comes first: it has no browser UI to start for each phone.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser"];

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH.");
  return executablePath;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
};

/** Starts the script, unless `npm run stack` already serves `url`. */
function createWebServer(script: string, url: string) {
  return {
    command: `npm run --silent ${script}`,
    url,
    cwd: ROOT_DIRECTORY,
    reuseExistingServer: true,
    timeout: 300_000,
    stdout: "pipe",
  } as const;
}

export const sharedConfig: PlaywrightTestConfig = {
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions, actionTimeout: 15_000, screenshot: "only-on-failure" },
  webServer: [
    createWebServer("stack:metro", `${TEST_METRO_URL}/status`),
    createWebServer("stack:api", `${TEST_API_URL}/health`),
  ],
};
