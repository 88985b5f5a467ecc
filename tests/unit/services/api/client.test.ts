import { getData } from "@/services/api/response";
import { createSyncHarness } from "@/tests/support/sync-harness";

const photo = { id: "photo-1", ownerId: null, fileUri: "file:///photos/photo-1.jpg" };

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T03:00:00Z") }));
afterEach(() => jest.useRealTimers());

async function createSignedInHarness() {
  const harness = createSyncHarness();
  await harness.session.start(harness.server.addUser());
  return harness;
}

describe("requests", () => {
  test("returns the JSON body", async () => {
    const { server, apiClient } = createSyncHarness();
    server.reports.add({ description: "ড্রেন বন্ধ হয়ে আছে" });

    const page = await getData(apiClient.api.GET("/reports"));

    expect(page.results[0]?.description).toBe("ড্রেন বন্ধ হয়ে আছে");
  });

  test("sends deviceId and deviceTime, and no token when signed out", async () => {
    const { server, apiClient } = createSyncHarness();

    await apiClient.api.GET("/reports");

    expect(server.getRequests()[0]?.headers).toEqual({
      accept: "application/json",
      deviceid: expect.stringMatching(/^[\w-]{42}$/),
      devicetime: "2027-01-10T03:00:00.000Z",
    });
  });

  test("sends the signed-in user's token", async () => {
    const { server, apiClient } = await createSignedInHarness();

    await apiClient.api.GET("/reports");

    expect(server.getRequests()[0]?.headers.authorization).toBe("Bearer access-1");
  });

  test("an anonymous client sends no token while a user is signed in", async () => {
    const { server, apiClient } = await createSignedInHarness();

    await apiClient.createApiAs(null).GET("/reports");

    expect(server.getRequests()[0]?.headers.authorization).toBeUndefined();
  });

  test("a client for a signed-out user sends nothing", async () => {
    const { server, apiClient } = await createSignedInHarness();

    const call = apiClient.createApiAs("user-2").GET("/reports");

    await expect(call).rejects.toMatchObject({ code: "not_signed_in" });
    expect(server.getRequests()).toEqual([]);
  });
});

describe("errors", () => {
  test("an API error carries its status, code, fields and params", async () => {
    const { server, apiClient } = createSyncHarness();
    const error = {
      status: 400,
      code: "invalid",
      fields: { lat: ["max_value"] },
      params: { limit: 90 },
    };
    server.injectFault("*", { type: "status", ...error });

    await expect(apiClient.api.GET("/reports")).rejects.toMatchObject(error);
  });

  test("a network error has the code offline", async () => {
    const { server, apiClient } = createSyncHarness();
    server.setReachable(false);

    await expect(apiClient.api.GET("/reports")).rejects.toMatchObject({
      status: 0,
      code: "offline",
    });
  });

  test.each([200, 401, 404, 502])(
    "HTML with status %d has the code invalid_response",
    async (status) => {
      const { server, apiClient } = createSyncHarness();
      server.injectFault("*", { type: "html", status });

      await expect(apiClient.api.GET("/reports")).rejects.toMatchObject({
        status: 0,
        code: "invalid_response",
      });
    },
  );

  test("a JSON call times out after 20 s", async () => {
    const { server, apiClient } = createSyncHarness();
    server.injectFault("*", { type: "delay" });
    const onError = jest.fn();
    apiClient.api.GET("/reports").catch(onError);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
  });

  test("the caller's signal aborts the request", async () => {
    const { server, apiClient } = createSyncHarness();
    server.injectFault("*", { type: "delay" });
    const controller = new AbortController();
    const call = apiClient.api.GET("/reports", { signal: controller.signal });
    await jest.advanceTimersByTimeAsync(1);

    controller.abort();

    await expect(call).rejects.toThrow("The request was aborted");
  });
});

describe("uploads", () => {
  test("posts the photo with its id and returns the URL", async () => {
    const { server, apiClient } = createSyncHarness();

    const url = await apiClient.uploadPhoto(photo);

    expect(url).toBe("http://api.test/media/photo-1.jpg");
    expect(server.getRequests("POST /media")[0]?.body).toEqual({
      id: "photo-1",
      photo: "file:///photos/photo-1.jpg",
    });
  });

  test("times out 20 s after the last progress, however long it has run", async () => {
    const { server, apiClient } = createSyncHarness();
    server.injectFault("*", { type: "delay" });
    const upload = jest.spyOn(server.network, "upload");
    const onError = jest.fn();
    apiClient.uploadPhoto(photo).catch(onError);

    for (const fraction of [0.6, 0.7, 0.8]) {
      await jest.advanceTimersByTimeAsync(16_000);
      upload.mock.calls[0]?.[0].onProgress(fraction);
    }
    await jest.advanceTimersByTimeAsync(19_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
  });

  test("waits 60 s for the response once the socket has accepted every byte", async () => {
    const { server, apiClient } = createSyncHarness();
    server.injectFault("*", { type: "delay" });
    const upload = jest.spyOn(server.network, "upload");
    const onError = jest.fn();
    apiClient.uploadPhoto(photo).catch(onError);
    await jest.advanceTimersByTimeAsync(0);

    upload.mock.calls[0]?.[0].onProgress(1);

    await jest.advanceTimersByTimeAsync(59_999);
    expect(onError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
  });
});

describe("token refresh", () => {
  async function createExpiredHarness() {
    const harness = await createSignedInHarness();
    harness.server.auth.expireAccessTokens();
    return harness;
  }

  test("a 401 refreshes the tokens and repeats the request", async () => {
    const { server, apiClient } = await createExpiredHarness();

    await apiClient.api.GET("/reports");

    expect(server.getRequests().map(({ path, headers }) => [path, headers.authorization])).toEqual([
      ["/reports", "Bearer access-1"],
      ["/auth/refresh", undefined],
      ["/reports", "Bearer access-2"],
    ]);
  });

  test("refreshed tokens survive a restart", async () => {
    const { apiClient, launch } = await createExpiredHarness();

    await apiClient.api.GET("/reports");

    expect(await launch().session.getCredentials()).toMatchObject({ refresh: "refresh-2" });
  });

  test("concurrent callers share one refresh", async () => {
    const { server, apiClient } = await createExpiredHarness();

    await Promise.all([
      apiClient.api.GET("/reports"),
      apiClient.api.GET("/reports"),
      apiClient.uploadPhoto({ ...photo, ownerId: "user-1" }),
    ]);

    expect(server.getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test("a second 401 is not refreshed again", async () => {
    const { server, apiClient } = await createSignedInHarness();
    server.injectFault("GET /reports", { type: "status", status: 401 });

    await expect(apiClient.api.GET("/reports")).rejects.toMatchObject({ status: 401 });

    expect(server.getRequests("POST /auth/refresh")).toHaveLength(1);
  });

  test("a refused refresh ends the session", async () => {
    const { server, apiClient, sessionStore } = await createExpiredHarness();
    server.auth.revokeRefreshTokens();

    await expect(apiClient.api.GET("/reports")).rejects.toMatchObject({ status: 401 });

    expect(sessionStore.getState()).toEqual({ user: null, expiredLogin: expect.any(Object) });
  });

  test.each([
    ["a timeout", { type: "delay" }, "timeout"],
    ["a 503", { type: "status", status: 503 }, "server_error"],
    ["a lost response", { type: "drop_response" }, "offline"],
    ["a captive portal's 401", { type: "html", status: 401 }, "invalid_response"],
  ] as const)("%s during the refresh keeps the session", async (_title, fault, code) => {
    const { server, apiClient, session } = await createExpiredHarness();
    server.injectFault("POST /auth/refresh", fault);

    const result = apiClient.api.GET("/reports").catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toMatchObject({ code });
    expect(session.getUserId()).toBe("user-1");
  });

  test("a refresh that ends after another user signs in is not used for either", async () => {
    const { server, apiClient, session } = await createExpiredHarness();
    const until = new Promise((resolve) => setTimeout(resolve, 1000));
    server.injectFault("POST /auth/refresh", { type: "delay", until });
    const result = apiClient.api.GET("/reports").catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(500);

    await session.start(server.addUser());
    await jest.advanceTimersByTimeAsync(500);

    expect(await result).toMatchObject({ code: "not_signed_in" });
    expect(await session.getCredentials()).toMatchObject({ access: "access-2" });
  });
});
