import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { buildUpdate } from "@/dev/api-server/routes/fieldwork-records";
import { NORTH_LOCATION } from "@/dev/demo-locations";
import { device, imagePickerModule } from "@/tests/support/device";
import { takePhoto, getSentBody, editFailedItem } from "@/tests/support/field-forms";
import { renderWithTask } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import type { Task } from "@/types/fieldwork";

const UPDATE_ROUTE = { name: "FieldUpdate", params: { taskId: "task-1" } } as const;

const LOCATION_500_M_NORTH = { ...NORTH_LOCATION, lat: 23.796997 };

const renderForm = (task: Partial<Task> = {}) => renderWithTask(task, { route: UPDATE_ROUTE });

test("sends the position of the capture, not of the submit", async () => {
  const { server } = await renderForm();
  await takePhoto();
  device.position = LOCATION_500_M_NORTH;

  await pressButton("Increase progress");
  await pressButton("Submit update");

  expect(await getSentBody(server, "POST /updates")).toMatchObject({
    taskId: "task-1",
    photoLat: 23.7925,
    progressPct: 41,
  });
});

test("warns about being off-site and weak GPS, and still submits", async () => {
  device.position = { ...LOCATION_500_M_NORTH, accuracyM: 140 };
  const { server } = await renderForm();
  await takePhoto();

  expect(screen.getByText(/Taken 500 m from the site. The limit is 200 m./)).toBeOnTheScreen();
  expect(screen.getByText("Weak GPS")).toBeOnTheScreen();
  await pressButton("Submit update");
  expect(await getSentBody(server, "POST /updates")).toMatchObject({ accuracyM: 140 });
});

test("shows the distance to the site before the photo is taken", async () => {
  device.position = LOCATION_500_M_NORTH;

  await renderForm();

  const cameraTile = await screen.findByRole("button", { name: /^Take photo/ });
  expect(await within(cameraTile).findByText("500 m away")).toBeOnTheScreen();
});

test("takes its photo from the camera, and offers no gallery", async () => {
  imagePickerModule.launchImageLibraryAsync.mockClear();
  await renderForm();

  await takePhoto();

  expect(imagePickerModule.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(screen.queryByRole("button", { name: "Gallery" })).toBeNull();
});

test("stamps the photo with the submitter", async () => {
  await renderForm();

  await takePhoto();

  expect(screen.getByText(/\d:\d\d · Field engineer$/)).toBeOnTheScreen();
});

test.each([
  [0, "Decrease progress"],
  [100, "Increase progress"],
])("at %d percent, %s is disabled", async (packageProgressPct, name) => {
  await renderForm({ packageProgressPct });

  expect(await screen.findByRole("button", { name })).toBeDisabled();
});

test("cannot be submitted without a photo", async () => {
  await renderForm();

  await pressButton("Submit update");

  expect(await screen.findByText("Take a photo of the work.")).toBeOnTheScreen();
});

test("cannot be submitted while a retaken photo is on its way", async () => {
  await renderForm();
  await takePhoto();
  imagePickerModule.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));

  await pressButton("Retake photo");

  expect(screen.getByRole("button", { name: "Submit update" })).toBeDisabled();
});

test("does not take a late GPS fix for a photo that had none", async () => {
  device.position = null;
  await renderForm();
  await pressButton(/^Take photo/);
  await screen.findByText("This photo has no GPS position");
  device.position = NORTH_LOCATION;

  await pressButton("Submit update");

  expect(await screen.findByText("An update cannot be sent without GPS.")).toBeOnTheScreen();
});

test.each(["cameraPermission", "locationPermission"] as const)(
  "offers Open Settings when %s is blocked",
  async (permission) => {
    device[permission].setState("blocked");
    const { adapters } = await renderForm();

    await pressButton("Open Settings");

    expect(adapters.system.openSettingsCount).toBe(1);
  },
);

test.each(["cameraPermission", "locationPermission"] as const)(
  "asks again after a one-time %s has expired",
  async (permission) => {
    device[permission].setState("denied", "granted");
    await renderForm();

    await pressButton(/^Take photo/);

    expect(await screen.findByText("23.79250, 90.40780 · ±8 m")).toBeOnTheScreen();
  },
);

test("offers Open Settings after the camera prompt is refused", async () => {
  device.cameraPermission.setState("undetermined", "denied");
  await renderForm();

  await pressButton(/^Take photo/);

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("restores its stamped photo and note after a restart with no network", async () => {
  const app = await renderForm();
  await takePhoto();
  fireEvent.changeText(screen.getByLabelText("Note"), "Casing installed");
  await app.setOnline(false);

  await app.restart(UPDATE_ROUTE);

  expect(await screen.findByDisplayValue("Casing installed")).toBeOnTheScreen();
  expect(screen.getByText("23.79250, 90.40780 · ±8 m")).toBeOnTheScreen();
});

test("reopens after process death with the photo, stamped where the camera opened", async () => {
  const app = await renderForm();
  await screen.findByText("Package progress");
  await act(async () => {});
  imagePickerModule.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await pressButton(/^Take photo/);
  await waitFor(() => expect(imagePickerModule.launchCameraAsync).toHaveBeenCalled());
  const pendingResult = { canceled: false, assets: [{ uri: "file:///cache/pending.jpg" }] };
  (imagePickerModule.getPendingResultAsync as jest.Mock).mockResolvedValueOnce(pendingResult);
  device.position = LOCATION_500_M_NORTH;

  await app.restart();

  expect(await screen.findByText("23.79250, 90.40780 · ±8 m")).toBeOnTheScreen();
});

test("cannot be submitted while a photo is recovered after process death", async () => {
  const app = await renderForm();
  await takePhoto();
  imagePickerModule.launchCameraAsync.mockClear().mockReturnValueOnce(new Promise(() => {}));
  await pressButton("Retake photo");
  await waitFor(() => expect(imagePickerModule.launchCameraAsync).toHaveBeenCalled());
  imagePickerModule.getPendingResultAsync.mockReturnValueOnce(new Promise(() => {}));

  await app.restart();

  const submitButton = await screen.findByRole("button", { name: "Submit update" });
  await waitFor(() => expect(submitButton).toBeDisabled());
});

test("shows its task as submitted while it waits offline", async () => {
  const app = await renderForm();
  await takePhoto();
  await app.setOnline(false);

  await pressButton("Submit update");

  expect(await screen.findByRole("heading", { name: "Submitted" })).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
});

test("stays open and submits after its task is taken away", async () => {
  const { server, services } = await renderForm();
  await takePhoto();
  server.fieldwork.tasks.clear();
  await act(() => services.queryClient.invalidateQueries());

  await pressButton("Submit update");

  expect(await getSentBody(server, "POST /updates")).toMatchObject({ taskId: "task-1" });
});

test("resubmits a returned update as a new record that supersedes it", async () => {
  const returned = buildUpdate({
    id: "returned",
    reviewStatus: "returned",
    reviewComment: "Too dark.",
  });
  const { server } = await renderForm({ status: "returned", updates: [returned] });
  await takePhoto();

  await pressButton("Submit update");

  expect(await getSentBody(server, "POST /updates")).toMatchObject({
    supersedesId: "returned",
    progressPct: 55,
  });
});

test("starts from the progress of the update that awaits review", async () => {
  await renderForm({ updates: [buildUpdate({ progressPct: 55 })] });

  expect(await screen.findByText("55%")).toBeOnTheScreen();
});

test("does not answer a return again while its correction waits offline", async () => {
  const returned = buildUpdate({ reviewStatus: "returned", reviewComment: "Too dark." });
  const app = await renderForm({ status: "returned", updates: [returned] });
  await takePhoto();
  await app.setOnline(false);
  await pressButton("Submit update");
  await screen.findByText("Waiting to send");

  await app.openScreen(UPDATE_ROUTE);

  await screen.findByText("Package progress");
  expect(screen.queryByText("Too dark.")).toBeNull();
});

test("marks its task as a draft when it is left with a photo", async () => {
  await renderForm();
  await takePhoto();

  await pressButton("Back");

  expect(await screen.findByText("Draft, not submitted")).toBeOnTheScreen();
});

test("sends a component's condition for a task on an asset", async () => {
  const asset = {
    id: "asset-1",
    name: "Tubewell",
    components: [{ id: "handle", name: "Handle" }],
  };
  const { server } = await renderForm({ asset });
  await takePhoto();

  fireEvent.press(screen.getByRole("radio", { name: "Broken" }));
  await pressButton(/^Condition of/);
  fireEvent.press(await screen.findByRole("radio", { name: "Handle" }));
  await pressButton("Submit update");

  expect(await getSentBody(server, "POST /updates")).toMatchObject({
    componentId: "handle",
    condition: "broken",
  });
});

test("keeps its stamps when a refused update is edited", async () => {
  const app = await renderForm();
  app.server.injectFault("POST /updates", { type: "status", status: 400 }, 1);
  await takePhoto();
  await pressButton("Submit update");
  const refusedBody = await getSentBody(app.server, "POST /updates");
  device.position = LOCATION_500_M_NORTH;

  await editFailedItem(app);
  fireEvent.changeText(await screen.findByLabelText("Note"), "Corrected");
  await pressButton("Submit update");

  expect(await getSentBody(app.server, "POST /updates", 1)).toEqual({
    ...refusedBody,
    note: "Corrected",
  });
});
