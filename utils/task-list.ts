import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import type { TaskFilters, TaskStatus, TaskSummary } from "@/types/fieldwork";

/** In list order. */
export const TASK_STATUSES = [
  "returned",
  "open",
  "submitted",
  "approved",
  "cancelled",
] as const satisfies TaskStatus[];

/** A submission on this phone that the server's copy of its task does not show yet. */
export interface LocalSubmission {
  taskId: string | null;
  isFailed: boolean;
  isSent: boolean;
}

export type WithSendState<Row> = Row & { sendState: "waiting" | "failed" | null };

export function isTaskClosed(status: TaskFilters["filter"]): boolean {
  return status === "approved" || status === "cancelled";
}

export function isTaskActionable({ status }: TaskSummary): boolean {
  return status === "open" || status === "returned";
}

/** Negative once the due date has passed. */
export function getDaysUntilDue({ dueDate }: TaskSummary): number {
  return differenceInCalendarDays(parseISO(dueDate), Date.now());
}

export function isTaskOverdue(task: TaskSummary): boolean {
  return isTaskActionable(task) && getDaysUntilDue(task) < 0;
}

/** Gives the task the status that it will have once the phone's submissions arrive. */
export function applyLocalSubmissions<Row extends TaskSummary>(
  task: Row,
  submissions: LocalSubmission[],
): WithSendState<Row> {
  const ownSubmissions = submissions.filter(({ taskId }) => taskId === task.id);
  const isSubmitted =
    task.status !== "cancelled" && ownSubmissions.some(({ isFailed }) => !isFailed);
  const status = isSubmitted ? "submitted" : task.status;
  if (ownSubmissions.some(({ isFailed }) => isFailed))
    return { ...task, status, sendState: "failed" };
  const isWaiting = ownSubmissions.some(({ isSent }) => !isSent);
  return { ...task, status, sendState: isWaiting ? "waiting" : null };
}

/** Groups tasks by status, and keeps the server's order within a group. */
export function arrangeTasks<Row extends TaskSummary>(
  tasks: Row[],
  filter?: TaskFilters["filter"],
): Row[] {
  const matches = tasks.filter((task) =>
    filter === "overdue" ? isTaskOverdue(task) : !filter || task.status === filter,
  );
  return TASK_STATUSES.flatMap((status) => matches.filter((task) => task.status === status));
}

export function countTasks(tasks: TaskSummary[]) {
  const countStatus = (status: TaskStatus) => tasks.filter((task) => task.status === status).length;
  return {
    returned: countStatus("returned"),
    open: countStatus("open"),
    submitted: countStatus("submitted"),
    overdue: tasks.filter(isTaskOverdue).length,
  };
}
