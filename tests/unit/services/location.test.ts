import * as Location from "expo-location";

import { getFreshFix } from "@/services/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const NOW = 1_800_000_000_000;
const getCurrentPosition = Location.getCurrentPositionAsync as jest.Mock;
const coords = { latitude: 23.79, longitude: 90.4, accuracy: null };

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test("a fix carries its accuracy, mock flag and time", async () => {
  getCurrentPosition.mockResolvedValue({ coords, mocked: true, timestamp: NOW - 60_000 });

  expect(await getFreshFix()).toEqual({
    lat: 23.79,
    lng: 90.4,
    accuracyM: null,
    isMocked: true,
    timestamp: NOW - 60_000,
  });
});

test("a fix older than 60 s is not used", async () => {
  getCurrentPosition.mockResolvedValue({ coords, timestamp: NOW - 60_001 });

  expect(await getFreshFix()).toBeNull();
});

test("a live receiver gives a fix although the phone's clock runs ahead", async () => {
  getCurrentPosition
    .mockResolvedValueOnce({ coords, timestamp: NOW - 3_600_000 })
    .mockResolvedValueOnce({ coords, timestamp: NOW - 3_599_000 });

  expect(await getFreshFix()).toMatchObject({ lat: 23.79, timestamp: NOW });
});

test("there is no fix when location services are off", async () => {
  getCurrentPosition.mockRejectedValue(new Error("Location services are disabled"));

  expect(await getFreshFix()).toBeNull();
});

test.each([
  [true, false],
  [false, true],
])(
  "with location services enabled=%s, the system dialog is allowed=%s",
  async (isEnabled, expected) => {
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);
    getCurrentPosition.mockResolvedValue({ coords, timestamp: NOW });

    await getFreshFix();

    expect(getCurrentPosition).toHaveBeenLastCalledWith({
      accuracy: 4,
      mayShowUserSettingsDialog: expected,
    });
  },
);

test("a request that cannot prompt opens no dialog while location is off", async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

  await getFreshFix({ canPrompt: false });

  expect(getCurrentPosition.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test("the wait for a fix ends after 20 s", async () => {
  getCurrentPosition.mockReturnValue(new Promise(() => {}));

  const fix = getFreshFix();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await fix).toBeNull();
});
