import { focusManager } from "@tanstack/react-query";

import { createPermissionStandIn } from "@/dev/stand-ins/permission";
import { createInboxPushService } from "@/services/push/inbox-push-service";
import { createSyncHarness } from "@/tests/support/sync-harness";

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

test.each([
  ["undetermined", true, 1],
  ["undetermined", false, 0],
  ["denied", true, 1],
  ["granted", true, 0],
  ["blocked", true, 0],
] as const)(
  "with the permission %s and isForeground=%s, register makes %d system requests",
  async (state, isForeground, expectedCount) => {
    const permission = createPermissionStandIn(state);
    const request = jest.spyOn(permission, "request");
    const localNotifications = {
      permission,
      configureChannel: jest.fn(),
      show: jest.fn(),
      dismissAll: jest.fn(),
      onTap: jest.fn(),
    };
    focusManager.setFocused(isForeground);

    await createInboxPushService({ ...createSyncHarness(), localNotifications }).register();

    expect(request).toHaveBeenCalledTimes(expectedCount);
  },
);
