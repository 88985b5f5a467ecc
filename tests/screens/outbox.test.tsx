import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createApiServer } from "@/dev/api-server/server";
import { getAppServices } from "@/services/app-services";
import { runBackgroundJobs } from "@/services/background-jobs";
import { INITIAL_ATTEMPT_STATE } from "@/services/outbox/item";
import { createOutboxStorage } from "@/storage/outbox-items";
import { resumeApp } from "@/tests/support/app-state";
import { createTestAdapters } from "@/tests/support/create-test-adapters";
import { renderApp } from "@/tests/support/render-app";
import { buildReportContent } from "@/tests/support/sync-harness";

type App = Awaited<ReturnType<typeof renderApp>>;

const route = { name: "Outbox" } as const;

async function queueReport({ adapters, services, user }: App, id = "report-a") {
  const content = buildReportContent({ localPhotoPaths: [`${id}.jpg`] });
  await adapters.photoFiles.save("file:///cache/photo.jpg", `${id}.jpg`);
  await act(() => services.outbox.submit({ ...content, id, ownerId: user?.id ?? null }));
}

/** Renders the Outbox with one report whose first attempt got `status` and `code`. */
async function renderAfterFailure(status: number, code?: string) {
  const server = createApiServer();
  server.injectFault("POST /reports", { type: "status", status, code }, 1);
  const app = await renderApp({ server, route });
  await queueReport(app);
  await act(() => app.services.outbox.sync());
  return app;
}

const renderFailedItem = () => renderAfterFailure(429, "daily_limit_reached");

describe("states", () => {
  test("says that nothing is waiting", async () => {
    await renderApp({ route });

    expect(await screen.findByText("Nothing waiting to send")).toBeOnTheScreen();
  });

  test("shows an offline item as queued", async () => {
    await queueReport(await renderApp({ route, isOnline: false }));

    expect(await screen.findByText("Pothole report")).toBeOnTheScreen();
    expect(screen.getByText("Queued")).toBeOnTheScreen();
    expect(screen.getByText("Will send when you are online")).toBeOnTheScreen();
  });

  test("shows upload progress", async () => {
    const app = await renderApp({ route });
    let finishUpload = () => {};
    const until = new Promise<void>((resolve) => (finishUpload = resolve));
    app.server.injectFault("POST /media", { type: "delay", until });

    await queueReport(app);

    expect(await screen.findByRole("progressbar", { value: { now: 50 } })).toBeOnTheScreen();
    expect(screen.getByText("Photo 1 of 1")).toBeOnTheScreen();
    await act(async () => finishUpload());
  });

  test("shows the time until the next attempt", async () => {
    const app = await renderApp({ route });
    const fault = {
      type: "status",
      status: 429,
      code: "throttled",
      retryAfterSeconds: 120,
    } as const;
    app.server.injectFault("POST /reports", fault);

    await queueReport(app);

    expect(await screen.findByText("Next try in 2 minutes")).toBeOnTheScreen();
  });

  test("shows a refusal's reason", async () => {
    await renderFailedItem();

    expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
  });

  test("reports an unreadable item", async () => {
    await AsyncStorage.setItem("outbox/corrupt", "{");

    await renderApp({ route });

    expect(await screen.findByText("1 saved item cannot be read")).toBeOnTheScreen();
  });

  test("hides another user's item", async () => {
    const app = await renderApp({ route, user: { role: "field" }, isOnline: false });
    await queueReport(app);
    await screen.findByText("Pothole report");

    await act(() => app.services.session.start(app.server.addUser({ role: "field" })));
    await app.openScreen(route);

    expect(await screen.findByText("Nothing waiting to send")).toBeOnTheScreen();
  });
});

describe("a failed item", () => {
  test("Retry sends it", async () => {
    await renderFailedItem();

    fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

    expect(await screen.findByText("Done")).toBeOnTheScreen();
  });

  test("its row opens the report", async () => {
    await renderFailedItem();

    fireEvent.press(await screen.findByRole("button", { name: /^Pothole report/ }));

    expect(await screen.findByText("Saved on this phone")).toBeOnTheScreen();
  });

  test("Edit opens its form with its content", async () => {
    await renderFailedItem();

    fireEvent.press(await screen.findByRole("button", { name: "Edit" }));

    expect(await screen.findByDisplayValue("Deep pothole at the gate")).toBeOnTheScreen();
  });

  test("Edit marks it done when it had arrived", async () => {
    const { server } = await renderFailedItem();
    server.reports.add({ id: "report-a" });

    fireEvent.press(await screen.findByRole("button", { name: "Edit" }));

    expect(await screen.findByText("Done")).toBeOnTheScreen();
  });

  test("Discard asks before it deletes", async () => {
    await renderFailedItem();

    fireEvent.press(await screen.findByRole("button", { name: "Discard" }));
    expect(await screen.findByText("Discard this item?")).toBeOnTheScreen();
    fireEvent.press(screen.getAllByRole("button", { name: "Discard" }).at(-1)!);

    expect(await screen.findByText("Nothing waiting to send")).toBeOnTheScreen();
  });
});

describe("triggers", () => {
  test("reconnecting sends an item and shows a toast", async () => {
    const app = await renderApp({ route, isOnline: false });
    await queueReport(app);

    await app.setOnline(true);

    expect(await screen.findByText("Report sent")).toBeOnTheScreen();
  });

  test("launching sends an item ahead of its backoff", async () => {
    const app = await renderAfterFailure(503);

    await app.restart(route);

    expect(await screen.findByText("Done")).toBeOnTheScreen();
  });

  test("resuming sends an item ahead of its backoff", async () => {
    await renderAfterFailure(503);

    await resumeApp();

    expect(await screen.findByText("Done")).toBeOnTheScreen();
  });

  test("Send now sends an item ahead of its backoff", async () => {
    await renderAfterFailure(503);

    fireEvent.press(await screen.findByRole("button", { name: "Send now" }));

    expect(await screen.findByText("Done")).toBeOnTheScreen();
  });

  test("the background task sends as the stored user with no React tree", async () => {
    const app = await renderApp({ user: { role: "field" }, isOnline: false });
    await queueReport(app);
    screen.unmount();
    await app.setOnline(true);

    await runBackgroundJobs(getAppServices({ ...app.adapters }));

    expect(app.server.getRequests("POST /reports").map(({ user }) => user?.id)).toEqual(["user-1"]);
  });
});

describe("with 500 items", () => {
  /** A row asks for its photo's URI once in each render, so `getUri` counts row renders. */
  async function renderLargeOutbox() {
    const storage = createOutboxStorage(AsyncStorage);
    for (let index = 0; index < 500; index += 1) {
      const id = `report-${index}`;
      const content = buildReportContent({ localPhotoPaths: [`${id}.jpg`] });
      const metadata = { id, ownerId: null, uploadedPhotoUrls: {}, createdAt: index };
      await storage.write({ ...content, ...INITIAL_ATTEMPT_STATE, ...metadata });
    }
    const server = createApiServer();
    server.injectFault("POST /media", { type: "delay", until: new Promise(() => {}) });
    const adapters = createTestAdapters(server.network);
    await adapters.photoFiles.save("file:///cache/photo.jpg", "report-0.jpg");
    const { services } = await renderApp({ server, adapters, route });
    await screen.findByRole("progressbar", { value: { now: 50 } });
    return { store: services.outbox.store, getUri: jest.spyOn(adapters.photoFiles, "getUri") };
  }

  test("mounts only the rows near the viewport", async () => {
    await renderLargeOutbox();

    expect(screen.getAllByText("Pothole report").length).toBeLessThan(20);
  });

  test("upload progress moves its bar and renders no row again", async () => {
    const { store, getUri } = await renderLargeOutbox();

    act(() => store.setState({ upload: { itemId: "report-0", fraction: 0.8 } }));

    expect(screen.getByRole("progressbar", { value: { now: 80 } })).toBeOnTheScreen();
    expect(getUri).not.toHaveBeenCalled();
  });

  test("a change to one item renders only its row again", async () => {
    const { store, getUri } = await renderLargeOutbox();
    const { items } = store.getState();

    act(() =>
      store.setState({ items: { ...items, "report-1": { ...items["report-1"]!, attempts: 1 } } }),
    );

    expect(getUri.mock.calls).toEqual([["report-1.jpg"]]);
  });
});

test("a delivered report stays in My Reports until the list is fetched again", async () => {
  const app = await renderApp({ route: { name: "MyReports" } });
  await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
  app.server.injectFault("GET /me/reports", { type: "drop_request" });

  await queueReport(app);
  await act(() => app.services.outbox.sync());

  expect(await screen.findByRole("button", { name: /Submitted/ })).toBeOnTheScreen();
});

describe("cached queries", () => {
  test("are invalidated by a delivery only if they can show the record", async () => {
    const app = await renderApp({ route });
    const { queryClient } = app.services;
    queryClient.setQueryData(["reports"], []);
    queryClient.setQueryData(["assets"], []);

    await queueReport(app);

    await waitFor(() => expect(queryClient.getQueryState(["reports"])?.isInvalidated).toBe(true));
    expect(queryClient.getQueryState(["assets"])?.isInvalidated).toBe(false);
  });

  test("are cleared when the user's role changes", async () => {
    const { services, user } = await renderApp({ user: { role: "manager" } });
    services.queryClient.setQueryData(["payments"], []);

    await act(() => services.session.updateUser({ ...user!, role: "field" }));

    expect(services.queryClient.getQueryData(["payments"])).toBeUndefined();
  });

  test("are cleared by a sign-out", async () => {
    const { services } = await renderApp({ user: { role: "field" } });
    services.queryClient.setQueryData(["private"], []);

    await act(() => services.session.end());

    expect(services.queryClient.getQueryData(["private"])).toBeUndefined();
  });
});
