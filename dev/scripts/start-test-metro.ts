import { runServices } from "./services";
import { TEST_METRO_PORT } from "./test-stack";

runServices([
  {
    name: "metro",
    command: `expo start dev --dev-client --localhost --port ${TEST_METRO_PORT}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
]);
