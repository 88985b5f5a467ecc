import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { HttpError } from "@/dev/api-server/http";
import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import {
  buildSurveyResponse,
  buildSurveyTemplate,
  buildUpdate,
} from "@/dev/api-server/routes/fieldwork-records";
import { createApiServer, type ApiServer } from "@/dev/api-server/server";
import { NORTH_LOCATION } from "@/dev/demo-locations";
import { device, imagePickerModule } from "@/tests/support/device";
import { renderWithTask, STAFF } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import type { User } from "@/types/api";
import type { Task } from "@/types/fieldwork";

const UPDATE_ROUTE = { name: "FieldUpdate", params: { taskId: "task-1" } } as const;
const SURVEY_ROUTE = { name: "SurveyFill", params: { taskId: "task-1" } } as const;
const LOCATION_500_M_NORTH = { ...NORTH_LOCATION, lat: 23.796997 };
const STAMP_PATTERN = /^23\.\d{5}, 90\.\d{5} · ±\d+ m$/;

async function takePhoto() {
  await pressButton(/^Take photo/);
  await screen.findByText(STAMP_PATTERN);
}

async function getSentBody(server: ApiServer, endpoint: string, index = 0) {
  await waitFor(() => expect(server.getRequests(endpoint).length).toBeGreaterThan(index));
  return server.getRequests(endpoint)[index]?.body as Record<string, unknown>;
}

async function editFailedItem(app: Awaited<ReturnType<typeof renderWithTask>>) {
  await app.openScreen({ name: "Outbox" });
  await pressButton("Edit");
}

describe("Field Update", () => {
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

  test("cannot be submitted without a photo", async () => {
    await renderForm();

    await pressButton("Submit update");

    expect(await screen.findByText("Take a photo of the work.")).toBeOnTheScreen();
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
});

describe("Survey Fill", () => {
  const template = buildSurveyTemplate([
    { key: "households", type: "number", required: true, labelBn: "পরিবার" },
    { key: "remarks", type: "text" },
    { key: "platform", type: "choice", options: ["Good", "Poor"], optionsBn: ["ভালো", "খারাপ"] },
    { key: "tested_on", type: "date" },
    { key: "photo", type: "photo" },
    { key: "location", type: "gps" },
  ]);
  const renderForm = (task: Partial<Task> = {}) =>
    renderWithTask({ surveyTemplate: template, ...task }, { route: SURVEY_ROUTE });
  const enterHouseholds = async (text: string) =>
    fireEvent.changeText(await screen.findByLabelText("households"), text);

  test("sends an answer of each of the six types", async () => {
    const { server } = await renderForm();
    await enterHouseholds("০");
    fireEvent.changeText(screen.getByLabelText("remarks"), "Cracked");
    fireEvent.press(screen.getByRole("radio", { name: "Poor" }));
    await pressButton(/^tested_on/);
    fireEvent(screen.getByTestId("date-picker"), "select", new Date(2026, 11, 1));
    await takePhoto();
    await pressButton("Record my position");
    await screen.findByText("6 of 6 answered");

    await pressButton("Submit survey");

    expect((await getSentBody(server, "POST /survey-responses")).answers).toEqual({
      households: 0,
      remarks: "Cracked",
      platform: "Poor",
      tested_on: "2026-12-01",
      photo: expect.stringMatching(/^http:\/\/api\.test\/media\//),
      location: { ...NORTH_LOCATION, accuracyM: 8, isMocked: false },
    });
  });

  test("names an invalid answer and keeps the rest", async () => {
    await renderForm();
    await enterHouseholds("many");
    fireEvent.changeText(screen.getByLabelText("remarks"), "Cracked");

    await pressButton("Submit survey");

    expect(await screen.findByText("Enter a number, such as 12 or 3.5.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Cracked")).toBeOnTheScreen();
  });

  test("finishes a draft in the version that it was started in", async () => {
    const app = await renderForm();
    await enterHouseholds("34");
    const newVersion = buildSurveyTemplate([{ key: "depth", type: "number" }], {
      id: "template-2",
      version: 2,
    });
    app.server.fieldwork.addTask({
      id: "task-1",
      assigneeId: app.user?.id,
      surveyTemplate: newVersion,
    });
    await act(() => app.services.queryClient.invalidateQueries());
    await app.restart(SURVEY_ROUTE);

    await pressButton("Submit survey");

    expect(await getSentBody(app.server, "POST /survey-responses")).toMatchObject({
      templateId: "template-1",
      answers: { households: 34 },
    });
  });

  test("starts a correction from the returned answers", async () => {
    const returned = buildSurveyResponse({
      reviewStatus: "returned",
      reviewComment: "Count again.",
      answers: { households: 34 },
    });
    await renderForm({ surveyResponses: [returned] });

    expect(await screen.findByDisplayValue("34")).toBeOnTheScreen();
    expect(screen.getByText("Count again.")).toBeOnTheScreen();
  });

  test("marks the answer that the server refused", async () => {
    const app = await renderForm();
    const fields = { "answers.households": ["max_value"] };
    app.server.addRoute("POST", "/survey-responses", () => {
      throw new HttpError(400, "invalid_input", fields);
    });
    await enterHouseholds("34");
    await pressButton("Submit survey");
    await getSentBody(app.server, "POST /survey-responses");

    await editFailedItem(app);

    expect(await screen.findByText(/This answer was not accepted/)).toBeOnTheScreen();
  });

  test("shows Bangla labels and options", async () => {
    await renderWithTask(
      { surveyTemplate: template },
      { route: SURVEY_ROUTE, preferences: { language: "bn" } },
    );

    expect(await screen.findByLabelText("পরিবার")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "খারাপ" })).toBeOnTheScreen();
  });
});

describe("Asset Detail", () => {
  async function renderAsset(user: Partial<User> = STAFF) {
    const server = createApiServer();
    addAssetRoutes(server.addRoute, [buildAsset()]);
    server.fieldwork.addUpdate({ packageName: null, assetName: "School pump", condition: "poor" });
    server.fieldwork.surveyTemplates.push(buildSurveyTemplate([{ key: "remarks", type: "text" }]));
    await renderApp({
      server,
      user,
      route: { name: "AssetDetail", params: { assetId: "asset-1" } },
    });
    return server;
  }

  test("sends an update that belongs to the asset and to no task", async () => {
    const server = await renderAsset();
    await pressButton("Add field update");
    await takePhoto();

    await pressButton("Submit update");

    expect(await getSentBody(server, "POST /updates")).toMatchObject({
      assetId: "asset-1",
      taskId: null,
    });
  });

  test("sends a survey that is chosen there", async () => {
    const server = await renderAsset();
    await pressButton("Fill in a survey");
    fireEvent.press(await screen.findByRole("radio", { name: /Tubewell inspection/ }));

    await pressButton("Submit survey");

    expect(await getSentBody(server, "POST /survey-responses")).toMatchObject({
      assetId: "asset-1",
      templateId: "template-1",
    });
  });

  test("shows an auditor past updates and no write control", async () => {
    await renderAsset({ ...STAFF, role: "manager", isReadOnly: true });

    expect(await screen.findByText("School pump · Poor")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Add field update|Fill in a survey/ })).toBeNull();
  });

  test("requests no updates for the staff of another agency", async () => {
    const server = await renderAsset({ ...STAFF, agencyId: "south" });

    await screen.findByText("School pump");
    expect(server.getRequests("GET /updates")).toEqual([]);
  });
});
