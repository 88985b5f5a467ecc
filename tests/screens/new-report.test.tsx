import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getCurrentPositionAsync } from "expo-location";

import { createApiServer, type ApiServer } from "@/dev/api-server/server";
import { updatePreferences } from "@/stores/preferences";
import { device, imagePickerModule, locationModule } from "@/tests/support/device";
import { renderApp } from "@/tests/support/render-app";

const DESCRIPTION = "Deep pothole at the school gate";
const NEW_REPORT = { name: "NewReport" } as const;

async function fillForm() {
  fireEvent.press(await screen.findByRole("radio", { name: "Pothole" }));
  fireEvent.press(screen.getByRole("button", { name: "Camera" }));
  await screen.findByRole("button", { name: "Remove photo 1" });
  fireEvent.changeText(screen.getByLabelText("Description"), DESCRIPTION);
}

async function pressSend() {
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Send report" })));
}

async function sendReport() {
  await fillForm();
  await pressSend();
}

async function waitForSentReport(server: ApiServer) {
  await screen.findByRole("button", { name: "Following · 1" });
  return [...server.reports.records.values()];
}

test("Acceptance check 2: an anonymous report opens in Report Detail as submitted", async () => {
  const { server } = await renderApp({ route: NEW_REPORT });

  await sendReport();

  expect(await waitForSentReport(server)).toMatchObject([
    { category: "pothole", description: DESCRIPTION, lat: 23.7925, lng: 90.4078 },
  ]);
  expect(screen.getAllByText("Submitted")).toHaveLength(2);
});

describe("Acceptance check 3", () => {
  test("a report sent offline is queued in the Outbox", async () => {
    const app = await renderApp({ route: NEW_REPORT, isOnline: false });
    await sendReport();
    await screen.findByText("Waiting to send");

    await app.openScreen({ name: "Outbox" });

    expect(await screen.findByText("Queued")).toBeOnTheScreen();
  });

  test("it survives a restart and arrives once after reconnecting", async () => {
    const app = await renderApp({ route: NEW_REPORT, isOnline: false });
    await sendReport();
    await screen.findByText("Waiting to send");
    await app.restart({ name: "Outbox" });

    await app.setOnline(true);

    expect(await screen.findByText("Done")).toBeOnTheScreen();
    expect(app.server.reports.records.size).toBe(1);
  });

  test("a dropped response creates no duplicate", async () => {
    const server = createApiServer();
    server.injectFault("POST /reports", { type: "drop_response" }, 1);
    const app = await renderApp({ server, route: NEW_REPORT });
    await sendReport();
    await screen.findByText(/^Next try|^Will send shortly/);

    await app.restart({ name: "Outbox" });

    expect(await screen.findByText("Done")).toBeOnTheScreen();
    expect([server.getRequests("POST /reports").length, server.reports.records.size]).toEqual([
      2, 1,
    ]);
  });
});

test("an incomplete form names each missing part", async () => {
  device.locationPermission.setState("blocked");
  await renderApp({ route: NEW_REPORT });
  await screen.findByRole("radio", { name: "Pothole" });

  await pressSend();

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Choose what is wrong.",
    "Add at least one photo.",
    "Write at least 10 characters.",
    "Tap the map to place the pin.",
  ]);
});

test("a GPS fix that arrives later does not move a pin placed by hand", async () => {
  const fix = await locationModule.getCurrentPositionAsync();
  const { server, openScreen } = await renderApp();
  let deliverFix = () => {};
  jest
    .mocked(getCurrentPositionAsync)
    .mockReturnValueOnce(new Promise((resolve) => (deliverFix = () => resolve(fix as never))));
  await openScreen(NEW_REPORT);
  fireEvent.press(await screen.findByTestId("map"), { lat: 23.8, lng: 90.4 });

  await act(async () => deliverFix());
  await sendReport();

  expect(await waitForSentReport(server)).toMatchObject([{ lat: 23.8, lng: 90.4 }]);
});

test("the report is stored where the pin was dragged", async () => {
  const { server } = await renderApp({ route: NEW_REPORT });

  fireEvent(await screen.findByTestId("marker-pin"), "dragEnd", { lat: 23.8, lng: 90.4 });
  await sendReport();

  expect(await waitForSentReport(server)).toMatchObject([{ lat: 23.8, lng: 90.4 }]);
});

test("a draft is restored after a restart, with its pin, wherever the phone is now", async () => {
  const app = await renderApp({ route: NEW_REPORT });
  await fillForm();
  await act(async () => {
    device.position = { lat: 24.9, lng: 91.9 };
  });

  await app.restart(NEW_REPORT);
  await screen.findByText("Your draft is back");
  await pressSend();

  expect(await waitForSentReport(app.server)).toMatchObject([
    { description: DESCRIPTION, lat: 23.7925 },
  ]);
});

test("the category survives process death while the first photo is taken", async () => {
  const app = await renderApp({ route: NEW_REPORT });
  fireEvent.press(await screen.findByRole("radio", { name: "Streetlight" }));
  imagePickerModule.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  fireEvent.press(screen.getByRole("button", { name: "Camera" }));
  await waitFor(() => expect(imagePickerModule.launchCameraAsync).toHaveBeenCalled());

  await app.restart();

  expect(await screen.findByRole("radio", { name: "Streetlight" })).toBeChecked();
});

test("a report takes at most three photos", async () => {
  device.pickedPhotoCount = 5;
  await renderApp({ route: NEW_REPORT });

  fireEvent.press(await screen.findByRole("button", { name: "Gallery" }));

  expect(await screen.findAllByRole("button", { name: /^Remove photo/ })).toHaveLength(3);
  expect(screen.queryByRole("button", { name: "Camera" })).toBeNull();
});

test("a tap on a photo does not remove it", async () => {
  await renderApp({ route: NEW_REPORT });
  await fillForm();

  fireEvent.press(screen.getByRole("button", { name: "Remove photo 1" }));
  fireEvent.press(await screen.findByRole("button", { name: "Keep it" }));

  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("a photo is removed after confirmation", async () => {
  await renderApp({ route: NEW_REPORT });
  await fillForm();

  fireEvent.press(screen.getByRole("button", { name: "Remove photo 1" }));
  fireEvent.press(await screen.findByRole("button", { name: "Remove" }));

  expect(await screen.findByText("0 of 3")).toBeOnTheScreen();
});

test("Send is unavailable while a photo is being added", async () => {
  await renderApp({ route: NEW_REPORT });
  await fillForm();
  imagePickerModule.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Camera" })));

  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
});

test("asks for the location permission when Home has not, and places the pin", async () => {
  device.locationPermission.setState("undetermined");
  const { server } = await renderApp({ route: NEW_REPORT });

  await sendReport();

  expect(await waitForSentReport(server)).toMatchObject([{ lat: 23.7925, lng: 90.4078 }]);
});

test("leads to Settings when location is blocked", async () => {
  device.locationPermission.setState("blocked");
  const { adapters } = await renderApp({ route: NEW_REPORT });

  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));

  expect(adapters.system.openSettingsCount).toBe(1);
});

test("field errors follow a language change", async () => {
  await renderApp({ route: NEW_REPORT });
  await screen.findByRole("radio", { name: "Pothole" });
  await pressSend();

  await act(async () => updatePreferences({ language: "bn" }));

  expect(await screen.findByText("অন্তত একটি ছবি দিন।")).toBeOnTheScreen();
});

test("full storage keeps the form open with an error", async () => {
  await renderApp({ route: NEW_REPORT });
  await fillForm();
  await act(async () => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await pressSend();

  expect(await screen.findByText(/could not be saved on your phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
});

test("an open report of the same category nearby can be followed instead", async () => {
  const server = createApiServer();
  const { id } = server.reports.add({ category: "pothole" });
  await renderApp({ server, route: NEW_REPORT });
  fireEvent.press(await screen.findByRole("radio", { name: "Pothole" }));

  fireEvent.press(await screen.findByRole("button", { name: "Follow" }));

  await waitFor(() => expect(server.reports.records.get(id)?.isFollowing).toBe(true));
});

test("similar reports are the open ones of the category within 100 m of the pin", async () => {
  const { server } = await renderApp({ route: NEW_REPORT });

  fireEvent.press(await screen.findByRole("radio", { name: "Pothole" }));

  await waitFor(() =>
    expect(server.getRequests("GET /reports").map(({ query }) => query.toString())).toContain(
      "lat=23.7925&lng=90.4078&radius=100&category=pothole" +
        "&status=submitted&status=acknowledged&status=assigned&status=in_progress",
    ),
  );
});

test("a similar report does not block sending", async () => {
  const server = createApiServer();
  server.reports.add({ category: "pothole" });
  await renderApp({ server, route: NEW_REPORT });
  await fillForm();
  await screen.findByText("1 similar report here");

  await pressSend();

  expect(await waitForSentReport(server)).toHaveLength(2);
});

test("nearby reports of the same category are counted beside Send", async () => {
  const server = createApiServer();
  server.reports.add({ category: "pothole" });
  await renderApp({ server, route: NEW_REPORT });

  fireEvent.press(await screen.findByRole("radio", { name: "Pothole" }));

  expect(await screen.findByText("1 similar report here")).toBeOnTheScreen();
});

test("Home offers to continue a report that was left unfinished", async () => {
  await renderApp({ route: NEW_REPORT });
  await fillForm();
  await act(async () => {});
  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  fireEvent.press(await screen.findByRole("button", { name: "Continue" }));

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue(DESCRIPTION);
});

test("Home stops offering a draft once it is sent", async () => {
  const app = await renderApp({ route: NEW_REPORT, isOnline: false });
  await fillForm();
  await act(async () => {});
  await app.restart();
  fireEvent.press(await screen.findByRole("button", { name: "Continue" }));
  await screen.findByText("Your draft is back");
  await pressSend();
  await screen.findByText("Waiting to send");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  await screen.findByText("1 item waiting to send");
  await waitFor(() => expect(screen.queryByText("Unfinished report")).toBeNull());
});

test("the Outbox tab's label includes its badge count", async () => {
  await renderApp({ route: NEW_REPORT, user: { role: "field" }, isOnline: false });
  await sendReport();
  await screen.findByText("Waiting to send");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByRole("tab", { name: "Outbox, 1 waiting" })).toBeOnTheScreen();
});

test("a refusal is explained in the user's language", async () => {
  const server = createApiServer();
  server.injectFault("POST /reports", { type: "status", status: 429, code: "daily_limit_reached" });
  await renderApp({ server, route: NEW_REPORT });

  await sendReport();

  expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
});

test("a refused report can be edited and sent again", async () => {
  const server = createApiServer();
  server.injectFault("POST /reports", { type: "status", status: 400, code: "invalid_input" }, 1);
  await renderApp({ server, route: NEW_REPORT });
  await sendReport();
  fireEvent.press(await screen.findByRole("button", { name: "Edit" }));

  fireEvent.changeText(await screen.findByDisplayValue(DESCRIPTION), "A corrected description");
  await pressSend();

  expect(await waitForSentReport(server)).toMatchObject([
    { description: "A corrected description" },
  ]);
});

test("an unsent report is listed in My Reports", async () => {
  const app = await renderApp({ route: NEW_REPORT, isOnline: false });
  await sendReport();
  await screen.findByText("Waiting to send");

  await app.restart({ name: "MyReports" });

  expect(await screen.findByRole("button", { name: /Waiting to send/ })).toBeOnTheScreen();
});
