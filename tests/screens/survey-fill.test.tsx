import { act, fireEvent, screen } from "@testing-library/react-native";

import { HttpError } from "@/dev/api-server/http";
import {
  buildSurveyResponse,
  buildSurveyTemplate,
} from "@/dev/api-server/routes/fieldwork-records";
import { NORTH_LOCATION } from "@/dev/demo-locations";
import { imagePickerModule } from "@/tests/support/device";
import { takePhoto, getSentBody, editFailedItem } from "@/tests/support/field-forms";
import { renderWithTask } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import type { Task } from "@/types/fieldwork";

const SURVEY_ROUTE = { name: "SurveyFill", params: { taskId: "task-1" } } as const;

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

test("cannot be submitted while a photo is being added", async () => {
  await renderForm();
  await enterHouseholds("4");
  const submitButton = screen.getByRole("button", { name: "Submit survey" });
  imagePickerModule.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));

  await pressButton(/^Take photo/);

  expect(submitButton).toBeDisabled();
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
