import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import { buildUpdate } from "@/dev/api-server/routes/fieldwork-records";
import { createApiServer } from "@/dev/api-server/server";
import { runBackgroundJobs } from "@/services/background-jobs";
import { renderWithTask, STAFF, SUPERVISOR } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { createReviewServer } from "@/tests/support/review";
import { scrollList } from "@/tests/support/scroll-list";

const DETAIL_ROUTE = { name: "TaskDetail", params: { taskId: "task-1" } } as const;
const AUDITOR = { ...SUPERVISOR, role: "manager", isReadOnly: true } as const;

async function chooseOption(fieldName: RegExp, optionName: RegExp) {
  await pressButton(fieldName);
  const option = await screen.findByRole("radio", { name: optionName });
  await act(async () => fireEvent.press(option));
}

function createServerWithStaff() {
  const server = createApiServer();
  const member = {
    id: "assistant",
    name: "Work assistant",
    username: "assistant",
    role: "field",
    isContractor: false,
  } as const;
  server.addRoute("GET", "/staff", () => ({ results: [member], next: null }));
  return server;
}

describe("Tasks", () => {
  test("says that no tasks are assigned", async () => {
    await renderApp({ user: STAFF });

    expect(await screen.findByText("No tasks assigned")).toBeOnTheScreen();
  });

  test("shows an error, and not the empty message, when the first download fails", async () => {
    const server = createApiServer();
    server.injectFault("GET /offline/tasks", { type: "status", status: 400 });
    await renderApp({ server, user: STAFF });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByText("No tasks assigned")).toBeNull();
  });

  test("shows a returned task's comment and counts it as overdue", async () => {
    await renderWithTask({
      status: "returned",
      returnComment: "Show the wall.",
      dueDate: "2020-01-01",
    });

    expect(await screen.findByText("Show the wall.")).toBeOnTheScreen();
    expect(screen.getByText("1 to do · 1 overdue")).toBeOnTheScreen();
  });

  test("opens on the agency's overdue tasks from a preset filter", async () => {
    const route = { name: "Tasks", params: { scope: "all", filter: "overdue" } } as const;
    const { server } = await renderWithTask({ dueDate: "2020-01-01" }, { user: SUPERVISOR, route });

    expect(await screen.findByText("Borehole to 120 m")).toBeOnTheScreen();
    expect(server.getRequests("GET /tasks")[0]?.query.toString()).toBe("isOverdue=true");
  });

  test("hides New task while it would cover Clear filters", async () => {
    const route = { name: "Tasks", params: { scope: "mine", filter: "returned" } } as const;
    await renderApp({ user: SUPERVISOR, route });

    await screen.findByRole("button", { name: "Clear filters" });

    expect(screen.queryByRole("button", { name: "New task" })).toBeNull();
  });

  test("gives an auditor the agency's tasks and no way to create one", async () => {
    await renderWithTask({}, { user: AUDITOR });

    expect(await screen.findByText("Borehole to 120 m")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "New task" })).toBeNull();
  });
});

describe("offline dataset", () => {
  test("opens a task after a restart with no network, and gives its age", async () => {
    const app = await renderWithTask();
    await screen.findByText("Borehole to 120 m");
    await app.setOnline(false);

    await app.restart(DETAIL_ROUTE);

    expect(await screen.findByText("Banani primary school")).toBeOnTheScreen();
    expect(screen.getByText("Offline · updated just now")).toBeOnTheScreen();
  });

  test("is deleted at sign-out", async () => {
    const { adapters, services } = await renderWithTask();
    await screen.findByText("Borehole to 120 m");
    expect(await adapters.textFiles.read("offline-tasks.json")).toContain("Borehole");

    await act(() => services.session.end());

    expect(await adapters.textFiles.read("offline-tasks.json")).toBeNull();
    expect(await adapters.textFiles.read("offline-assets.json")).toBeNull();
  });

  test("is refreshed by the background task", async () => {
    const { adapters, server, services } = await renderWithTask();
    await screen.findByText("Borehole to 120 m");
    server.fieldwork.addTask({ title: "Paint the tank", assigneeId: STAFF.id });
    await act(() => services.queryClient.invalidateQueries({ refetchType: "none" }));

    await act(() => runBackgroundJobs(services));

    expect(await adapters.textFiles.read("offline-tasks.json")).toContain("Paint the tank");
  });

  test("downloads the asset register again only for a new task location", async () => {
    const { server, services } = await renderWithTask();
    const countDownloads = () => server.getRequests("GET /offline/assets").length;
    await waitFor(() => expect(countDownloads()).toBe(1));
    await act(() => services.queryClient.invalidateQueries());
    const target = { kind: "site", name: "Outfall", lat: 24, lng: 90, radiusM: 200 } as const;
    server.fieldwork.addTask({ assigneeId: STAFF.id, target });

    await act(() => services.queryClient.invalidateQueries());

    await waitFor(() => expect(countDownloads()).toBe(2));
  });
});

describe("Task Detail", () => {
  test("lists earlier submissions with their flags", async () => {
    await renderWithTask(
      { updates: [buildUpdate({ flags: ["off_site"] })] },
      { route: DETAIL_ROUTE },
    );

    expect(await screen.findByText("Boreholes · 55%")).toBeOnTheScreen();
    expect(screen.getByText("Off-site")).toBeOnTheScreen();
  });

  test("denies access to another agency's task", async () => {
    const server = createApiServer();
    server.injectFault("GET /tasks/task-1", { type: "status", status: 403 });
    await renderApp({ server, user: STAFF, route: DETAIL_ROUTE });

    expect(await screen.findByText("Access denied")).toBeOnTheScreen();
  });

  test("leads a supervisor to the pending submission", async () => {
    const server = createReviewServer();
    const updates = [server.fieldwork.addUpdate()];
    await renderWithTask({ updates }, { server, user: SUPERVISOR, route: DETAIL_ROUTE });

    await pressButton("Review the work");

    expect(await screen.findByRole("button", { name: "Approve" })).toBeOnTheScreen();
  });

  test("opens the asset from the one row that names it", async () => {
    const server = createApiServer();
    const asset = buildAsset();
    addAssetRoutes(server.addRoute, [asset]);
    const target = { ...asset, kind: "asset", radiusM: 200 } as const;
    await renderWithTask({ assetId: asset.id, asset, target }, { server, route: DETAIL_ROUTE });

    await pressButton(/School pump/);

    expect(await screen.findByText("Handle")).toBeOnTheScreen();
  });

  test("lets a supervisor reassign", async () => {
    const server = createServerWithStaff();
    await renderWithTask({}, { server, user: SUPERVISOR, route: DETAIL_ROUTE });

    await pressButton("Reassign");
    await chooseOption(/^Assign to/, /Work assistant/);
    await pressButton("Save");

    await waitFor(() => expect(server.fieldwork.tasks.get("task-1")?.assigneeId).toBe("assistant"));
  });

  test("explains a refused cancellation", async () => {
    const { server } = await renderWithTask({}, { user: SUPERVISOR, route: DETAIL_ROUTE });
    server.injectFault("PATCH /tasks/task-1", { type: "status", status: 409, code: "task_closed" });

    await pressButton("Cancel task");
    fireEvent.press(await screen.findByLabelText("Cancel task"));

    expect(await screen.findByText(/already approved or cancelled/)).toBeOnTheScreen();
  });

  test("shows an auditor no write control", async () => {
    await renderWithTask({}, { user: AUDITOR, route: DETAIL_ROUTE });

    await screen.findByText("Submissions");
    expect(
      screen.queryByRole("button", { name: /Reassign|Cancel task|Add field update/ }),
    ).toBeNull();
  });
});

describe("Task Create", () => {
  const route = { name: "TaskCreate" } as const;

  test("names each missing field and sends nothing", async () => {
    const { server } = await renderApp({ user: SUPERVISOR, route });

    await pressButton("Assign task");

    expect(await screen.findAllByText("This is required.")).toHaveLength(4);
    expect(server.getRequests("POST /tasks")).toEqual([]);
  });

  test("creates a task for a report and opens it", async () => {
    const server = createServerWithStaff();
    const report = { ...server.reports.add(), flagCount: 0 };
    server.addRoute("GET", "/triage/reports", () => ({ results: [report], next: null }));
    await renderApp({ server, user: SUPERVISOR, route });

    fireEvent.changeText(await screen.findByLabelText("What needs doing?"), "Patch the pothole");
    fireEvent.press(screen.getByRole("radio", { name: "Report" }));
    await chooseOption(/^Report/, /Deep pothole/);
    await chooseOption(/^Assign to/, /Work assistant/);
    fireEvent.press(screen.getByRole("checkbox", { name: "Tomorrow" }));
    await pressButton("Assign task");

    expect(await screen.findByRole("heading", { name: "Patch the pothole" })).toBeOnTheScreen();
    expect(server.getRequests("POST /tasks")[0]?.body).toMatchObject({
      reportId: "report-1",
      assigneeId: "assistant",
    });
  });

  test("reaches a report beyond the first page", async () => {
    const server = createReviewServer();
    for (let index = 0; index < 20; index += 1) server.reports.add();
    server.reports.add({ description: "Open manhole by the clinic" });
    await renderApp({ server, user: SUPERVISOR, route });
    fireEvent.press(await screen.findByRole("radio", { name: "Report" }));
    await pressButton(/^Report/);

    const [firstRow] = await screen.findAllByRole("radio", { name: /Deep pothole/ });
    scrollList(firstRow!, 15);

    expect(await screen.findByRole("radio", { name: /Open manhole/ })).toBeOnTheScreen();
  });

  test("lists the agency's assets before anything is typed", async () => {
    const server = createApiServer();
    addAssetRoutes(server.addRoute, [buildAsset()]);
    await renderApp({ server, user: SUPERVISOR, route });
    fireEvent.press(await screen.findByRole("radio", { name: "Asset" }));

    await chooseOption(/^Asset/, /School pump/);

    expect(server.getRequests("GET /assets")[0]?.query.get("agencyId")).toBe("north");
  });

  test("starts with the asset whose screen opened it", async () => {
    const server = createApiServer();
    addAssetRoutes(server.addRoute, [buildAsset()]);
    const assetRoute = { name: "AssetDetail", params: { assetId: "asset-1" } } as const;
    await renderApp({ server, user: SUPERVISOR, route: assetRoute });

    await pressButton("New task");

    expect(await screen.findByRole("button", { name: "Asset: School pump" })).toBeOnTheScreen();
  });

  test("returns to the agency's tasks, where a colleague's new task is listed", async () => {
    await renderWithTask({}, { user: SUPERVISOR });
    await pressButton("New task");

    await pressButton("Back");

    expect(await screen.findByText("Borehole to 120 m")).toBeOnTheScreen();
  });

  test("restores its draft after a restart", async () => {
    const app = await renderApp({ user: SUPERVISOR, route });
    const field = await screen.findByLabelText("What needs doing?");
    await act(async () => fireEvent.changeText(field, "Patch the pothole"));

    await app.restart(route);

    expect(await screen.findByDisplayValue("Patch the pothole")).toBeOnTheScreen();
  });

  test("says that it needs a connection", async () => {
    await renderApp({ user: SUPERVISOR, route, isOnline: false });

    expect(await screen.findByText(/Assigning a task needs a connection/)).toBeOnTheScreen();
  });
});
