import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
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

/** Runs the server's interpreter. On failure, exits with its status and adds no stack trace. */
export function runPython(args: string[], env = getDjangoEnvironment()): void {
  if (!existsSync(PYTHON_PATH)) {
    console.error(`The server's packages are missing: run "poetry -C server install".`);
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env, stdio: "inherit" });
  if (status !== 0) process.exit(status ?? 1);
}

export function runManageCommand(args: string[]): void {
  runPython(["manage.py", ...args]);
}
