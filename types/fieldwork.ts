import type { Schemas } from "@/types/api";

export type Task = Schemas["Task"];
export type TaskSummary = Schemas["TaskSummary"];
export type TaskStatus = Task["status"];
export type UpdateSummary = Schemas["FieldUpdateSummary"];
export type ReviewFlag = UpdateSummary["flags"][number];
export type Condition = NonNullable<UpdateSummary["condition"]>;
export type SurveyTemplate = Schemas["SurveyTemplate"];
export type SurveyField = Schemas["SurveyField"];
export type SurveyAnswers = Schemas["SurveyResponse"]["answers"];

export interface TaskFilters {
  scope: "mine" | "all";
  filter?: TaskStatus | "overdue";
}

/** What a submission is about. A form keeps its own copy, so a change to the task cannot close it. */
export interface WorkSubject {
  taskId: string | null;
  title: string;
  detail: string;
  target: Task["target"];
  asset: Task["asset"];
  hasPackage: boolean;
  lastApprovedPct: number | null;
  /** The returned submission that a new one corrects. */
  returned: { id: string; comment: string } | null;
}
