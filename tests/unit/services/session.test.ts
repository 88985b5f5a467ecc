import { createSyncHarness } from "@/tests/support/sync-harness";

test("restores the user after a restart with no network", async () => {
  const { server, session, launch, setOnline } = createSyncHarness();
  await session.start(server.addUser({ role: "supervisor" }));
  setOnline(false);
  const restarted = launch();

  await restarted.session.hydrate();

  expect(restarted.sessionStore.getState().user?.role).toBe("supervisor");
});

test("an ended session is not restored", async () => {
  const { server, session, launch } = createSyncHarness();
  await session.start(server.addUser());

  await session.end();

  expect(await launch().session.getCredentials()).toBeNull();
});

test("a secure store read error does not sign the user out", async () => {
  const { server, session, secureStore, launch } = createSyncHarness();
  await session.start(server.addUser());
  jest.spyOn(secureStore, "get").mockRejectedValueOnce(new Error("Keychain is locked"));
  const restarted = launch();

  await expect(restarted.session.hydrate()).rejects.toThrow("Keychain is locked");
  await restarted.session.hydrate();

  expect(restarted.session.getUserId()).toBe("user-1");
});

test("concurrent callers get one deviceId", async () => {
  const { session } = createSyncHarness();

  const deviceIds = await Promise.all([session.getDeviceId(), session.getDeviceId()]);

  expect(new Set(deviceIds).size).toBe(1);
});

test("a secure store read error does not replace the deviceId", async () => {
  const { session, secureStore, launch } = createSyncHarness();
  const deviceId = await session.getDeviceId();
  jest.spyOn(secureStore, "get").mockRejectedValueOnce(new Error("Keychain is locked"));
  const restarted = launch();

  await expect(restarted.session.getDeviceId()).rejects.toThrow("Keychain is locked");

  expect(await restarted.session.getDeviceId()).toBe(deviceId);
});

test("updateUser ignores a user who is not signed in", async () => {
  const { server, session } = createSyncHarness();
  await session.start(server.addUser());

  await session.updateUser(server.addUser().user);

  expect(session.getUserId()).toBe("user-1");
});

describe("an expired session", () => {
  async function createExpiredHarness() {
    const harness = createSyncHarness();
    await harness.session.start(harness.server.addUser({ username: "north.field" }));
    await harness.session.expire("refresh-1");

    async function readStateAfterRestart() {
      const restarted = harness.launch();
      await restarted.session.hydrate();
      return restarted.sessionStore.getState();
    }

    return { ...harness, readStateAfterRestart };
  }

  test("keeps its username across a restart", async () => {
    const { readStateAfterRestart } = await createExpiredHarness();

    expect(await readStateAfterRestart()).toEqual({
      user: null,
      expiredLogin: { username: "north.field" },
    });
  });

  test("is forgotten once it is dismissed", async () => {
    const { session, readStateAfterRestart } = await createExpiredHarness();

    await session.dismissExpiry();

    expect(await readStateAfterRestart()).toEqual({ user: null });
  });

  test("a dismissal after the next sign-in keeps the new session", async () => {
    const { server, session, readStateAfterRestart } = await createExpiredHarness();
    await session.start(server.addUser());

    await session.dismissExpiry();

    expect((await readStateAfterRestart()).user?.id).toBe("user-2");
  });
});
