import type { ReportPayload } from "@/utils/report-form";
import type { SurveyPayload } from "@/utils/survey-form";
import type { UpdatePayload } from "@/utils/update-form";

import { fieldUpdateKind } from "./field-update";
import type { OutboxKind } from "./kind";
import { reportKind } from "./report";
import { surveyResponseKind } from "./survey-response";

export interface OutboxPayloads {
  report: ReportPayload;
  field_update: UpdatePayload;
  survey_response: SurveyPayload;
}

export type OutboxKindName = keyof OutboxPayloads;

export const OUTBOX_KINDS: { [Kind in OutboxKindName]: OutboxKind<OutboxPayloads[Kind]> } = {
  report: reportKind,
  field_update: fieldUpdateKind,
  survey_response: surveyResponseKind,
};
