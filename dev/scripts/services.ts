import concurrently, { type ConcurrentlyCommandInput } from "concurrently";

import { SERVER_DIRECTORY } from "./django";

export function createPythonService(
  name: string,
  moduleCommand: string,
  env: NodeJS.ProcessEnv,
): ConcurrentlyCommandInput {
  return { name, command: `.venv/bin/python -m ${moduleCommand}`, cwd: SERVER_DIRECTORY, env };
}

/** Runs the services until one of them exits or the user interrupts. */
export function runServices(services: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(services, {
    killOthersOn: ["failure", "success"],
    padPrefix: true,
    prefixColors: "auto",
  });
  result.catch(() => (process.exitCode = 1));
}
