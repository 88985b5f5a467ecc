import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";

import { HttpError } from "@/dev/api-server/http";
import { createApiServer, type ApiServer } from "@/dev/api-server/server";
import { createDraftStorage } from "@/storage/drafts";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { buildReportContent } from "@/tests/support/sync-harness";

type App = Awaited<ReturnType<typeof renderApp>>;

const EMAIL = "resident@example.org";

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitPassword(username: string, password = "password") {
  fireEvent.press(await screen.findByRole("radio", { name: "Agency staff" }));
  await fillField("Username", username);
  await fillField("Password", password);
  await pressButton("Sign in");
}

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

describe("staff sign-in", () => {
  const route = { name: "SignIn" } as const;

  test("lands on Tasks", async () => {
    const { server } = await renderApp({ route });
    server.addUser({ username: "north.field" });

    await submitPassword("north.field");

    expect(await screen.findByRole("tab", { name: "Tasks", selected: true })).toBeOnTheScreen();
  });

  test("sends the push token as the user's", async () => {
    const { server } = await renderApp({ route });
    server.addUser({ username: "north.field" });

    await submitPassword("north.field");

    await waitFor(() =>
      expect(server.getRequests("PATCH /me")[0]?.body).toEqual({ pushToken: expect.any(String) }),
    );
  });

  test("keeps the username after a wrong password", async () => {
    await renderApp({ route });

    await submitPassword("north.field", "wrong");

    expect(await screen.findByText("The username or password is wrong.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("north.field")).toBeOnTheScreen();
  });

  test("says how long a throttled user must wait", async () => {
    const { server } = await renderApp({ route });
    const fault = {
      type: "status",
      status: 429,
      code: "throttled",
      retryAfterSeconds: 540,
    } as const;
    server.injectFault("POST /auth/login", fault);

    await submitPassword("north.field");

    expect(await screen.findByText("Try again in 9 minutes.")).toBeOnTheScreen();
  });

  test("says that it needs a connection", async () => {
    await renderApp({ route, isOnline: false });

    expect(await screen.findByText("Connect to the internet to continue.")).toBeOnTheScreen();
  });
});

describe("citizen sign-in", () => {
  function createCodeServer(reportCount = 0): ApiServer {
    const server = createApiServer();
    server.addRoute("POST", "/auth/code", () => {});
    server.addRoute("POST", "/auth/verify", ({ body }) => {
      if (body.code !== "204816") throw new HttpError(400, "incorrect_code");
      return server.addUser({ role: "citizen", email: body.email });
    });
    server.addRoute("GET", "/me/device-records", () => ({ reportCount, followCount: 0 }));
    server.addRoute("POST", "/me/device-records", () => {});
    return server;
  }

  async function submitCode(server: ApiServer, code: string) {
    await renderApp({ server, route: { name: "More" } });
    await pressButton(/Sign in/);
    await fillField("Email address", EMAIL);
    await pressButton("Email me a code");
    await fillField("Six-digit code", code);
    await pressButton("Sign in");
  }

  test("accepts a code in Bangla digits", async () => {
    await submitCode(createCodeServer(), "২০৪ ৮১৬");

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test("explains a wrong code", async () => {
    await submitCode(createCodeServer(), "111111");

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  test("attaches this phone's reports when the citizen agrees", async () => {
    const server = createCodeServer(2);
    await submitCode(server, "204816");
    await screen.findByText("2 reports sent from this phone");

    await pressButton("Add to my account");

    await waitFor(() => expect(server.getRequests("POST /me/device-records")).toHaveLength(1));
  });

  test("attaches nothing after Not now, and keeps the offer on More", async () => {
    const server = createCodeServer(2);
    await submitCode(server, "204816");

    await pressButton("Not now");

    expect(await screen.findByText(/reports that are not in your account/)).toBeOnTheScreen();
    expect(server.getRequests("POST /me/device-records")).toEqual([]);
  });
});

describe("token refresh", () => {
  test("a refused refresh returns to Sign In with the username", async () => {
    const app = await renderApp({ user: { username: "north.field" } });
    app.server.auth.expireAccessTokens();
    app.server.auth.revokeRefreshTokens();

    await app.openScreen({ name: "Notifications" });

    expect(await screen.findByText("You were signed out")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("north.field")).toBeOnTheScreen();
  });

  test("a refresh timeout keeps the session", async () => {
    const app = await renderApp({ user: { name: "Field engineer" } });
    app.server.auth.expireAccessTokens();
    app.server.injectFault("POST /auth/refresh", { type: "delay" });
    jest.useFakeTimers();

    await app.openScreen({ name: "Notifications" });
    await act(() => jest.advanceTimersByTimeAsync(21_000));
    jest.useRealTimers();

    expect(screen.getByText(/The server took too long/)).toBeOnTheScreen();
    await app.openScreen({ name: "More" });
    expect(await screen.findByText("Field engineer")).toBeOnTheScreen();
  });
});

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

describe("password change", () => {
  async function submitChange(server: ApiServer, repeatedPassword = "monsoon culvert") {
    const app = await renderApp({ server, user: {}, route: { name: "ChangePassword" } });
    await fillField("Current password", "password");
    await fillField("New password", "monsoon culvert");
    await fillField("New password again", repeatedPassword);
    await pressButton("Save new password");
    return app;
  }

  test("keeps this phone signed in with the new tokens", async () => {
    const server = createApiServer();
    server.addRoute("POST", "/auth/password", ({ user }) => server.addUser({ ...user }));

    const { services } = await submitChange(server);

    expect(await screen.findByText("Password changed")).toBeOnTheScreen();
    expect((await services.session.getCredentials())?.refresh).toBe("refresh-2");
  });

  test("shows the server's refusal at its field", async () => {
    const server = createApiServer();
    server.addRoute("POST", "/auth/password", () => {
      throw new HttpError(400, "incorrect_password", { currentPassword: ["incorrect_password"] });
    });

    await submitChange(server);

    expect(await screen.findByHintText("That is not your current password.")).toHaveAccessibleName(
      "Current password",
    );
  });

  test("refuses two different new passwords", async () => {
    await submitChange(createApiServer(), "monsoon culverts");

    expect(await screen.findByText("The two new passwords are not the same.")).toBeOnTheScreen();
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
