import { NavigationRouteContext } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { z } from "zod/v3";

import { AppProvider, useApi } from "@/context/AppProvider";
import { createApiServer } from "@/dev/api-server/server";
import { SOUTH_LOCATION } from "@/dev/demo-locations";
import { usePagedQuery } from "@/hooks/queries/query-options";
import { useDraft } from "@/hooks/use-draft";
import { useLocation } from "@/hooks/use-location";
import { useOutboxItems, useUploadPercent } from "@/hooks/use-outbox";
import { usePhotoCapture } from "@/hooks/use-photo-capture";
import { getAppServices, type AppServices } from "@/services/app-services";
import { resumeApp } from "@/tests/support/app-state";
import { createTestAdapters } from "@/tests/support/create-test-adapters";
import { device, imagePickerModule, locationModule, setDeviceOnline } from "@/tests/support/device";
import { buildReportContent } from "@/tests/support/sync-harness";

let server: ReturnType<typeof createApiServer>;
let services: AppServices;

beforeEach(() => {
  jest.clearAllMocks();
  server = createApiServer();
  services = getAppServices(createTestAdapters(server.network));
});
afterEach(() => services.queryClient.clear());

async function renderAppHook<Result>(useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProvider adapters={services.adapters}>
      <NavigationRouteContext value={{ key: "form", name: "NewReport" }}>
        {children}
      </NavigationRouteContext>
    </AppProvider>
  );
  const { result } = renderHook(useHook, { wrapper });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

describe("useLocation", () => {
  test("gives the last known position while it waits for a fresh fix", async () => {
    let rejectFix = () => {};
    locationModule.getCurrentPositionAsync.mockReturnValueOnce(
      new Promise((_resolve, reject) => (rejectFix = reject)),
    );

    const result = await renderAppHook(useLocation);

    await waitFor(() =>
      expect(result.current).toMatchObject({
        fix: { lat: 23.7925 },
        isFresh: false,
        isLocating: true,
      }),
    );
    await act(async () => rejectFix());
  });

  test("locates after the permission is granted in Settings", async () => {
    device.locationPermission.setState("blocked");
    const result = await renderAppHook(useLocation);
    await waitFor(() => expect(result.current.permission).toBe("blocked"));

    device.locationPermission.setState("granted");
    await resumeApp();

    await waitFor(() =>
      expect(result.current).toMatchObject({ fix: { lat: 23.7925 }, isFresh: true }),
    );
  });

  test("has no fix after the permission is revoked in Settings", async () => {
    const result = await renderAppHook(useLocation);
    await waitFor(() => expect(result.current.isFresh).toBe(true));

    device.locationPermission.setState("blocked");
    await resumeApp();

    expect(result.current).toMatchObject({ permission: "blocked", fix: null });
  });

  test("locates after location is turned on in Settings", async () => {
    device.position = null;
    const result = await renderAppHook(useLocation);
    await waitFor(() =>
      expect(result.current).toMatchObject({ permission: "granted", isLocating: false }),
    );

    device.position = SOUTH_LOCATION;
    await resumeApp();

    await waitFor(() => expect(result.current.fix).toMatchObject(SOUTH_LOCATION));
  });

  test.each([
    [4, 23.7925],
    [6, 23.733],
  ])("a resume %d minutes after the last fix gives the latitude %d", async (minuteCount, lat) => {
    const result = await renderAppHook(useLocation);
    await waitFor(() => expect(result.current.isFresh).toBe(true));
    device.position = SOUTH_LOCATION;
    const getNow = jest.spyOn(Date, "now").mockReturnValue(Date.now() + minuteCount * 60_000);

    await resumeApp();

    getNow.mockRestore();
    expect(result.current.fix?.lat).toBe(lat);
  });
});

describe("usePhotoCapture", () => {
  const options = { target: "draft-1", saveDraft: jest.fn(), onCapture: jest.fn() };

  test("does not open the camera when the draft cannot be saved", async () => {
    options.saveDraft.mockRejectedValueOnce(new Error("Disk is full"));
    const result = await renderAppHook(() => usePhotoCapture(options));

    await act(() => result.current.capture("camera"));

    expect(result.current.errorCode).toBe("storage_full");
    expect(imagePickerModule.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("reports a denied camera", async () => {
    device.cameraPermission.setState("blocked");
    const result = await renderAppHook(() => usePhotoCapture(options));

    await act(() => result.current.capture("camera"));

    expect(result.current.isCameraDenied).toBe(true);
    expect(options.onCapture).not.toHaveBeenCalled();
  });

  test("a double tap captures once", async () => {
    const result = await renderAppHook(() => usePhotoCapture(options));

    await act(() =>
      Promise.all([result.current.capture("camera"), result.current.capture("camera")]),
    );

    expect(options.onCapture).toHaveBeenCalledTimes(1);
  });
});

test("useDraft submits as its first owner after the session has ended", async () => {
  await services.session.start(server.addUser());
  const result = await renderAppHook(() =>
    useDraft({ formKey: "report", schema: z.string(), getPhotoPaths: () => [] }),
  );
  await waitFor(() => expect(result.current.draft).not.toBeNull());
  await act(() => services.session.end());

  await act(async () => result.current.draft?.submit(buildReportContent()));

  expect(Object.values(services.outbox.store.getState().items)).toMatchObject([
    { ownerId: "user-1", state: "queued" },
  ]);
});

test("one item's upload progress re-renders neither the list nor another row", async () => {
  const countRender = jest.fn();
  await renderAppHook(() => {
    countRender();
    return [useOutboxItems(), useUploadPercent("report-b")];
  });
  countRender.mockClear();

  act(() => services.outbox.store.setState({ upload: { itemId: "report-a", fraction: 0.5 } }));

  expect(countRender).not.toHaveBeenCalled();
});

describe("usePagedQuery", () => {
  function useReports() {
    const api = useApi();
    return usePagedQuery({
      queryKey: ["reports"],
      fetchPage: (page, signal) => api.GET("/reports", { params: { query: { page } }, signal }),
    });
  }

  test("appends the next page", async () => {
    Array.from({ length: 25 }, () => server.reports.add());
    const result = await renderAppHook(useReports);
    await waitFor(() => expect(result.current.data).toHaveLength(20));

    await act(() => result.current.fetchNextPage());

    await waitFor(() => expect(result.current.data).toHaveLength(25));
  });

  test("fails at once while offline, and loads after a reconnect", async () => {
    server.reports.add();
    server.setReachable(false);
    setDeviceOnline(false);
    const result = await renderAppHook(useReports);
    await waitFor(() => expect(result.current.error).toMatchObject({ code: "offline" }));

    server.setReachable(true);
    await act(async () => setDeviceOnline(true));

    await waitFor(() => expect(result.current.data).toHaveLength(1));
  });
});
