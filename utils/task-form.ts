import { z } from "zod/v3";

import type { Strings } from "@/constants/i18n";
import type { Schemas } from "@/types/api";
import { countCharacters } from "@/utils/text";

const MAX_TITLE_LENGTH = 200;

export const TASK_SUBJECT_KINDS = ["site", "report", "asset"] as const;

const recordSchema = z.object({ id: z.string(), name: z.string() }).nullable();

export const taskDraftSchema = z.object({
  title: z.string(),
  subjectKind: z.enum(TASK_SUBJECT_KINDS),
  project: recordSchema,
  package: recordSchema,
  site: recordSchema,
  report: recordSchema,
  asset: recordSchema,
  surveyTemplate: recordSchema,
  assignee: recordSchema,
  dueDate: z.string().nullable(),
});

export type TaskValues = z.infer<typeof taskDraftSchema>;

export const EMPTY_TASK_VALUES: TaskValues = {
  title: "",
  subjectKind: "site",
  project: null,
  package: null,
  site: null,
  report: null,
  asset: null,
  surveyTemplate: null,
  assignee: null,
  dueDate: null,
};

export function createTaskSchema({ common }: Strings) {
  return taskDraftSchema.superRefine((values, context) => {
    const addIssue = (name: keyof TaskValues, message: string) =>
      context.addIssue({ code: "custom", path: [name], message });

    const titleLength = countCharacters(values.title);
    if (titleLength === 0) addIssue("title", common.required);
    if (titleLength > MAX_TITLE_LENGTH) addIssue("title", common.formatTooLong(MAX_TITLE_LENGTH));
    // The site's field appears only after a project is chosen.
    const subjectName =
      values.subjectKind === "site" && !values.project ? "project" : values.subjectKind;
    for (const name of [subjectName, "assignee", "dueDate"] as const) {
      if (!values[name]) addIssue(name, common.required);
    }
  });
}

/** `values` must have passed `createTaskSchema`. Choices of another subject kind are left out. */
export function buildTaskBody(id: string, values: TaskValues): Schemas["TaskInputRequest"] {
  const subjectIds = {
    site: { projectId: values.project?.id, packageId: values.package?.id, siteId: values.site?.id },
    report: { reportId: values.report?.id },
    asset: { assetId: values.asset?.id },
  };
  return {
    id,
    title: values.title,
    assigneeId: values.assignee?.id ?? "",
    dueDate: values.dueDate ?? "",
    surveyTemplateId: values.surveyTemplate?.id,
    ...subjectIds[values.subjectKind],
  };
}
