import { setTimeout as sleep } from "node:timers/promises";

import type { OutboxKindName } from "@/services/outbox/kinds";
import { MAX_ATTEMPT_COUNT } from "@/services/outbox/retry-policy";
import type { Credentials } from "@/storage/credentials";

import type { App, Phone } from "./phone";

const HOUR_MS = 60 * 60_000;
const CLOCK_JUMPS_MS = [HOUR_MS, -HOUR_MS, 72 * HOUR_MS, -72 * HOUR_MS];
/** The server's daily limit for an anonymous device, which is the lowest of any owner. */
const MAX_REPORTS_PER_OWNER = 10;
const MAX_DRAIN_SECONDS = 120;

/** Null is the anonymous citizen. */
export type Login = Credentials | null;

function switchUser(phone: Phone, login: Login) {
  return phone.useApp(({ session }) => (login ? session.start(login) : session.end()));
}

/** Chooses who submits next and what, keeping each owner within the daily limit for reports. */
export function createSubmissionChooser(phone: Phone, logins: Credentials[]) {
  const reportCounts = new Map<Login, number>();
  const canReport = (login: Login) => (reportCounts.get(login) ?? 0) < MAX_REPORTS_PER_OWNER;
  let login: Login = null;

  return async function chooseKind(): Promise<OutboxKindName> {
    if (phone.random.isChosen(0.2) || (!login && !canReport(null))) {
      login = phone.random.pick(canReport(null) ? [null, ...logins] : logins);
      phone.countEvent("user switch");
      await switchUser(phone, login);
    }
    if (login && !(canReport(login) && phone.random.isChosen(0.3))) {
      return phone.random.pick(["field_update", "survey_response"]);
    }
    reportCounts.set(login, (reportCounts.get(login) ?? 0) + 1);
    return "report";
  };
}

/** What can happen between two submissions. A sync that is not awaited overlaps the next one. */
export async function passTime(phone: Phone) {
  const { random, countEvent } = phone;
  phone.clockOffsetMs += 60_000;
  if (random.isChosen(0.1)) {
    countEvent("clock jump");
    phone.clockOffsetMs += random.pick(CLOCK_JUMPS_MS);
  }
  if (random.isChosen(0.05)) {
    countEvent("app restart");
    phone.killApp();
  }
  if (random.isChosen(phone.isOnline ? 0.05 : 0.3)) {
    countEvent("connectivity change");
    phone.isOnline = !phone.isOnline;
  }
  if (random.isChosen(0.7)) await phone.useApp(({ outbox }) => outbox.sync());
}

/** Presses Retry on items that ran out of attempts. A refused item stays, and counts as stuck. */
async function syncCurrentUser({ session, outbox }: App): Promise<boolean> {
  const listOwnItems = () =>
    Object.values(outbox.store.getState().items).filter(
      (item) => item.ownerId === session.getUserId(),
    );
  await outbox.load();
  for (const item of listOwnItems()) {
    if (item.attempts >= MAX_ATTEMPT_COUNT) await outbox.retry(item.id);
  }
  await outbox.sync({ ignoresBackoff: true });
  return listOwnItems().every((item) => item.state === "done" || isRefused(item));
}

function isRefused(item: { state: string; attempts: number }) {
  return item.state === "failed" && item.attempts < MAX_ATTEMPT_COUNT;
}

/** Each owner signs in on a good network. Returns the error codes of the items still unsent. */
export async function drainOutbox(phone: Phone, logins: Credentials[]) {
  phone.hasFaults = false;
  phone.isOnline = true;
  phone.killApp();
  for (const login of [null, ...logins]) {
    await switchUser(phone, login);
    for (let second = 0; second < MAX_DRAIN_SECONDS; second++) {
      phone.clockOffsetMs += HOUR_MS;
      if (await phone.useApp(syncCurrentUser)) break;
      // The server's limit per address lifts in real time.
      await sleep(1000);
    }
  }
  const items = await phone.useApp(async ({ outbox }) => outbox.store.getState().items);
  return Object.values(items)
    .filter((item) => item.state !== "done")
    .map((item) => item.lastError);
}
