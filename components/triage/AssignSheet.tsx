import { addDays } from "date-fns/addDays";
import { useState } from "react";
import { Controller } from "react-hook-form";

import { AssigneeField } from "@/components/tasks/AssigneeField";
import { DueDateField } from "@/components/tasks/DueDateField";
import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import type { Report } from "@/hooks/queries/reports";
import { useAssignReport } from "@/hooks/queries/triage";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { toIsoDate } from "@/utils/format";
import { createId } from "@/utils/id";
import { buildTaskBody, createTaskSchema, EMPTY_TASK_VALUES } from "@/utils/task-form";

const DEFAULT_DUE_DAY_COUNT = 3;

export function AssignSheet({ report, ...sheetState }: SheetState & { report: Report }) {
  const strings = useStrings();
  const { triage, taskForm, categories } = strings;
  const { submit, sheetProps } = useSheetAction(useAssignReport(report.id), sheetState);
  // Fixed when the sheet opens: a retry repeats the id, and a colleague's change is a conflict.
  const [{ taskId, expectedStatus }] = useState(() => ({
    taskId: createId(),
    expectedStatus: report.status,
  }));
  const { control, handleSubmit } = useValidatedForm(createTaskSchema(strings), {
    defaultValues: {
      ...EMPTY_TASK_VALUES,
      subjectKind: "report",
      report: { id: report.id, name: "" },
      // Not the description: a task's title enters the history, which holds no citizen's text.
      title: triage.formatTaskTitle(categories[report.category]),
      dueDate: toIsoDate(addDays(new Date(), DEFAULT_DUE_DAY_COUNT)),
    },
  });

  const assignReport = handleSubmit((values) =>
    submit(
      { ...buildTaskBody(taskId, values), expectedStatus },
      triage.formatAssigned(values.assignee?.name ?? ""),
    ),
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title={triage.assignTitle}
      confirmLabel={triage.assign}
      onConfirm={() => void assignReport()}
    >
      <Controller
        control={control}
        name="assignee"
        render={({ field: { value, onChange }, fieldState }) => (
          <AssigneeField value={value} onChange={onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange } }) => (
          <DueDateField value={value} onChange={onChange} />
        )}
      />
      <FormTextField control={control} name="title" label={taskForm.taskTitle} />
    </ConfirmSheet>
  );
}
