import { buildTask } from "@/dev/api-server/routes/fieldwork-records";
import { applyLocalSubmissions, arrangeTasks, isTaskOverdue } from "@/utils/task-list";

const QUEUED = { taskId: "task", isFailed: false, isSent: false };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 30) }));
afterEach(() => jest.useRealTimers());

test.each([
  ["open", "2027-01-09", true],
  ["returned", "2027-01-09", true],
  ["open", "2027-01-10", false],
  ["submitted", "2027-01-09", false],
] as const)("a task that is %s and due on %s has overdue = %s", (status, dueDate, expected) => {
  expect(isTaskOverdue(buildTask({ status, dueDate }))).toBe(expected);
});

test("tasks are grouped by status with returned ones first", () => {
  const tasks = (["approved", "open", "submitted", "returned"] as const).map((status) =>
    buildTask({ status }),
  );

  expect(arrangeTasks(tasks).map((task) => task.status)).toEqual([
    "returned",
    "open",
    "submitted",
    "approved",
  ]);
});

test.each([
  ["a queued submission makes a task submitted", "returned", QUEUED, "submitted", "waiting"],
  [
    "a sent submission keeps a task submitted",
    "open",
    { ...QUEUED, isSent: true },
    "submitted",
    null,
  ],
  [
    "a failed submission leaves a task open",
    "open",
    { ...QUEUED, isFailed: true },
    "open",
    "failed",
  ],
  ["a cancelled task stays cancelled", "cancelled", QUEUED, "cancelled", "waiting"],
  [
    "another task's submission changes nothing",
    "open",
    { ...QUEUED, taskId: "other" },
    "open",
    null,
  ],
] as const)("%s", (_title, initialStatus, submission, status, sendState) => {
  const task = applyLocalSubmissions(buildTask({ status: initialStatus }), [submission]);

  expect(task).toMatchObject({ status, sendState });
});
