import { expect } from "@playwright/test";
import { type ChildProcess, execFileSync, spawn } from "node:child_process";

import { getDjangoEnvironment, PYTHON_PATH, SERVER_DIRECTORY } from "@/dev/scripts/django";
import { TEST_API_PORT, TEST_STATE_DIRECTORY } from "@/dev/scripts/test-stack";

const PORT = TEST_API_PORT + 2;
export const EMPTY_SERVER_URL = `http://127.0.0.1:${PORT}`;
export const SUPERUSER = { username: "operator", password: "operator-test-password" };

const options = {
  cwd: SERVER_DIRECTORY,
  stdio: "inherit",
  env: getDjangoEnvironment({
    DJANGO_SETTINGS_MODULE: "nojor_dev.empty_settings",
    DJANGO_SUPERUSER_USERNAME: SUPERUSER.username,
    DJANGO_SUPERUSER_PASSWORD: SUPERUSER.password,
    DJANGO_SUPERUSER_NAME: "Operator",
    REDIS_URL: "",
    TEST_STATE_DIRECTORY,
  }),
} as const;

/** Starts Django on a new database that holds one superuser. The caller stops the process. */
export function startEmptyServer(): ChildProcess {
  execFileSync(PYTHON_PATH, ["-m", "nojor_dev.prepare", "--recreate", "--empty"], options);
  execFileSync(PYTHON_PATH, ["manage.py", "createsuperuser", "--noinput", "-v0"], options);
  const serverArguments = `config.asgi:application --port ${PORT} --log-level error`.split(" ");
  return spawn(PYTHON_PATH, ["-m", "uvicorn", ...serverArguments], options);
}

export async function waitForEmptyServer(): Promise<void> {
  await expect(() => fetch(`${EMPTY_SERVER_URL}/health`)).toPass({ timeout: 60_000 });
}
