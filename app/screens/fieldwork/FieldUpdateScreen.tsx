import { SnapshotView } from "@/components/fieldwork/SnapshotView";
import { UpdateForm } from "@/components/fieldwork/update/UpdateForm";
import { useLeaveForm } from "@/components/fieldwork/use-leave-form";
import { DraftView } from "@/components/ui/DraftView";
import { Screen } from "@/components/ui/Screen";
import { NotFoundState } from "@/components/ui/states";
import { useAsset } from "@/hooks/queries/assets";
import { useUpdate, useUpdates } from "@/hooks/queries/submissions";
import { useOutboxItem } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { useTaskWork } from "@/hooks/use-task-work";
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

function TaskUpdate({ taskId }: { taskId: string }) {
  return (
    <SnapshotView query={useTaskWork(taskId)}>
      {({ task, localItems }) => {
        const localUpdate = localItems.find((item) => item.kind === "field_update");
        // An unsent update already answers a return.
        const updates = localUpdate ? [] : task.updates;
        const pendingUpdate =
          localUpdate?.payload.body ?? updates.find((update) => update.reviewStatus === "pending");
        const subject = buildTaskSubject(task, updates);
        const values = buildUpdateValues(
          subject,
          findCorrectable(updates),
          pendingUpdate?.progressPct,
        );
        return <UpdateDraft subject={subject} initialValues={values} />;
      }}
    </SnapshotView>
  );
}

function AssetDraft({ assetId, ownUpdates }: { assetId: string; ownUpdates: UpdateSummary[] }) {
  return (
    <SnapshotView query={useAsset(assetId)}>
      {(asset) => {
        const subject = buildAssetSubject(asset, ownUpdates);
        const values = buildUpdateValues(subject, findCorrectable(ownUpdates));
        return <UpdateDraft subject={subject} initialValues={values} />;
      }}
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
