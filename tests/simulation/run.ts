import { deepStrictEqual } from "node:assert";
import { isDeepStrictEqual, parseArgs } from "node:util";

import { Phone } from "./phone";
import { createRandom } from "./random";
import { prepareDatabase, readStoredRecords, Server, type StoredRecord } from "./server";
import { submitItem } from "./submissions";
import { createSubmissionChooser, drainOutbox, passTime } from "./user-actions";

const USERS_PER_PHONE = 2;

const { values: options } = parseArgs({
  options: {
    submissions: { type: "string", default: "1000" },
    phones: { type: "string", default: "8" },
    "server-restarts": { type: "string", default: "5" },
    seed: { type: "string", default: "1" },
  },
});
const submissionCount = Number(options.submissions);
const phoneCount = Number(options.phones);
const restartInterval = Math.ceil(submissionCount / (Number(options["server-restarts"]) + 1));

const server = new Server();
const eventCounts: Record<string, number> = {};
const countEvent = (name: string) => void (eventCounts[name] = (eventCounts[name] ?? 0) + 1);

function compareRecords(expectedRecords: StoredRecord[], storedRecords: StoredRecord[]) {
  const violations = { lost: 0, duplicated: 0, wrongUser: 0, damagedPhotos: 0 };
  for (const expected of expectedRecords) {
    const [stored, ...duplicates] = storedRecords.filter(({ label }) => label === expected.label);
    violations.duplicated += duplicates.length;
    if (!stored) violations.lost++;
    else if (stored.owner !== expected.owner) violations.wrongUser++;
    else if (!isDeepStrictEqual(stored.photoHashes, expected.photoHashes))
      violations.damagedPhotos++;
  }
  return violations;
}

async function runSimulation() {
  const fixture = prepareDatabase(phoneCount * USERS_PER_PHONE);
  const expectedRecords: StoredRecord[] = [];
  let startedCount = 0;

  async function runPhone(index: number) {
    const phone = new Phone(createRandom(`${options.seed}/${index}`), countEvent);
    const logins = fixture.logins.slice(index * USERS_PER_PHONE, (index + 1) * USERS_PER_PHONE);
    const chooseKind = createSubmissionChooser(phone, logins);
    while (startedCount < submissionCount) {
      if (startedCount++ % restartInterval === 0) {
        if (startedCount > 1) countEvent("server restart");
        void server.restart();
      }
      await server.whenReady;
      expectedRecords.push(await submitItem(phone, fixture, await chooseKind()));
      await passTime(phone);
    }
    return { unsentErrors: await drainOutbox(phone, logins), crashes: phone.errors };
  }

  const phones = await Promise.all(
    Array.from({ length: phoneCount }, (_, index) => runPhone(index)),
  );
  const result = {
    ...compareRecords(expectedRecords, readStoredRecords()),
    unsentErrors: phones.flatMap((phone) => phone.unsentErrors),
    crashes: phones.flatMap((phone) => phone.crashes),
  };
  console.log(`${expectedRecords.length} submissions, seed ${options.seed}`, eventCounts, result);
  deepStrictEqual(result, {
    lost: 0,
    duplicated: 0,
    wrongUser: 0,
    damagedPhotos: 0,
    unsentErrors: [],
    crashes: [],
  });
}

// The server has its own process group, so it would outlive an interrupted or failed run.
process.on("exit", () => void server.kill());
process.on("SIGINT", () => process.exit(130));
process.on("SIGTERM", () => process.exit(143));

// Killed apps leave timers behind, so the process does not end by itself.
void runSimulation().then(() => process.exit(0));
