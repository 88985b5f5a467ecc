import { rmSync } from "node:fs";

import { getDjangoEnvironment, runPython } from "./django";
import { createPythonService, runServices } from "./services";
import { TEST_API_PORT, TEST_STATE_DIRECTORY } from "./test-stack";

const env = getDjangoEnvironment({
  DJANGO_SETTINGS_MODULE: "nojor_dev.e2e_settings",
  REDIS_URL: process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0",
  TEST_STATE_DIRECTORY,
});

// Longer than any test: a client that reuses a connection while uvicorn closes it gets an error.
const KEEP_ALIVE_SECONDS = 600;

rmSync(TEST_STATE_DIRECTORY, { recursive: true, force: true });
runPython(["-m", "nojor_dev.prepare", "--recreate"], env);

runServices([
  createPythonService(
    "api",
    `uvicorn config.asgi:application --port ${TEST_API_PORT} --log-level warning --timeout-keep-alive ${KEEP_ALIVE_SECONDS}`,
    env,
  ),
  createPythonService(
    "celery",
    "celery --quiet --app config worker --pool solo --without-gossip --without-mingle",
    env,
  ),
]);
