import { defineScene } from "@/dev/screenshots/define-scene";
import type { Endpoint } from "@/tests/e2e/support/api-faults";
import type { Phone } from "@/tests/e2e/support/phone";
import { expect } from "@/tests/e2e/support/test";

interface StaffScreen {
  name: string;
  /** The request that fills the screen. */
  endpoint: Endpoint;
  route: Parameters<Phone["openScreen"]>;
}

const MANAGER = { account: "north.manager" };

const LIST_SCREENS: StaffScreen[] = [
  { name: "agency-tasks", endpoint: "GET /tasks", route: ["Tasks", { scope: "all" }] },
  { name: "report-queue", endpoint: "GET /triage/reports", route: ["Review"] },
  { name: "programmes", endpoint: "GET /projects", route: ["Programmes"] },
  { name: "payments", endpoint: "GET /payments", route: ["Payments"] },
  { name: "history", endpoint: "GET /history", route: ["History"] },
];

const DETAIL_SCREENS: StaffScreen[] = [
  {
    name: "task",
    endpoint: "GET /tasks/{id}",
    route: ["TaskDetail", { taskId: "demo-task-tank" }],
  },
  {
    name: "update",
    endpoint: "GET /updates/{id}",
    route: ["UpdateReview", { updateId: "demo-update-tank" }],
  },
  {
    name: "survey",
    endpoint: "GET /survey-responses/{id}",
    route: ["SurveyResponseReview", { responseId: "demo-response-latrine" }],
  },
  {
    name: "project",
    endpoint: "GET /projects/{id}",
    route: ["ProjectDetail", { projectId: "demo-project-water" }],
  },
  {
    name: "contract",
    endpoint: "GET /contracts/{id}",
    route: ["ContractDetail", { contractId: "demo-contract-supply" }],
  },
  {
    name: "tender",
    endpoint: "GET /tenders/{id}",
    route: ["TenderDetail", { tenderId: "demo-tender-supply" }],
  },
  {
    name: "bill",
    endpoint: "GET /payments/{id}",
    route: ["BillDetail", { paymentId: "demo-bill-supply-3" }],
  },
];

const ERROR = { state: "error", status: 500, buttonName: "Retry" };
const DENIED = { state: "denied", status: 403, buttonName: "Go back" };
const NOT_FOUND = { state: "not-found", status: 404, buttonName: "Go back" };

function defineStates({ name, endpoint, route }: StaffScreen, failures: (typeof ERROR)[]): void {
  defineScene(`${name}-loading`, MANAGER, async (phone) => {
    phone.faults.hold(endpoint);
    await phone.openScreen(...route);
    await expect(phone.page.getByRole("progressbar", { name: "Loading" }).last()).toBeAttached();
  });

  defineScene(`${name}-offline`, MANAGER, async (phone) => {
    await phone.openScreen(...route);
    await phone.waitUntilIdle();
    await phone.setOnline(false);
  });

  for (const { state, status, buttonName } of failures) {
    defineScene(`${name}-${state}`, MANAGER, async (phone) => {
      phone.faults.fail(endpoint, status);
      await phone.openScreen(...route);
      await expect(phone.page.getByRole("button", { name: buttonName })).toBeVisible();
    });
  }
}

LIST_SCREENS.forEach((screen) => defineStates(screen, [ERROR]));
DETAIL_SCREENS.forEach((screen) => defineStates(screen, [ERROR, DENIED, NOT_FOUND]));
