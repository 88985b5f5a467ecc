import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { AssigneeField } from "@/components/tasks/AssigneeField";
import { DueDateField } from "@/components/tasks/DueDateField";
import { ReportField } from "@/components/tasks/form/ReportField";
import { AssetField, ProjectField, ProjectPartFields } from "@/components/tasks/form/SubjectFields";
import { RecordField, type NamedRecord } from "@/components/tasks/RecordField";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Field } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { RestoredDraftNotice } from "@/components/ui/RestoredDraftNotice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { showToast } from "@/components/ui/Toast";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/context/AppProvider";
import { useCreateTask } from "@/hooks/queries/tasks";
import { useDraftAutosave } from "@/hooks/use-draft-autosave";
import { useFieldScroll } from "@/hooks/use-field-scroll";
import { useIsOnline } from "@/hooks/use-is-online";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { useSurveyOptions } from "@/hooks/use-survey-options";
import { hasErrorCode } from "@/services/api/api-error";
import type { Draft } from "@/services/drafts";
import {
  buildTaskBody,
  createTaskSchema,
  TASK_SUBJECT_KINDS,
  type TaskValues,
} from "@/utils/task-form";

type RecordName = Exclude<keyof TaskValues, "title" | "subjectKind" | "dueDate">;

interface TaskFormProps {
  draft: Draft<TaskValues>;
  /** The values when there is no draft to restore. */
  initialValues: TaskValues;
  onCreated: () => void;
}

export function TaskForm({ draft, initialValues, onCreated }: TaskFormProps) {
  const strings = useStrings();
  const { errors: errorStrings, taskForm } = strings;
  const { reportError } = useServices();
  const isOnline = useIsOnline();
  const mutation = useCreateTask();
  const surveys = useSurveyOptions();
  const { scrollRef, recordOffset, scrollToFirst } = useFieldScroll();
  const { control, formState, handleSubmit, setValue, subscribe } = useValidatedForm(
    createTaskSchema(strings),
    {
      defaultValues: draft.restoredValues ?? initialValues,
      shouldFocusError: false,
    },
  );
  const values = useWatch({ control, compute: (allValues: TaskValues) => allValues });
  useDraftAutosave(draft, subscribe);
  const changeOptions = { shouldValidate: formState.isSubmitted };

  function bindRecord(name: RecordName) {
    return {
      value: values[name],
      onChange: (record: NamedRecord | null) => setValue(name, record, changeOptions),
      error: formState.errors[name]?.message,
    };
  }

  function changeProject(project: NamedRecord | null) {
    if (project?.id === values.project?.id) return;
    setValue("package", null);
    setValue("site", null);
    setValue("project", project, changeOptions);
  }

  function finishForm() {
    draft.discard().catch(reportError);
    onCreated();
  }

  function createTask(validValues: TaskValues) {
    mutation.mutate(buildTaskBody(draft.id, validValues), {
      onSuccess() {
        showToast("success", taskForm.created);
        finishForm();
      },
      // An earlier attempt arrived although its response was lost, and the form has changed since.
      onError(error) {
        if (!hasErrorCode(error, "id_conflict")) return;
        showToast("info", errorStrings.id_conflict);
        finishForm();
      },
    });
  }

  const footer = (
    <>
      {isOnline ? (
        <ErrorNotice error={mutation.error} />
      ) : (
        <Notice icon="cloud-off-outline" title={taskForm.needsConnection} />
      )}
      <Button
        icon="account-arrow-right"
        label={taskForm.submit}
        isDisabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={() =>
          void handleSubmit(createTask, (invalid) => scrollToFirst(Object.keys(invalid)))()
        }
      />
    </>
  );

  return (
    <ScrollContent scrollRef={scrollRef} footer={footer}>
      {Boolean(draft.restoredValues?.title) && <RestoredDraftNotice />}
      <FormTextField
        control={control}
        name="title"
        label={taskForm.taskTitle}
        placeholder={taskForm.titlePlaceholder}
      />
      <Field label={taskForm.subject}>
        <SegmentedControl
          label={taskForm.subject}
          options={TASK_SUBJECT_KINDS.map((value) => ({ value, label: taskForm.subjects[value] }))}
          value={values.subjectKind}
          onChange={(value) => setValue("subjectKind", value)}
        />
      </Field>
      {values.subjectKind === "site" && (
        <ProjectField {...bindRecord("project")} onChange={changeProject} />
      )}
      {values.subjectKind === "site" && values.project && (
        <ProjectPartFields
          projectId={values.project.id}
          site={bindRecord("site")}
          workPackage={bindRecord("package")}
        />
      )}
      {values.subjectKind === "report" && <ReportField {...bindRecord("report")} />}
      {values.subjectKind === "asset" && <AssetField {...bindRecord("asset")} />}
      <View onLayout={(event) => recordOffset("assignee", event)}>
        <AssigneeField {...bindRecord("assignee")} />
      </View>
      <View style={styles.group} onLayout={(event) => recordOffset("dueDate", event)}>
        <DueDateField
          value={values.dueDate}
          onChange={(value) => setValue("dueDate", value, changeOptions)}
          error={formState.errors.dueDate?.message}
        />
      </View>
      <RecordField
        label={taskForm.survey}
        noneLabel={taskForm.noSurvey}
        {...surveys}
        {...bindRecord("surveyTemplate")}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
