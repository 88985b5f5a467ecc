import { z } from "zod/v3";

import type { Strings } from "@/constants/i18n";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { Schemas } from "@/types/api";
import type { Condition, UpdateSummary, WorkSubject } from "@/types/fieldwork";
import { fixSchema, stampedPhotoSchema } from "@/utils/capture-stamps";
import { countCharacters, trimText } from "@/utils/text";
import { buildSubjectIds } from "@/utils/work-subject";

export const CONDITIONS = ["good", "fair", "poor", "broken"] as const satisfies Condition[];

export interface UpdatePayload {
  body: Omit<Schemas["FieldUpdateInputRequest"], "id" | "photoUrl">;
  /** For the Outbox's row and for editing. It is not sent. */
  subject: WorkSubject;
}

export const updateDraftSchema = z.object({
  photo: stampedPhotoSchema.nullable(),
  /** Stamps a photo that Android returns after killing the app while the camera was open. */
  cameraOpeningFix: fixSchema.nullable(),
  progressPct: z.number(),
  note: z.string(),
  componentId: z.string().nullable(),
  condition: z.enum(CONDITIONS).nullable(),
});

export type UpdateValues = z.infer<typeof updateDraftSchema>;

export function createUpdateSchema({ common, fieldUpdate }: Strings) {
  return updateDraftSchema.extend({
    photo: updateDraftSchema.shape.photo.transform((photo, context) => {
      if (photo?.fix) return { ...photo, fix: photo.fix };
      const message = photo ? fieldUpdate.fixRequired : fieldUpdate.photoRequired;
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    }),
    note: z
      .string()
      .refine(
        (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
        common.formatTooLong(MAX_NOTE_LENGTH),
      ),
  });
}

export type ValidUpdateValues = z.output<ReturnType<typeof createUpdateSchema>>;

/**
 * A correction starts from what the returned update said, and needs a new photo. Any other update
 * starts from the highest progress that is approved or awaits review.
 */
export function buildUpdateValues(
  { lastApprovedPct }: WorkSubject,
  returned?: UpdateSummary,
  pendingPct = 0,
): UpdateValues {
  return {
    photo: null,
    cameraOpeningFix: null,
    progressPct: returned?.progressPct ?? Math.max(lastApprovedPct ?? 0, pendingPct),
    note: returned?.note ?? "",
    componentId: returned?.componentId ?? null,
    condition: returned?.condition ?? null,
  };
}

export function buildUpdatePayload(subject: WorkSubject, values: ValidUpdateValues): UpdatePayload {
  const { capturedAt, fix } = values.photo;
  return {
    subject,
    body: {
      ...buildSubjectIds(subject),
      capturedAt,
      photoLat: fix.lat,
      photoLng: fix.lng,
      accuracyM: fix.accuracyM,
      isMocked: fix.isMocked,
      progressPct: values.progressPct,
      note: trimText(values.note),
      componentId: values.condition && values.componentId,
      condition: values.condition,
    },
  };
}

/** The form's values for a failed outbox item, with its capture stamps unchanged. */
export function buildEditedUpdateValues({ body }: UpdatePayload, photoPath = ""): UpdateValues {
  const fix = {
    lat: body.photoLat,
    lng: body.photoLng,
    accuracyM: body.accuracyM ?? null,
    isMocked: body.isMocked ?? false,
  };
  return {
    photo: { path: photoPath, capturedAt: body.capturedAt, fix },
    cameraOpeningFix: null,
    progressPct: body.progressPct,
    note: body.note ?? "",
    componentId: body.componentId ?? null,
    condition: body.condition ?? null,
  };
}
