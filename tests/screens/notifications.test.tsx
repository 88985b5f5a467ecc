import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/app/navigation/navigation-ref";
import { createApiServer } from "@/dev/api-server/server";
import { getAppServices } from "@/services/app-services";
import { runBackgroundJobs } from "@/services/background-jobs";
import { createTestAdapters, type TestAdapters } from "@/tests/support/create-test-adapters";
import { renderWithTask, STAFF } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { buildReportContent } from "@/tests/support/sync-harness";

const DESCRIPTION = "Deep pothole at the school gate";
const inboxRoute = { name: "Notifications" } as const;
const reportRoute = { name: "ReportDetail", params: { reportId: "report-1" } } as const;

function createPhone(permission: "granted" | "blocked" | "undetermined" = "granted") {
  const server = createApiServer();
  const report = server.reports.add({ id: "report-1", description: DESCRIPTION });
  const adapters = createTestAdapters(server.network);
  adapters.localNotifications.permission.setState(permission);
  return { server, adapters, report };
}

async function acceptSocket({ sockets }: TestAdapters, attemptCount = 1) {
  await waitFor(() => expect(sockets.opened).toHaveLength(attemptCount));
  await act(async () => sockets.getLatest().accept());
}

function receiveEvent({ sockets }: TestAdapters, event: object) {
  return act(async () => sockets.getLatest().receive(event));
}

const listAlertTitles = ({ localNotifications }: TestAdapters) =>
  localNotifications.shown.map(({ title }) => title);

describe("inbox", () => {
  test("explains an empty inbox", async () => {
    await renderApp({ route: inboxRoute });

    expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
  });

  test("a row opens its report and becomes read", async () => {
    const phone = createPhone();
    phone.server.notifications.add();
    await renderApp(phone);
    fireEvent.press(await screen.findByRole("button", { name: "Notifications, 1 unread" }));

    fireEvent.press(await screen.findByRole("button", { name: /Report fixed/ }));

    expect(await screen.findByRole("button", { name: /Follow/ })).toBeOnTheScreen();
    expect(phone.server.getRequests("POST /notifications/read")[0]?.body).toEqual({
      ids: ["notification-1"],
    });
  });

  test("Mark all as read clears every unread mark", async () => {
    const phone = createPhone();
    phone.server.notifications.add();
    phone.server.notifications.add();
    await renderApp({ ...phone, route: inboxRoute });
    expect(await screen.findAllByText("New")).toHaveLength(2);

    fireEvent.press(await screen.findByRole("button", { name: "Mark all as read" }));

    await waitFor(() => expect(screen.queryAllByText("New").length).toBe(0));
  });

  test("Turn on asks for the permission and removes the notice", async () => {
    await renderApp({ ...createPhone("undetermined"), route: inboxRoute });

    fireEvent.press(await screen.findByRole("button", { name: "Turn on" }));

    await waitFor(() => expect(screen.queryAllByText("Alerts are off").length).toBe(0));
  });
});

describe("live updates", () => {
  test("a change event refreshes the open report", async () => {
    const phone = createPhone();
    await renderApp({ ...phone, route: reportRoute });
    await acceptSocket(phone.adapters);
    await screen.findByRole("button", { name: /Follow/ });
    phone.report.description = "The pothole has been patched";

    await receiveEvent(phone.adapters, { type: "change", entityType: "public_report", id: "x" });

    expect(await screen.findByText("The pothole has been patched")).toBeOnTheScreen();
  });

  test("a change to one of the user's tasks refreshes the task list", async () => {
    const { server, adapters } = await renderWithTask();
    await acceptSocket(adapters);
    await screen.findByText("Borehole to 120 m");
    server.fieldwork.addTask({ id: "task-1", title: "Borehole to 150 m", assigneeId: STAFF.id });

    await receiveEvent(adapters, { type: "change", entityType: "task", id: "task-1" });

    expect(await screen.findByText("Borehole to 150 m")).toBeOnTheScreen();
  });

  test("a notification brings a new task into the task list", async () => {
    const { server, adapters } = await renderWithTask();
    await acceptSocket(adapters);
    await screen.findByText("Borehole to 120 m");
    server.fieldwork.addTask({ title: "Paint the tank", assigneeId: STAFF.id });

    await receiveEvent(adapters, { type: "notification", id: "notification-1" });

    expect(await screen.findByText("Paint the tank")).toBeOnTheScreen();
  });

  test("a reconnect refetches what changed meanwhile", async () => {
    const phone = createPhone();
    await renderApp({ ...phone, route: inboxRoute });
    await acceptSocket(phone.adapters);
    await screen.findByText("No notifications yet");

    phone.adapters.sockets.getLatest().closeFromServer(1006);
    phone.server.notifications.add();
    await acceptSocket(phone.adapters, 2);

    expect(await screen.findByText("Report fixed")).toBeOnTheScreen();
  });
});

describe("push", () => {
  const notificationEvent = { type: "notification", id: "notification-1" };

  test("a live notification shows one alert, which the background task does not repeat", async () => {
    const phone = createPhone();
    const { services } = await renderApp(phone);
    await acceptSocket(phone.adapters);
    phone.server.notifications.add();

    await receiveEvent(phone.adapters, notificationEvent);
    await act(() => runBackgroundJobs(services));

    expect(listAlertTitles(phone.adapters)).toEqual(["Report fixed"]);
  });

  test("the background task shows at most five alerts with no screen mounted", async () => {
    const { server, adapters } = createPhone();
    for (let index = 0; index < 7; index += 1) server.notifications.add();

    await runBackgroundJobs(getAppServices(adapters));

    expect(adapters.localNotifications.shown.map(({ id }) => id.at(-1)).join("")).toBe("34567");
  });

  test("a message appears as a toast while alerts are off", async () => {
    const phone = createPhone("blocked");
    await renderApp(phone);

    await act(() => phone.adapters.pushFake.emitReportFixed("report-1"));

    expect(await screen.findByText("Report fixed")).toBeOnTheScreen();
    expect(listAlertTitles(phone.adapters)).toEqual([]);
  });

  test("the tap that launches the app opens the report", async () => {
    const phone = createPhone();
    phone.adapters.localNotifications.tap("nojor://reports/report-1");

    await renderApp(phone);

    expect(await screen.findByRole("button", { name: /Follow/ })).toBeOnTheScreen();
  });

  test.each([
    ["sheet", "Flag this report"],
    ["photo", "Photo 1 of 1"],
  ])("a tapped alert closes an open %s", async (_overlay, buttonName) => {
    const phone = createPhone();
    phone.report.photoUrls = ["http://api.test/media/photo-1.jpg"];
    await renderApp({ ...phone, route: reportRoute });
    await pressButton(buttonName);
    await screen.findByRole("button", { name: "Close" });

    await act(async () => phone.adapters.localNotifications.tap("nojor://reports/report-2"));

    await screen.findByText("Not found");
    expect(screen.queryByLabelText("Close", { includeHiddenElements: true })).toBeNull();
  });

  test.each([
    ["task", { taskId: "task-1" }, "TaskDetail", { taskId: "task-1" }],
    [
      "update",
      { submissionType: "field_update", submissionId: "update-1" },
      "UpdateReview",
      { updateId: "update-1" },
    ],
    [
      "survey response",
      { submissionType: "survey_response", submissionId: "response-1" },
      "SurveyResponseReview",
      { responseId: "response-1" },
    ],
  ] as const)("a tapped alert opens its %s", async (_record, params, name, expectedParams) => {
    const phone = createPhone();
    phone.server.notifications.add({ type: "submission_returned", params });
    const { services } = await renderApp({ ...phone, user: STAFF });
    await act(() => services.inboxPushService.fetchMessages());
    const { localNotifications } = phone.adapters;

    await act(async () => localNotifications.tap(localNotifications.shown[0]?.url ?? ""));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: expectedParams });
  });

  test.each([
    ["granted", expect.stringMatching(/^[\w-]{21}$/)],
    ["blocked", null],
  ] as const)("Follow works with the permission %s", async (permission, pushToken) => {
    const phone = createPhone(permission);
    await renderApp({ ...phone, route: reportRoute });

    fireEvent.press(await screen.findByRole("button", { name: /Follow/ }));

    await waitFor(() =>
      expect(phone.server.getRequests("PUT /reports/report-1/follow")[0]?.body).toEqual({
        pushToken,
      }),
    );
  });

  test("a delivered report's follow gets the push token", async () => {
    const phone = createPhone("undetermined");
    const { services } = await renderApp(phone);
    await phone.adapters.photoFiles.save("file:///cache/photo.jpg", "photo-1.jpg");

    await act(() => services.outbox.submit({ ...buildReportContent(), id: "sent", ownerId: null }));

    await waitFor(() =>
      expect(phone.server.getRequests("PUT /reports/sent/follow")[0]?.body).toEqual({
        pushToken: expect.any(String),
      }),
    );
  });
});
