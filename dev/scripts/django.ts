import { execFileSync } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

/** Returns the environment of a Python process that uses the development settings. */
export function getDjangoEnvironment(overrides: Record<string, string> = {}): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: "nojor_dev.settings",
    PYTHONPATH: path.join(ROOT_DIRECTORY, "dev/server"),
    PYTHONUNBUFFERED: "1",
    ...overrides,
  };
}

export function runManageCommand(args: string[], env = getDjangoEnvironment()): void {
  execFileSync(PYTHON_PATH, ["manage.py", ...args], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: "inherit",
  });
}
