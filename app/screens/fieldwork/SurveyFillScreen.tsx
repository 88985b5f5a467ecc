import { SnapshotView } from "@/components/fieldwork/SnapshotView";
import { SurveyForm, type SurveyFormProps } from "@/components/fieldwork/survey/SurveyForm";
import { useLeaveForm } from "@/components/fieldwork/use-leave-form";
import { DraftView } from "@/components/ui/DraftView";
import { Screen } from "@/components/ui/Screen";
import { NotFoundState } from "@/components/ui/states";
import { useAsset } from "@/hooks/queries/assets";
import { useSurveyResponse } from "@/hooks/queries/submissions";
import { useOfflineTasks } from "@/hooks/queries/tasks";
import { useOutboxItem } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { useTaskWork } from "@/hooks/use-task-work";
import type { Schemas } from "@/types/api";
import type { ScreenProps } from "@/types/navigation";
import { buildSurveyValues, listPhotoPaths, surveyDraftSchema } from "@/utils/survey-form";
import {
  buildAssetSubject,
  buildTaskSubject,
  findCorrectable,
  getSubjectKey,
} from "@/utils/work-subject";

function SurveyDraft(props: Omit<SurveyFormProps, "draft" | "onSubmitted">) {
  const leaveForm = useLeaveForm();
  return (
    <DraftView
      formKey={`survey/${getSubjectKey(props.subject)}/${props.initialValues.template.seriesId}`}
      schema={surveyDraftSchema}
      getPhotoPaths={listPhotoPaths}
      editedItemId={props.editedItem?.id}
    >
      {(draft) => <SurveyForm draft={draft} onSubmitted={leaveForm} {...props} />}
    </DraftView>
  );
}

function TaskSurvey({ taskId }: { taskId: string }) {
  return (
    <SnapshotView query={useTaskWork(taskId)}>
      {({ task, localItems }) => {
        if (!task.surveyTemplate) return <NotFoundState />;
        // An unsent response already answers a return.
        const responses = localItems.length > 0 ? [] : task.surveyResponses;
        const returnedAnswers = findCorrectable(responses)?.answers;
        return (
          <SurveyDraft
            subject={buildTaskSubject(task, responses)}
            initialValues={buildSurveyValues(task.surveyTemplate, returnedAnswers)}
          />
        );
      }}
    </SnapshotView>
  );
}

interface AssetSurveyProps {
  assetId: string;
  templateId: string;
  /** The response to correct. Its template may have a newer version by now. */
  returned?: Schemas["SurveyResponse"];
}

function AssetSurvey({ assetId, templateId, returned }: AssetSurveyProps) {
  const assetQuery = useAsset(assetId);
  return (
    <SnapshotView query={useOfflineTasks()}>
      {({ surveyTemplates }) => {
        const template = surveyTemplates.find(
          ({ id, seriesId }) => id === templateId || seriesId === returned?.template.seriesId,
        );
        if (!template) return <NotFoundState />;
        return (
          <SnapshotView query={assetQuery}>
            {(asset) => (
              <SurveyDraft
                subject={buildAssetSubject(asset, returned ? [returned] : [])}
                initialValues={buildSurveyValues(template, returned?.answers)}
              />
            )}
          </SnapshotView>
        );
      }}
    </SnapshotView>
  );
}

function ReturnedSurvey({ returnedResponseId }: { returnedResponseId: string }) {
  return (
    <SnapshotView query={useSurveyResponse(returnedResponseId)}>
      {(response) =>
        response.assetId ? (
          <AssetSurvey
            assetId={response.assetId}
            templateId={response.templateId}
            returned={response}
          />
        ) : (
          <NotFoundState />
        )
      }
    </SnapshotView>
  );
}

function EditedSurvey({ editedItemId }: { editedItemId: string }) {
  const item = useOutboxItem("survey_response", editedItemId);
  if (!item) return <NotFoundState />;
  const { subject, values } = item.payload;
  return <SurveyDraft subject={subject} initialValues={values} editedItem={item} />;
}

export function SurveyFillScreen({ route: { params } }: ScreenProps<"SurveyFill">) {
  const { survey } = useStrings();
  return (
    <Screen title={survey.title}>
      {"taskId" in params && <TaskSurvey {...params} />}
      {"assetId" in params && <AssetSurvey {...params} />}
      {"returnedResponseId" in params && <ReturnedSurvey {...params} />}
      {"editedItemId" in params && <EditedSurvey {...params} />}
    </Screen>
  );
}
