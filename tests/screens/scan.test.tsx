import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import { createApiServer } from "@/dev/api-server/server";
import { resumeApp } from "@/tests/support/app-state";
import type { TestAdapters } from "@/tests/support/create-test-adapters";
import { device } from "@/tests/support/device";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Warning: "warning" },
  notificationAsync: jest.fn(async () => undefined),
}));

const PUMP_CODE = "7K2M-9QXD-4T";
const LOOKUP_ROUTE = `GET /assets/by-qr/${PUMP_CODE}`;

async function openScan({ isOnline = true } = {}) {
  const server = createApiServer();
  addAssetRoutes(server.addRoute, [buildAsset({ qrCode: PUMP_CODE })]);
  return renderApp({ server, isOnline, route: { name: "Scan" } });
}

async function scanCode({ adapters }: { adapters: TestAdapters }, content: string, frameCount = 1) {
  await waitFor(() => expect(adapters.scanner.isActive()).toBe(true));
  await act(async () => {
    for (let frame = 0; frame < frameCount; frame++) adapters.scanner.scan(content);
  });
}

const findPumpHeading = () => screen.findByRole("heading", { name: "School pump" });

test("Acceptance check 5: a registered pump code opens Asset Detail and prefills a report", async () => {
  const app = await openScan();

  await scanCode(app, PUMP_CODE);
  expect(await findPumpHeading()).toBeOnTheScreen();
  await pressButton("Report issue");

  expect(await screen.findByText("About this asset")).toBeOnTheScreen();
  expect(screen.getByText("School pump")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Water supply" })).toBeChecked();
});

test("Acceptance check 6: an unknown code shows Code not registered", async () => {
  const app = await openScan();

  await scanCode(app, "https://example.org/a/b");

  expect(await screen.findByText("Code not registered")).toBeOnTheScreen();
});

test("Acceptance check 12: a denied camera shows Open Settings", async () => {
  device.cameraPermission.setState("blocked");
  const { adapters } = await openScan();

  await pressButton("Open Settings");

  expect(screen.getByText("The camera is off for Nojor")).toBeOnTheScreen();
  expect(adapters.system.openSettingsCount).toBe(1);
});

test("starts the camera on return from Settings", async () => {
  device.cameraPermission.setState("blocked");
  await openScan();
  await screen.findByText("The camera is off for Nojor");

  device.cameraPermission.setState("granted");
  await resumeApp();

  expect(await screen.findByText("Point the camera at the QR code")).toBeOnTheScreen();
});

test("stops the camera when its permission is revoked in Settings", async () => {
  const { adapters } = await openScan();
  await waitFor(() => expect(adapters.scanner.isActive()).toBe(true));

  device.cameraPermission.setState("blocked");
  await resumeApp();

  expect(await screen.findByText("The camera is off for Nojor")).toBeOnTheScreen();
  expect(adapters.scanner.isActive()).toBe(false);
});

test("never opens scanned content as a URL", async () => {
  const app = await openScan();

  await scanCode(app, "https://example.org/a/b");

  await screen.findByText("Code not registered");
  expect(app.adapters.system.openedUrls).toEqual([]);
});

test("explains the camera before asking for it", async () => {
  device.cameraPermission.setState("undetermined");
  await openScan();

  await pressButton("Allow camera");

  expect(await screen.findByText("Point the camera at the QR code")).toBeOnTheScreen();
});

test("looks a code up once for many frames", async () => {
  const app = await openScan();

  await scanCode(app, PUMP_CODE, 5);
  await findPumpHeading();

  expect(app.server.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

test("vibrates for a registered code", async () => {
  const app = await openScan();

  await scanCode(app, PUMP_CODE);
  await findPumpHeading();

  expect(notificationAsync).toHaveBeenLastCalledWith("success");
});

test("stops the camera and the torch when another screen opens", async () => {
  const app = await openScan();
  await pressButton("Turn the torch on");

  await app.openScreen({ name: "More" });
  expect(app.adapters.scanner.isActive()).toBe(false);
  await app.openScreen({ name: "Scan" });

  expect(screen.getByRole("button", { name: "Turn the torch on" })).toBeOnTheScreen();
});

test("scans again after an unknown code", async () => {
  const app = await openScan();
  await scanCode(app, "unknown");

  await pressButton("Scan again");
  await scanCode(app, PUMP_CODE);

  expect(await findPumpHeading()).toBeOnTheScreen();
});

test("finds a typed code without the camera", async () => {
  device.cameraPermission.setState("blocked");
  await openScan();

  await pressButton("Type the code");
  fireEvent.changeText(screen.getByLabelText("Code on the label"), PUMP_CODE);
  await pressButton("Find asset");

  expect(await findPumpHeading()).toBeOnTheScreen();
});

test("offers Retry, not Code not registered, after a server error", async () => {
  const app = await openScan();
  app.server.injectFault(LOOKUP_ROUTE, { type: "status", status: 500, code: "server_error" }, 1);

  await scanCode(app, PUMP_CODE);
  expect(await screen.findByText("Could not look up the code")).toBeOnTheScreen();
  await pressButton("Retry");

  expect(await findPumpHeading()).toBeOnTheScreen();
});

test("lets a citizen report with the raw code while offline", async () => {
  const app = await openScan({ isOnline: false });

  await scanCode(app, PUMP_CODE);
  await pressButton("Report with this code");

  expect(await screen.findByText("The asset that you scanned")).toBeOnTheScreen();
});

describe("staff with a saved asset register", () => {
  async function downloadRegister() {
    const server = createApiServer();
    addAssetRoutes(server.addRoute, []);
    server.addRoute("GET", "/offline/assets", () => ({ results: [buildAsset()], next: null }));
    const app = await renderApp({ server, user: { role: "field" } });
    await act(() => app.services.offlineDataset.refresh());
    return app;
  }

  test("resolve a code after an offline restart", async () => {
    const app = await downloadRegister();
    await app.setOnline(false);
    await app.restart({ name: "Scan" });

    await scanCode(app, "7k2m9qxd4t");

    expect(await findPumpHeading()).toBeOnTheScreen();
  });

  test("see Code not registered when the server no longer knows the code", async () => {
    const app = await downloadRegister();
    await app.openScreen({ name: "Scan" });

    await scanCode(app, PUMP_CODE);

    expect(await screen.findByText("Code not registered")).toBeOnTheScreen();
  });

  test("search the register while offline", async () => {
    const app = await downloadRegister();
    await app.setOnline(false);
    await app.openScreen({ name: "AssetSearch" });

    fireEvent.changeText(screen.getByRole("searchbox"), "handle");

    expect(await screen.findByText("School pump")).toBeOnTheScreen();
    expect(screen.getByText("Searching only the assets saved on this phone.")).toBeOnTheScreen();
  });
});
