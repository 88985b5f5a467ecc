import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { HttpError } from "@/dev/api-server/http";
import { createApiServer, type ApiServer } from "@/dev/api-server/server";
import { getAppServices } from "@/services/app-services";
import { runBackgroundJobs } from "@/services/background-jobs";
import { fillField, submitPassword } from "@/tests/support/account";
import { renderWithTask, STAFF } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";

const EMAIL = "resident@example.org";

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

  test("the keyboard's key sends no second request while the first is pending", async () => {
    const { server } = await renderApp({ route });
    let sendResponse = () => {};
    const until = new Promise<void>((resolve) => (sendResponse = resolve));
    server.injectFault("POST /auth/login", { type: "delay", until });
    await submitPassword("north.field", "wrong");

    await act(async () => fireEvent(screen.getByLabelText("Password"), "submitEditing"));
    await act(async () => sendResponse());

    await screen.findByText("The username or password is wrong.");
    expect(server.getRequests("POST /auth/login")).toHaveLength(1);
  });

  test("can be repeated after a wrong password", async () => {
    const { server } = await renderApp({ route });
    server.addUser({ username: "north.field" });
    await submitPassword("north.field", "wrong");
    await screen.findByText("The username or password is wrong.");

    await submitPassword("north.field");

    expect(await screen.findByRole("tab", { name: "Tasks" })).toBeOnTheScreen();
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

  describe("refused in the background task", () => {
    async function expireInBackground() {
      const { server, adapters } = await renderWithTask(
        {},
        { user: { ...STAFF, username: "north.field" } },
      );
      await screen.findByText("Borehole to 120 m");
      screen.unmount();
      server.auth.expireAccessTokens();
      server.auth.revokeRefreshTokens();
      await runBackgroundJobs(getAppServices({ ...adapters }));
      return { server, adapters };
    }

    test("opens Sign In at the next launch", async () => {
      const { server, adapters } = await expireInBackground();

      await renderApp({ server, adapters: { ...adapters } });

      expect(await screen.findByText("You were signed out")).toBeOnTheScreen();
      expect(screen.getByDisplayValue("north.field")).toBeOnTheScreen();
    });

    test("deletes the user's offline tasks", async () => {
      const { adapters } = await expireInBackground();

      expect(await adapters.textFiles.read("offline-tasks.json")).toBeNull();
    });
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
