import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import { createApi } from "@/tests/e2e/support/api";
import type { Phone, PhoneOptions } from "@/tests/e2e/support/phone";

const SUPERVISOR = { account: "north.supervisor" };
const QUEUE = "GET /triage/reports";

const openQueue = ({ page }: Phone) => page.getByRole("tab", { name: "Review" }).click();

/** Opens a demo report, and presses each named button in turn. */
function openReport(key: string, ...buttonNames: (string | RegExp)[]) {
  return async (phone: Phone) => {
    await phone.openScreen("ReportDetail", { reportId: `demo-report-${key}` });
    await expect(phone.page.getByRole("heading", { name: "Progress" })).toBeAttached();
    for (const name of buttonNames) {
      await phone.page.getByRole("button", { name, exact: true }).click();
    }
  };
}

defineScene("queue", SUPERVISOR, openQueue);

defineScene(
  "queue-empty",
  { ...SUPERVISOR, faults: (faults) => faults.respondEmpty(QUEUE) },
  openQueue,
);

defineScene("queue-no-match", SUPERVISOR, (phone) =>
  phone.openScreen("Review", { section: "reports", statuses: ["rejected"], isUnrouted: true }),
);

defineScene("queue-selection", SUPERVISOR, async (phone) => {
  await openQueue(phone);
  await phone.page.getByRole("button", { name: "Select reports" }).click();
  for (const row of await phone.page.getByRole("checkbox", { name: "Blocked drain" }).all()) {
    await row.click();
  }
});

defineScene("report-new", SUPERVISOR, openReport("unrouted"));

defineScene("report-flagged", SUPERVISOR, openReport("footpath-2"));

defineScene("report-tasks", SUPERVISOR, openReport("pothole"));

defineScene("menu", SUPERVISOR, openReport("drain", "More actions"));

defineScene("acknowledge", SUPERVISOR, openReport("unrouted", "Acknowledge"));

defineScene("reject", SUPERVISOR, openReport("drain", "More actions", /^Reject/));

defineScene("hide", SUPERVISOR, openReport("drain", "More actions", /^Hide/));

/** The scenes share one database, so this one hides the report only in its own responses. */
async function openHiddenReport(phone: Phone) {
  const api = await createApi(SUPERVISOR.account);
  const params = { path: { id: "demo-report-drain" } };
  const { data: report } = await api.GET("/reports/{id}", { params });
  const { data: detail } = await api.GET("/reports/{id}/triage", { params });
  const content = { isHidden: true, description: "", photoUrls: [], thumbnailUrl: null };
  phone.faults.respond("GET /reports/{id}", { ...report, ...content });
  phone.faults.respond("GET /reports/{id}/triage", { ...detail, hideReason: "Shows a child." });
  await openReport("drain")(phone);
}

defineScene("report-hidden", SUPERVISOR, openHiddenReport);

defineScene("restore", SUPERVISOR, async (phone) => {
  await openHiddenReport(phone);
  await phone.page.getByRole("button", { name: "Restore" }).click();
});

defineScene("assign", SUPERVISOR, openReport("drain", "Assign"));

defineScene("transfer", SUPERVISOR, openReport("drain", "More actions", /^Transfer/));

defineScene("merge", SUPERVISOR, openReport("drain", "More actions", /^Merge/));

defineScene("similar", SUPERVISOR, openReport("drain", /similar reports/));

defineScene("similar-confirmation", SUPERVISOR, openReport("drain", /similar reports/, "Merge"));

const CANDIDATES = "GET /reports/{id}/merge-candidates";
const MERGE_FAULTS: Record<string, PhoneOptions["faults"]> = {
  loading: (faults) => faults.hold(CANDIDATES),
  empty: (faults) => faults.respondEmpty(CANDIDATES),
  error: (faults) => faults.fail(CANDIDATES, 400),
};

for (const [state, faults] of Object.entries(MERGE_FAULTS)) {
  const openMerge = openReport("drain", "More actions", /^Merge/);
  defineScene(`merge-${state}`, { ...SUPERVISOR, faults }, openMerge);
}

defineScene(
  "merge-confirmation",
  SUPERVISOR,
  openReport("drain", "More actions", /^Merge/, /fish market/),
);

defineScene("mark-fixed", SUPERVISOR, async (phone) => {
  const api = await createApi(SUPERVISOR.account);
  const params = { path: { id: "demo-report-pothole-2" } };
  const { data } = await api.GET("/reports/{id}/triage", { params });
  phone.faults.respond("GET /reports/{id}/triage", data);
  await openReport("pothole", "Mark fixed")(phone);
  await phone.page.getByRole("radio", { name: "100%" }).click();
});

defineScene("flag", {}, openReport("drain", "Flag this report"));
