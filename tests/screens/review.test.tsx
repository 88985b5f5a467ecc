import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import {
  buildSurveyResponse,
  buildSurveyTemplate,
} from "@/dev/api-server/routes/fieldwork-records";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { AUDITOR, createReviewServer, SUPERVISOR } from "@/tests/support/review";
import type { Schemas, User } from "@/types/api";

type UpdateFields = Partial<Schemas["FieldUpdate"]>;

async function openFirstInQueue(...taskTitles: string[]) {
  const server = createReviewServer();
  taskTitles.forEach((taskTitle) =>
    server.fieldwork.addUpdate({ taskTitle, note: `${taskTitle} note` }),
  );
  const route = { name: "Review", params: { section: "fieldwork" } } as const;
  await renderApp({ server, user: SUPERVISOR, route });
  await pressButton(new RegExp(`^${taskTitles[0]}`));
}

async function openUpdate(user: Partial<User>, fields: UpdateFields = {}) {
  const server = createReviewServer();
  addAssetRoutes(server.addRoute, [buildAsset()]);
  const updateId = server.fieldwork.addUpdate(fields).id;
  const app = await renderApp({
    server,
    user,
    route: { name: "UpdateReview", params: { updateId } },
  });
  await screen.findByRole("heading", { name: "Details" });
  return app;
}

async function approveInSheet(label = "Approve") {
  await pressButton("Approve");
  await pressButton(label);
}

test("an update from the queue shows its position", async () => {
  await openFirstInQueue("Borehole", "Tank");

  expect(await screen.findByText("1 of 2")).toBeOnTheScreen();
});

test("a decision opens the next item", async () => {
  await openFirstInQueue("Borehole", "Tank");

  await approveInSheet();

  expect(await screen.findByText("Tank note")).toBeOnTheScreen();
});

test("a decision's toast names the item that was decided", async () => {
  await openFirstInQueue("Borehole", "Tank");

  await approveInSheet();

  expect(await screen.findByText("Approved · Borehole")).toBeOnTheScreen();
});

test("an item can be skipped without a decision", async () => {
  await openFirstInQueue("Borehole", "Tank");

  await pressButton("Skip to the next one");

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

test("the item after the last loaded one comes from the next page", async () => {
  const server = createReviewServer();
  for (let minute = 10; minute <= 30; minute += 1) {
    const syncedAt = `2027-01-10T04:${minute}:00Z`;
    server.fieldwork.addUpdate({ syncedAt, note: `Received at 4:${minute}` });
  }
  const route = { name: "UpdateReview", params: { updateId: "update-20", queue: {} } } as const;
  await renderApp({ server, user: SUPERVISOR, route });
  await screen.findByText("20 of 21");
  await waitFor(() => expect(server.getRequests("GET /review/submissions")).toHaveLength(2));

  await pressButton("Skip to the next one");

  expect(await screen.findByText("Received at 4:30")).toBeOnTheScreen();
});

test("a preset comment returns an off-site update in two taps", async () => {
  const { server } = await openUpdate(SUPERVISOR, { flags: ["off_site"] });
  await pressButton("Return");

  await pressButton("Do it again at the site, with GPS on.");

  await screen.findByText(/^Returned for correction/);
  expect(server.getRequests("POST /updates/update-1/return")[0]?.body).toEqual({
    comment: "Do it again at the site, with GPS on.",
  });
});

test("the last decision returns to the empty queue", async () => {
  await openFirstInQueue("Borehole");

  await approveInSheet();

  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});

test("the approval sheet repeats the progress that it approves", async () => {
  await openUpdate(SUPERVISOR, { progressPct: 55, packageName: "Boreholes" });
  const countBefore = screen.getAllByText("55%").length;

  await pressButton("Approve");

  expect(screen.getAllByText("55%")).toHaveLength(countBefore + 1);
});

test("the map leaves room for the pin of a photo taken north of the site", async () => {
  await openUpdate(SUPERVISOR, { targetLat: 23.79, photoLat: 23.7945 });

  const { lat, latDelta } = screen.getByTestId("map").props.region;

  expect((lat + latDelta / 2 - 23.7945) / latDelta).toBeGreaterThan(0.3);
});

test("a comment of only spaces is not sent", async () => {
  const { server } = await openUpdate(SUPERVISOR);
  await pressButton("Return");
  fireEvent.changeText(screen.getByLabelText("Comment"), "   ");

  await pressButton("Return");

  expect(screen.getByText("Write what should be corrected.")).toBeOnTheScreen();
  expect(server.getRequests("POST /updates/update-1/return")).toEqual([]);
});

test.each([
  ["Approve and mark fixed", true],
  ["Approve only", false],
])("on a citizen report, %s sends marksReportFixed=%s", async (label, marksReportFixed) => {
  const { server } = await openUpdate(SUPERVISOR, { reportId: "r", reportStatus: "in_progress" });

  await approveInSheet(label);

  await screen.findByText(/^Approved/);
  expect(server.getRequests("POST /updates/update-1/approve")[0]?.body).toEqual({
    marksReportFixed,
  });
});

test("a lost race shows the colleague's decision", async () => {
  const { server } = await openUpdate(SUPERVISOR);
  server.fieldwork.addUpdate({
    id: "update-1",
    reviewStatus: "returned",
    reviewedByName: "Zone manager",
    reviewedAt: "2027-01-10T04:00:00Z",
  });
  server.injectFault("POST /updates/update-1/approve", {
    type: "status",
    status: 409,
    code: "already_reviewed",
    params: { status: "returned" },
  });

  await approveInSheet();

  expect(await screen.findByText(/This was already decided/)).toBeOnTheScreen();
  expect(await screen.findByText("Returned by Zone manager")).toBeOnTheScreen();
});

test("a manager reopens an approved update with a reason", async () => {
  const { server } = await openUpdate({ role: "manager" }, { reviewStatus: "approved" });
  await pressButton("Reopen");
  fireEvent.changeText(screen.getByLabelText("Reason"), "Wrong site");

  await pressButton("Reopen");

  await waitFor(() =>
    expect(server.getRequests("POST /updates/update-1/reopen")[0]?.body).toEqual({
      reason: "Wrong site",
    }),
  );
});

test.each<[string, Partial<User>, UpdateFields]>([
  ["an auditor", AUDITOR, {}],
  ["an auditor, on an approved update,", AUDITOR, { reviewStatus: "approved" }],
  ["a supervisor, on an approved update,", SUPERVISOR, { reviewStatus: "approved" }],
  ["the submitter", { ...SUPERVISOR, id: "submitter" }, {}],
  ["field staff", { role: "field" }, {}],
])("%s sees no decision", async (_, user, fields) => {
  await openUpdate(user, fields);

  expect(screen.queryByRole("button", { name: /^(Approve|Return|Reopen)$/ })).toBeNull();
});

test("a contractor gets no link to someone else's task", async () => {
  await openUpdate({ role: "field", isContractor: true }, { taskId: "task-1" });

  expect(screen.queryByRole("button", { name: /^Task/ })).toBeNull();
});

describe("a returned submission with no task", () => {
  const SUBMITTER = { id: "submitter", role: "field", agencyId: "north" } as const;
  const RETURNED = { reviewStatus: "returned", assetId: "asset-1" } as const;

  test("opens its correction with the returned note", async () => {
    await openUpdate(SUBMITTER, { ...RETURNED, note: "Handle replaced." });

    await pressButton("Correct and resubmit");

    expect(await screen.findByDisplayValue("Handle replaced.")).toBeOnTheScreen();
  });

  test("links to its correction once that has arrived", async () => {
    await openUpdate(SUBMITTER, { ...RETURNED, supersededById: "update-2" });

    expect(screen.getByRole("button", { name: "The corrected version" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Correct and resubmit" })).toBeNull();
  });

  test("is superseded by a survey that starts from its answers", async () => {
    const server = createReviewServer();
    const template = buildSurveyTemplate([{ key: "remarks", type: "text" }]);
    const response = buildSurveyResponse({ ...RETURNED, template, answers: { remarks: "Dry" } });
    addAssetRoutes(server.addRoute, [buildAsset()]);
    server.fieldwork.surveyTemplates.push(template);
    server.fieldwork.surveyResponses.set(response.id, response);
    const route = { name: "SurveyResponseReview", params: { responseId: response.id } } as const;
    await renderApp({ server, user: SUBMITTER, route });

    await pressButton("Correct and resubmit");
    await pressButton("Submit survey");

    await waitFor(() =>
      expect(server.getRequests("POST /survey-responses")[0]?.body).toMatchObject({
        supersedesId: response.id,
        answers: { remarks: "Dry" },
      }),
    );
  });
});

test.each<[string, Partial<User>, string]>([
  ["a supervisor's Review tab counts the work", SUPERVISOR, "Review, 1 waiting"],
  ["an auditor's Review tab has no count", AUDITOR, "Review"],
])("%s", async (_, user, expectedName) => {
  const server = createReviewServer();
  const counts = { pending: 1, fieldUpdate: 1, surveyResponse: 0, flagged: 0 };
  server.addRoute("GET", "/review/counts", () => counts);
  await renderApp({ server, user, route: { name: "Review" } });
  await screen.findByText("Field work · 1");

  fireEvent.press(screen.getByRole("tab", { name: "More" }));

  expect(await screen.findByRole("tab", { name: expectedName })).toBeOnTheScreen();
});
