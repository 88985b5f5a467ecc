import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError, setAttribute } from "@react-native-firebase/crashlytics";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as ExpoSecureStore from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import { Platform, Share } from "react-native";

import { nativeBackgroundTask } from "@/platform/native/background-task";
import { createNativeCrashReporter } from "@/platform/native/crash-reporter";
import { createNativeLocalNotifications } from "@/platform/native/local-notifications";
import { nativeSecureStore } from "@/platform/native/secure-store";
import { nativeSystemActions } from "@/platform/native/system-actions";
import { createPermission } from "@/platform/permission";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
  setAttribute: jest.fn(() => Promise.resolve(null)),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task/src/BackgroundTask.types"),
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK: "after-first-unlock",
  setItemAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("the permission response %j is %s", async (response, expectedState) => {
  const getResponse = () => Promise.resolve(response);

  expect(await createPermission(getResponse, getResponse).getState()).toBe(expectedState);
});

test("secrets stay readable while the phone is locked", async () => {
  await nativeSecureStore.set("deviceId", "secret");

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith("deviceId", "secret", {
    keychainAccessible: "after-first-unlock",
  });
});

test("the share sheet receives the link on both platforms", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await nativeSystemActions.share({ message: "Pothole", url: "https://nojor.test/r/1" });

  expect(share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: "Pothole", url: "https://nojor.test/r/1" },
      android: { message: "Pothole\nhttps://nojor.test/r/1" },
    }),
  );
});

describe("crash reporter", () => {
  test("does not start Crashlytics without a Firebase app", () => {
    jest.mocked(getApps).mockReturnValue([]);

    createNativeCrashReporter().recordError(new Error("Crash"));

    expect(getCrashlytics).not.toHaveBeenCalled();
    expect(recordError).not.toHaveBeenCalled();
  });

  test("sends the trace and the role", () => {
    jest.mocked(getApps as jest.Mock).mockReturnValue([{ name: "[DEFAULT]" }]);
    const crashReporter = createNativeCrashReporter();

    crashReporter.setRole("field");
    crashReporter.recordError(new Error("Crash"));

    expect(jest.mocked(setAttribute).mock.calls).toEqual([["crashlytics", "role", "field"]]);
    expect(recordError).toHaveBeenCalledWith("crashlytics", new Error("Crash"));
  });
});

describe("background task", () => {
  test("is scheduled every 15 minutes", async () => {
    await nativeBackgroundTask.schedule();

    expect(registerTaskAsync).toHaveBeenCalledWith("background-sync", { minimumInterval: 15 });
  });

  test.each([
    ["Success", () => Promise.resolve()],
    ["Failed", () => Promise.reject(new Error("Keychain is locked"))],
  ] as const)("returns %s to the system", async (result, job) => {
    nativeBackgroundTask.define(job);
    const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0]!;

    const body = { data: null, error: null, executionInfo: { eventId: "event-1", taskName } };

    expect(await runTask(body)).toBe(BackgroundTaskResult[result]);
  });
});

describe("local notifications", () => {
  const tapResponse = {
    notification: { request: { content: { data: { url: "nojor://reports/1" } } } },
  } as unknown as Notifications.NotificationResponse;

  test("shows a notification at once in the app's channel", async () => {
    await createNativeLocalNotifications().show({
      id: "n-1",
      title: "Fixed",
      body: "Pothole",
      url: "nojor://reports/1",
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "n-1",
      content: { title: "Fixed", body: "Pothole", data: { url: "nojor://reports/1" } },
      trigger: { channelId: "updates" },
    });
  });

  test("reports a tap", () => {
    const listener = jest.fn();
    createNativeLocalNotifications().onTap(listener);

    jest
      .mocked(Notifications.addNotificationResponseReceivedListener)
      .mock.calls[0]?.[0](tapResponse);

    expect(listener.mock.calls).toEqual([["nojor://reports/1"]]);
  });

  test("reports and clears the tap that launched the app", () => {
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapResponse);
    const listener = jest.fn();

    createNativeLocalNotifications().onTap(listener);

    expect(listener.mock.calls).toEqual([["nojor://reports/1"]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
