import { expect } from "@playwright/test";

import { defineScene } from "@/dev/screenshots/define-scene";
import { createApi } from "@/tests/e2e/support/api";
import type { Phone } from "@/tests/e2e/support/phone";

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

defineScene("assign", SUPERVISOR, openReport("drain", "Assign"));

defineScene("transfer", SUPERVISOR, openReport("drain", "More actions", /^Transfer/));

defineScene("merge", SUPERVISOR, openReport("drain", "More actions", /^Merge/));

defineScene(
  "merge-confirmation",
  SUPERVISOR,
  openReport("drain", "More actions", /^Merge/, /fish market/),
);

defineScene("mark-fixed", SUPERVISOR, async (phone) => {
  const api = await createApi(SUPERVISOR.account);
  const params = { path: { id: "demo-report-pothole-2" } };
  const { data } = await api.GET("/reports/{id}/triage", { params });
  await phone.faults.respond("GET /reports/{id}/triage", data);
  await openReport("pothole", "Mark fixed")(phone);
  await phone.page.getByRole("radio", { name: "100%" }).click();
});

defineScene("flag", {}, openReport("drain", "Flag this report"));
