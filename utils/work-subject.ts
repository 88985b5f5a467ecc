import type { Schemas } from "@/types/api";
import type { Task, UpdateSummary, WorkSubject } from "@/types/fieldwork";
import { DEFAULT_SITE_RADIUS_M } from "@/constants/limits";
import { joinMetadata } from "@/utils/text";

type Submission = Pick<UpdateSummary, "id" | "reviewStatus" | "reviewComment" | "supersedesId">;

/** `submissions` are newest first. */
export function findCorrectable<Row extends Submission>(submissions: Row[]): Row | undefined {
  const supersededIds = submissions.map((submission) => submission.supersedesId);
  const latest = submissions.find(({ id }) => !supersededIds.includes(id));
  return latest?.reviewStatus === "returned" ? latest : undefined;
}

function findReturned(submissions: Submission[]): WorkSubject["returned"] {
  const returned = findCorrectable(submissions);
  return returned ? { id: returned.id, comment: returned.reviewComment } : null;
}

/** `submissions` are the task's earlier ones of the kind that is being made. */
export function buildTaskSubject(task: Task, submissions: Submission[]): WorkSubject {
  const lastApproved = task.updates.find((update) => update.reviewStatus === "approved");
  return {
    taskId: task.id,
    title: task.title,
    detail: joinMetadata(task.projectName, task.packageName) || (task.target?.name ?? ""),
    target: task.target,
    asset: task.asset,
    hasPackage: task.packageId !== null,
    lastApprovedPct: task.packageProgressPct ?? lastApproved?.progressPct ?? null,
    returned: findReturned(submissions),
  };
}

/** `ownSubmissions` are the user's earlier ones on the asset that belong to no task. */
export function buildAssetSubject(
  asset: Schemas["Asset"],
  ownSubmissions: Submission[],
): WorkSubject {
  const { id, name, lat, lng } = asset;
  return {
    taskId: null,
    title: name,
    detail: asset.siteName ?? "",
    target: { kind: "asset", name, lat, lng, radiusM: DEFAULT_SITE_RADIUS_M },
    asset: { id, name, components: asset.components.map(({ id, name }) => ({ id, name })) },
    hasPackage: false,
    lastApprovedPct: null,
    returned: findReturned(ownSubmissions),
  };
}

/** The fields of a request body that say what it is about. A task implies the rest. */
export function buildSubjectIds({ taskId, asset, returned }: WorkSubject) {
  return { taskId, assetId: asset?.id ?? null, supersedesId: returned?.id ?? null };
}

/** Distinguishes the drafts of one form. */
export function getSubjectKey({ taskId, asset }: WorkSubject): string {
  return taskId ? `task/${taskId}` : `asset/${asset?.id}`;
}

/** The task of a started draft. An update with no photo is not started: opening the camera saves one. */
export function getDraftTaskId(draft: { formKey: string; photoCount: number }): string | undefined {
  const [formName, subjectKind, subjectId] = draft.formKey.split("/");
  const isStarted = formName === "survey" || draft.photoCount > 0;
  return subjectKind === "task" && isStarted ? subjectId : undefined;
}
