import { randomUUID } from "node:crypto";

import { createApiClient } from "@/services/api/client";
import { createOutbox } from "@/services/outbox/outbox";
import { createOutboxTransport } from "@/services/outbox/transport";
import { createSession } from "@/services/session";
import { createOutboxStorage } from "@/storage/outbox-items";
import { createSessionStore } from "@/stores/session";

import { createFaultyNetwork } from "./faulty-network";
import type { Random } from "./random";

/** Short while faults are injected, because each injected timeout takes this long. */
const FAULTY_TIMEOUT_MS = 1000;
const KILL_AFTER_WRITE_PROBABILITY = 0.005;

/** What outlives the app's process: storage, the clock and the radio. */
export class Phone {
  readonly keyValues = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly files = new Map<string, Buffer<ArrayBuffer>>();
  readonly errors: unknown[] = [];
  clockOffsetMs = 0;
  isOnline = true;
  hasFaults = true;
  private app?: App;

  constructor(
    readonly random: Random,
    readonly countEvent: (name: string) => void,
  ) {}

  getNow = () => Date.now() + this.clockOffsetMs;

  killApp() {
    this.app?.lifetime.abort();
  }

  /** Runs `action` in the app, launching it again and repeating `action` if it is killed. */
  async useApp<Result>(action: (app: App) => Promise<Result>): Promise<Result> {
    for (;;) {
      if (!this.app || this.app.lifetime.signal.aborted) this.app = launchApp(this);
      const { app } = this;
      const outcome = await Promise.race([
        app.session.hydrate().then(async () => ({ result: await action(app) })),
        app.whenKilled,
      ]);
      if (outcome) return outcome.result;
    }
  }
}

export type App = ReturnType<typeof launchApp>;

/** One process of the app: the real session, API client and outbox, with no React. */
function launchApp(phone: Phone) {
  const { keyValues, secrets, files, random, getNow, countEvent } = phone;
  const lifetime = new AbortController();
  const killApp = () => lifetime.abort();
  const isOnline = () => phone.isOnline;

  /** Once the process is killed, no call has an effect and no pending call settles. */
  function bindToProcess<Args extends unknown[], Result>(call: (...args: Args) => Result) {
    const haltIfKilled = () => (lifetime.signal.aborted ? new Promise(() => {}) : undefined);
    return async (...args: Args): Promise<Awaited<Result>> => {
      await haltIfKilled();
      try {
        return await call(...args);
      } finally {
        await haltIfKilled();
      }
    };
  }

  const storage = createOutboxStorage({
    getAllKeys: bindToProcess(() => [...keyValues.keys()]),
    getItem: bindToProcess((key: string) => keyValues.get(key) ?? null),
    removeItem: bindToProcess((key: string) => void keyValues.delete(key)),
    setItem: bindToProcess((key: string, value: string) => {
      keyValues.set(key, value);
      if (!phone.hasFaults || !random.isChosen(KILL_AFTER_WRITE_PROBABILITY)) return;
      countEvent("app killed after a write");
      killApp();
    }),
  });
  const secureStore = {
    get: bindToProcess((key: string) => secrets.get(key) ?? null),
    set: bindToProcess((key: string, value: string) => void secrets.set(key, value)),
    delete: bindToProcess((key: string) => void secrets.delete(key)),
  };
  const photoFiles = {
    getUri: (path: string) => path,
    save: () => Promise.reject(new Error("The simulation writes photo files itself")),
    exists: bindToProcess((path: string) => files.has(path)),
    delete: bindToProcess((path: string) => void files.delete(path)),
  };
  const { apiUrl, send, upload } = createFaultyNetwork({
    random,
    hasFaults: () => phone.hasFaults,
    isOnline,
    readFile: (path) => files.get(path) ?? Buffer.alloc(0),
    killApp,
    countEvent,
  });

  const session = createSession({ secureStore, store: createSessionStore(), createId: randomUUID });
  const apiClient = createApiClient({
    network: { apiUrl, send: bindToProcess(send), upload: bindToProcess(upload) },
    session,
    getNow,
    timeoutMs: phone.hasFaults ? FAULTY_TIMEOUT_MS : undefined,
  });
  const outbox = createOutbox({
    storage,
    transport: createOutboxTransport(apiClient, photoFiles),
    clock: { getNow, startTimer: () => () => {} },
    photoFiles,
    isOnline,
    getUserId: session.getUserId,
    createId: randomUUID,
    reportError: (error) => phone.errors.push(error),
  });
  const whenKilled = new Promise<null>(
    (resolve) => (lifetime.signal.onabort = () => resolve(null)),
  );
  return { session, outbox, lifetime, whenKilled };
}
