import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createApiServer } from "@/dev/api-server/server";
import { createDraftStorage } from "@/storage/drafts";
import { submitPassword } from "@/tests/support/account";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { buildReportContent } from "@/tests/support/sync-harness";

type App = Awaited<ReturnType<typeof renderApp>>;

async function confirmSheet(rowName: string, title: string) {
  await pressButton(new RegExp(rowName));
  const sheet = within(await screen.findByLabelText(title));
  await act(async () => fireEvent.press(sheet.getByRole("button", { name: rowName })));
}

async function signOut(app: App) {
  await app.openScreen({ name: "More" });
  await confirmSheet("Sign out", "Sign out of this phone?");
  await screen.findByRole("tab", { name: "Home" });
}

/** Leaves one report of the signed-in user queued after a failed attempt. */
async function queueUnsentReport({ server, adapters, services, user }: App) {
  server.injectFault("POST /media", { type: "status", status: 503 });
  await adapters.photoFiles.save("file:///cache/photo.jpg", "photo-1.jpg");
  const submission = { ...buildReportContent(), id: "report-a", ownerId: user?.id ?? null };
  await act(() => services.outbox.submit(submission).then(() => services.outbox.sync()));
}

describe("sign-out", () => {
  test("warns about unsent items", async () => {
    await queueUnsentReport(await renderApp({ user: {}, route: { name: "More" } }));

    await pressButton(/Sign out/);

    expect(await screen.findByText("1 item not sent yet")).toBeOnTheScreen();
  });

  test("ends the session on the server", async () => {
    const app = await renderApp({ user: {} });

    await signOut(app);

    expect(app.server.getRequests("POST /auth/logout")[0]?.body).toEqual({ refresh: "refresh-1" });
  });

  test("closes the user's WebSocket and reconnects as the device", async () => {
    const app = await renderApp({ user: {} });
    const { sockets } = app.adapters;

    await signOut(app);
    await act(async () => sockets.getLatest().accept());

    expect(sockets.opened.map(({ isClosed }) => isClosed)).toEqual([true, false]);
    expect(sockets.getLatest().sentMessages).toEqual([
      { type: "authenticate", deviceId: expect.any(String) },
    ]);
  });

  test("clears the user's cached photos and inbox, offline too", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockClear();
    const server = createApiServer();
    server.notifications.add();
    const app = await renderApp({ server, user: {}, route: { name: "Notifications" } });
    await screen.findByText("Report fixed");
    await app.setOnline(false);

    await signOut(app);
    await app.restart({ name: "Notifications" });

    expect(await screen.findByText("You are offline")).toBeOnTheScreen();
    expect(screen.queryByText("Report fixed")).toBeNull();
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  async function queueReportAndSignInAs(username: string) {
    const app = await renderApp({ user: { username: "first" } });
    app.server.addUser({ username: "second" });
    await queueUnsentReport(app);
    await signOut(app);
    app.server.clearFaults();
    await app.openScreen({ name: "SignIn" });
    await submitPassword(username);
    fireEvent.press(await screen.findByRole("tab", { name: /Outbox/ }));
    await act(() => app.services.outbox.sync({ ignoresBackoff: true }));
    return app.server;
  }

  test("a second user neither sees nor sends the first user's outbox", async () => {
    const server = await queueReportAndSignInAs("second");

    expect(await screen.findByText("Nothing waiting to send")).toBeOnTheScreen();
    expect(server.getRequests("POST /reports")).toEqual([]);
  });

  test("the owner's next sign-in sends their outbox", async () => {
    const server = await queueReportAndSignInAs("first");

    expect(server.getRequests("POST /reports").map(({ user }) => user?.username)).toEqual([
      "first",
    ]);
  });
});

describe("account deletion", () => {
  const options = { user: { role: "citizen" }, route: { name: "More" } } as const;

  test("signs the citizen out and discards their unsent reports", async () => {
    const app = await renderApp(options);
    app.server.addRoute("DELETE", "/me", () => {});
    await queueUnsentReport(app);

    await confirmSheet("Delete account", "Delete your account?");

    expect(await screen.findByRole("button", { name: /Sign in/ })).toBeOnTheScreen();
    expect(app.services.outbox.store.getState().items).toEqual({});
  });

  test("discards a report that is being uploaded", async () => {
    const { server, adapters, services } = await renderApp(options);
    server.addRoute("DELETE", "/me", () => {});
    let finishUpload = () => {};
    const until = new Promise<void>((resolve) => (finishUpload = resolve));
    server.injectFault("POST /media", { type: "delay", until });
    await adapters.photoFiles.save("file:///cache/photo.jpg", "photo-1.jpg");
    await act(() =>
      services.outbox.submit({ ...buildReportContent(), id: "a", ownerId: "user-1" }),
    );
    await waitFor(() => expect(server.getRequests("POST /media")).toHaveLength(1));

    await confirmSheet("Delete account", "Delete your account?");
    await screen.findByText("Your account was deleted");
    await act(async () => finishUpload());

    expect(await AsyncStorage.getItem("outbox/a")).toBeNull();
    expect(await adapters.photoFiles.list()).toEqual([]);
  });

  test("deletes only that account's drafts", async () => {
    const { server } = await renderApp(options);
    server.addRoute("DELETE", "/me", () => {});
    const storages = ["user-1", null].map((id) => createDraftStorage(AsyncStorage, id, "report"));
    for (const storage of storages) await storage.write({ id: "a", values: {}, photoPaths: [] });

    await confirmSheet("Delete account", "Delete your account?");
    await screen.findByText("Your account was deleted");

    expect(await Promise.all(storages.map(({ read }) => read()))).toMatchObject([
      null,
      { id: "a" },
    ]);
  });

  test("keeps the session when the server fails", async () => {
    const { server, services } = await renderApp(options);
    server.injectFault("DELETE /me", { type: "status", status: 500, code: "server_error" });

    await confirmSheet("Delete account", "Delete your account?");

    expect(await screen.findByText(/The server has a problem/)).toBeOnTheScreen();
    expect(services.session.getUserId()).toBe("user-1");
  });
});
