import path from "node:path";

import { ROOT_DIRECTORY } from "./django";

export const TEST_API_PORT = Number(process.env.TEST_PORT ?? 8100);
export const TEST_METRO_PORT = TEST_API_PORT + 1;
export const TEST_API_URL = `http://127.0.0.1:${TEST_API_PORT}`;
export const TEST_METRO_URL = `http://localhost:${TEST_METRO_PORT}`;

/** Holds the test server's photos and mail. It is emptied each time the server starts. */
export const TEST_STATE_DIRECTORY = path.join(ROOT_DIRECTORY, `.local/e2e-${TEST_API_PORT}`);
export const TEST_MAIL_DIRECTORY = path.join(TEST_STATE_DIRECTORY, "mail");
