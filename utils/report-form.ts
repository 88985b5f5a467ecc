import { z } from "zod/v3";

import { REPORT_CATEGORIES } from "@/constants/categories";
import type { Strings } from "@/constants/i18n";
import { MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH } from "@/constants/limits";
import type { Schemas } from "@/types/api";
import type { ReportPrefill } from "@/types/navigation";
import { countCharacters, joinMetadata, trimText } from "@/utils/text";

export type ReportPayload = Omit<Schemas["ReportSubmissionRequest"], "id" | "photoUrls">;

/** The form's values at any moment, complete or not. */
const reportDraftSchema = z.object({
  category: z.enum(REPORT_CATEGORIES).nullable(),
  photoPaths: z.array(z.string()),
  description: z.string(),
  pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  linkedAsset: z
    .object({
      label: z.string(),
      assetId: z.string().nullish(),
      componentId: z.string().nullish(),
      assetCode: z.string().nullish(),
    })
    .nullable(),
  previousReportId: z.string().nullish(),
});

export type ReportFormValues = z.infer<typeof reportDraftSchema>;

export function createReportSchema({ common, newReport }: Strings) {
  const { category, photoPaths, description, pin } = reportDraftSchema.shape;
  return reportDraftSchema.extend({
    category: category.pipe(z.enum(REPORT_CATEGORIES, { message: newReport.categoryRequired })),
    photoPaths: photoPaths.min(1, newReport.photoRequired),
    description: description
      .refine(
        (text) => countCharacters(text) >= MIN_DESCRIPTION_LENGTH,
        newReport.formatTooShort(MIN_DESCRIPTION_LENGTH),
      )
      .refine(
        (text) => countCharacters(text) <= MAX_DESCRIPTION_LENGTH,
        common.formatTooLong(MAX_DESCRIPTION_LENGTH),
      ),
    pin: pin.pipe(z.object(pin.unwrap().shape, { message: newReport.locationRequired })),
  });
}

export type ValidReportValues = z.output<ReturnType<typeof createReportSchema>>;

/** A prefilled form keeps its own draft, so it never replaces an unfinished ordinary report. */
export function getDraftKey({ asset, component, assetCode, previousReport }: ReportPrefill) {
  return ["report", asset?.id, component?.id, assetCode, previousReport?.id]
    .filter(Boolean)
    .join("/");
}

export function getReportDraftOptions(prefill: ReportPrefill = {}) {
  return {
    formKey: getDraftKey(prefill),
    schema: reportDraftSchema,
    getPhotoPaths: (values: ReportFormValues) => values.photoPaths,
  };
}

export function hasUserContent({ photoPaths, description }: ReportFormValues): boolean {
  return photoPaths.length > 0 || description.trim() !== "";
}

export function buildPrefilledValues(prefill: ReportPrefill): ReportFormValues {
  const { asset, component, assetCode, previousReport } = prefill;
  const position = asset ?? previousReport;
  const linkedAsset = {
    label: joinMetadata(asset?.name, component?.name),
    assetId: asset?.id,
    componentId: component?.id,
    assetCode,
  };
  return {
    category: prefill.category ?? previousReport?.category ?? null,
    photoPaths: [],
    description: previousReport?.description ?? "",
    pin: position ? { lat: position.lat, lng: position.lng } : null,
    linkedAsset: asset || assetCode ? linkedAsset : null,
    previousReportId: previousReport?.id,
  };
}

export function buildEditedValues(payload: ReportPayload, photoPaths: string[]): ReportFormValues {
  const { category, description, lat, lng, assetId, componentId, assetCode } = payload;
  return {
    category,
    photoPaths,
    description,
    pin: { lat, lng },
    linkedAsset: assetId || assetCode ? { label: "", assetId, componentId, assetCode } : null,
    previousReportId: payload.previousReportId,
  };
}

export function buildReportPayload(values: ValidReportValues): ReportPayload {
  const { category, description, pin, linkedAsset, previousReportId } = values;
  return {
    category,
    description: trimText(description),
    ...pin,
    assetId: linkedAsset?.assetId,
    componentId: linkedAsset?.componentId,
    assetCode: linkedAsset?.assetCode,
    previousReportId,
  };
}
