import { execFileSync, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { getDjangoEnvironment, PYTHON_PATH, SERVER_DIRECTORY } from "@/dev/scripts/django";
import { TEST_API_PORT } from "@/dev/scripts/test-stack";
import type { Credentials } from "@/storage/credentials";

export interface Fixture {
  site: { id: string; lat: number; lng: number };
  templateId: string;
  logins: Credentials[];
  jpegBase64: string;
}

/** A submission as the server holds it, or is expected to. */
export interface StoredRecord {
  /** Unique text in the payload, which identifies a duplicate under any id. */
  label: string;
  /** A user id, or the hash of an anonymous device. */
  owner: string;
  photoHashes: (string | null)[];
}

const ADDRESS = `127.0.0.1:${TEST_API_PORT + 9}`;
const START_TIMEOUT_MS = 120_000;
const PROCESS_OPTIONS = {
  cwd: SERVER_DIRECTORY,
  env: getDjangoEnvironment({
    DJANGO_SETTINGS_MODULE: "nojor_dev.simulation.settings",
    WEB_CONCURRENCY: "2",
  }),
};

export const API_URL = `http://${ADDRESS}`;

function runCommand(...args: string[]) {
  const options = { ...PROCESS_OPTIONS, encoding: "utf8", maxBuffer: Infinity } as const;
  return JSON.parse(execFileSync(PYTHON_PATH, ["-m", "nojor_dev.simulation", ...args], options));
}

export const prepareDatabase = (userCount: number): Fixture =>
  runCommand("prepare", `${userCount}`);
export const readStoredRecords = (): StoredRecord[] => runCommand("dump");

async function waitUntilHealthy() {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!(await fetch(`${API_URL}/health`, { signal }).catch(() => null))?.ok) {
    await sleep(100, undefined, { signal });
  }
}

/** Django under gunicorn, with the production process configuration. */
export class Server {
  private process?: ChildProcess;
  whenReady: Promise<void> = Promise.resolve();

  /** Kills every worker without warning, in the middle of any request. */
  async kill() {
    const { process: child } = this;
    if (!child?.pid || child.exitCode !== null) return;
    this.process = undefined;
    process.kill(-child.pid, "SIGKILL");
    await once(child, "exit");
  }

  restart(): Promise<void> {
    this.whenReady = this.whenReady.then(async () => {
      await this.kill();
      const args = ["--config=deploy/gunicorn.conf.py", `--bind=${ADDRESS}`, "--log-level=error"];
      this.process = spawn(PYTHON_PATH, ["-m", "gunicorn", ...args], {
        ...PROCESS_OPTIONS,
        detached: true,
        stdio: "inherit",
      });
      await waitUntilHealthy();
    });
    return this.whenReady;
  }
}
