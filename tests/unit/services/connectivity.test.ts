import NetInfo from "@react-native-community/netinfo";

import { configureConnectivity, isOnline, refreshConnectivity } from "@/services/connectivity";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), refresh: jest.fn() }));

async function applyNetworkState(isConnected: boolean | null, isInternetReachable: boolean | null) {
  (NetInfo.refresh as jest.Mock).mockResolvedValue({ isConnected, isInternetReachable });
  await refreshConnectivity();
}

function getConfiguration() {
  configureConnectivity("https://api.test");
  return jest.mocked(NetInfo.configure).mock.lastCall?.[0];
}

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  "isConnected=%s and isInternetReachable=%s give isOnline=%s",
  async (isConnected, isReachable, expected) => {
    await applyNetworkState(isConnected, isReachable);

    expect(isOnline()).toBe(expected);
  },
);

test("the probe goes to the API's health route", () => {
  expect(getConfiguration()?.reachabilityUrl).toBe("https://api.test/health");
});

test("a response to the probe overrides the system's result", async () => {
  await applyNetworkState(true, false);

  await getConfiguration()?.reachabilityTest?.(new Response(null, { status: 503 }));

  expect(isOnline()).toBe(true);
});
