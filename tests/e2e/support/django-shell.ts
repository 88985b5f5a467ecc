import { execFileSync } from "node:child_process";

import { getDjangoEnvironment, PYTHON_PATH, SERVER_DIRECTORY } from "@/dev/scripts/django";
import { TEST_STATE_DIRECTORY } from "@/dev/scripts/test-stack";

/** Runs Python against the test server's database, for set-up that has no API. Returns stdout. */
export function runInDjangoShell(code: string): string {
  const env = getDjangoEnvironment({
    DJANGO_SETTINGS_MODULE: "nojor_dev.e2e_settings",
    TEST_STATE_DIRECTORY,
  });
  const args = ["manage.py", "shell", "--no-imports", "--command", code];
  return execFileSync(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env, encoding: "utf8" }).trim();
}
