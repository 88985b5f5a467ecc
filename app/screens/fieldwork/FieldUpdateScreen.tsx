import { SnapshotView } from "@/components/fieldwork/SnapshotView";
import { UpdateForm } from "@/components/fieldwork/update/UpdateForm";
import { useLeaveForm } from "@/components/fieldwork/use-leave-form";
import { DraftView } from "@/components/ui/DraftView";
import { Screen } from "@/components/ui/Screen";
import { NotFoundState } from "@/components/ui/states";
import { useAsset } from "@/hooks/queries/assets";
import { useUpdate, useUpdates } from "@/hooks/queries/submissions";
import { useTask } from "@/hooks/queries/tasks";
import { useOutboxItem } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { UpdateSummary, WorkSubject } from "@/types/fieldwork";
import type { ScreenProps } from "@/types/navigation";
import {
  buildEditedUpdateValues,
  buildUpdateValues,
  updateDraftSchema,
  type UpdateValues,
} from "@/utils/update-form";
import {
  buildAssetSubject,
  buildTaskSubject,
  findCorrectable,
  getSubjectKey,
} from "@/utils/work-subject";

interface UpdateDraftProps {
  subject: WorkSubject;
  initialValues: UpdateValues;
  editedItemId?: string;
}

function UpdateDraft({ subject, initialValues, editedItemId }: UpdateDraftProps) {
  const leaveForm = useLeaveForm();
  return (
    <DraftView
      formKey={`update/${getSubjectKey(subject)}`}
      schema={updateDraftSchema}
      getPhotoPaths={({ photo }) => (photo ? [photo.path] : [])}
      editedItemId={editedItemId}
    >
      {(draft) => (
        <UpdateForm
          draft={draft}
          subject={subject}
          initialValues={initialValues}
          onSubmitted={leaveForm}
        />
      )}
    </DraftView>
  );
}

function NewUpdateDraft({
  subject,
  earlierUpdates,
}: {
  subject: WorkSubject;
  earlierUpdates: UpdateSummary[];
}) {
  const initialValues = buildUpdateValues(subject, findCorrectable(earlierUpdates));
  return <UpdateDraft subject={subject} initialValues={initialValues} />;
}

function TaskUpdate({ taskId }: { taskId: string }) {
  return (
    <SnapshotView query={useTask(taskId)}>
      {(task) => (
        <NewUpdateDraft
          subject={buildTaskSubject(task, task.updates)}
          earlierUpdates={task.updates}
        />
      )}
    </SnapshotView>
  );
}

function AssetDraft({ assetId, ownUpdates }: { assetId: string; ownUpdates: UpdateSummary[] }) {
  return (
    <SnapshotView query={useAsset(assetId)}>
      {(asset) => (
        <NewUpdateDraft
          subject={buildAssetSubject(asset, ownUpdates)}
          earlierUpdates={ownUpdates}
        />
      )}
    </SnapshotView>
  );
}

function AssetUpdate({ assetId }: { assetId: string }) {
  const userId = useCurrentUser()?.id;
  const updates = useUpdates({ assetId }).data ?? [];
  const ownUpdates = updates.filter((update) => update.submitterId === userId && !update.taskId);
  return <AssetDraft assetId={assetId} ownUpdates={ownUpdates} />;
}

function ReturnedUpdate({ returnedUpdateId }: { returnedUpdateId: string }) {
  return (
    <SnapshotView query={useUpdate(returnedUpdateId)}>
      {(update) =>
        update.assetId ? (
          <AssetDraft assetId={update.assetId} ownUpdates={[update]} />
        ) : (
          <NotFoundState />
        )
      }
    </SnapshotView>
  );
}

function EditedUpdate({ editedItemId }: { editedItemId: string }) {
  const item = useOutboxItem("field_update", editedItemId);
  if (!item) return <NotFoundState />;
  const values = buildEditedUpdateValues(item.payload, item.localPhotoPaths[0]);
  return (
    <UpdateDraft subject={item.payload.subject} initialValues={values} editedItemId={item.id} />
  );
}

export function FieldUpdateScreen({ route: { params } }: ScreenProps<"FieldUpdate">) {
  const { fieldUpdate } = useStrings();
  return (
    <Screen title={fieldUpdate.title}>
      {"taskId" in params && <TaskUpdate {...params} />}
      {"assetId" in params && <AssetUpdate {...params} />}
      {"returnedUpdateId" in params && <ReturnedUpdate {...params} />}
      {"editedItemId" in params && <EditedUpdate {...params} />}
    </Screen>
  );
}
