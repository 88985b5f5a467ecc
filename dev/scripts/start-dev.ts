import { networkInterfaces } from "node:os";

import { getDjangoEnvironment, runPython } from "./django";
import { createPythonService, runServices } from "./services";

const { API_HOST = "0.0.0.0", API_PORT = "8000", METRO_PORT = "8081", REDIS_URL } = process.env;

/** `localhost` on a phone is the phone, so the app needs this computer's network address. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((item) => item?.family === "IPv4" && !item.internal)?.address ?? "localhost"
  );
}

const apiUrl = process.env.NOJOR_API_URL ?? `http://${getLanAddress()}:${API_PORT}`;
const env = getDjangoEnvironment();

runPython(["-m", "nojor_dev.prepare"], env);

console.log(`
  Browser preview  http://localhost:${METRO_PORT}/phone.html
  API              ${apiUrl}
  Back office      http://localhost:${API_PORT}/admin/
  Demo QR codes    http://localhost:${API_PORT}/dev/qr-codes
  Demo logins      dev/accounts.json
`);

runServices([
  createPythonService(
    "api",
    `uvicorn config.asgi:application --host ${API_HOST} --port ${API_PORT} --reload`,
    env,
  ),
  {
    name: "metro",
    command: `expo start dev --dev-client --port ${METRO_PORT}`,
    // Offline mode skips Expo's account and version services, which this project does not use.
    env: { EXPO_OFFLINE: "1", NOJOR_API_URL: apiUrl, EXPO_PUBLIC_API_PORT: API_PORT },
  },
  ...(REDIS_URL
    ? [
        createPythonService(
          "celery",
          "celery --quiet --app config worker --beat --concurrency 1",
          env,
        ),
      ]
    : []),
]);
