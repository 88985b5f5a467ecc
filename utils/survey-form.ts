import { z } from "zod/v3";

import type { Strings } from "@/constants/i18n";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { Schemas } from "@/types/api";
import type { SurveyAnswers, SurveyField, SurveyTemplate, WorkSubject } from "@/types/fieldwork";
import { fixSchema, stampedPhotoSchema, type Fix, type LocalPhoto } from "@/utils/capture-stamps";
import type { Formatter } from "@/utils/format";
import { parseNumber } from "@/utils/numbers";
import { countCharacters, trimText } from "@/utils/text";
import { buildSubjectIds } from "@/utils/work-subject";

export interface SurveyPayload {
  /** Has no photo answers, because their URLs are known only after the upload. */
  body: Omit<Schemas["SurveyResponseInputRequest"], "id">;
  /** The local photo of each photo answer, by field key. */
  photoPaths: Record<string, string>;
  /** For the Outbox's row and for editing. They are not sent. */
  subject: WorkSubject;
  values: SurveyValues;
}

/** Text as typed for text, number, choice and date fields. Null or absent means unanswered. */
const answerSchema = z.union([z.string(), fixSchema, stampedPhotoSchema]).nullish();

export const surveyDraftSchema = z.object({
  /** The version that is being filled in, which a newer one does not replace. */
  template: z.custom<SurveyTemplate>(),
  answers: z.record(z.string(), answerSchema),
});

export type AnswerValue = z.infer<typeof answerSchema>;
export type SurveyValues = z.infer<typeof surveyDraftSchema>;

export function isAnswered(answer: AnswerValue): answer is NonNullable<AnswerValue> {
  return typeof answer === "string" ? trimText(answer) !== "" : Boolean(answer);
}

export function isPhotoAnswer(answer: AnswerValue): answer is LocalPhoto {
  return answer instanceof Object && "path" in answer;
}

export function isFixAnswer(answer: AnswerValue): answer is Fix {
  return answer instanceof Object && "lat" in answer;
}

export function listPhotoPaths({ answers }: SurveyValues): string[] {
  return Object.values(answers).flatMap((answer) => (isPhotoAnswer(answer) ? answer.path : []));
}

export function createSurveySchema({ common, survey }: Strings, { formatNumber }: Formatter) {
  function findNumberError({ minValue, maxValue }: SurveyField, text: string) {
    const value = parseNumber(text);
    if (value === null || !Number.isFinite(value)) return survey.invalidNumber;
    if (minValue !== null && value < minValue) return survey.formatMinimum(formatNumber(minValue));
    if (maxValue !== null && value > maxValue) return survey.formatMaximum(formatNumber(maxValue));
    return null;
  }

  function findAnswerError(field: SurveyField, answer: AnswerValue) {
    if (!isAnswered(answer)) return field.required ? common.required : null;
    if (typeof answer !== "string") return null;
    if (field.type === "number") return findNumberError(field, answer);
    return countCharacters(answer) > MAX_NOTE_LENGTH ? common.formatTooLong(MAX_NOTE_LENGTH) : null;
  }

  return surveyDraftSchema.superRefine(({ template, answers }, context) => {
    for (const field of template.fields) {
      const message = findAnswerError(field, answers[field.key]);
      if (message) context.addIssue({ code: "custom", path: ["answers", field.key], message });
    }
  });
}

/** `values` must have passed `createSurveySchema`. */
export function buildSurveyPayload(
  subject: WorkSubject,
  values: SurveyValues,
  capturedAt: string,
): SurveyPayload {
  const answers: SurveyAnswers = {};
  const photoStamps: Record<string, Schemas["PhotoStampRequest"]> = {};
  const photoPaths: Record<string, string> = {};
  for (const { key, type } of values.template.fields) {
    const answer = values.answers[key];
    if (isPhotoAnswer(answer)) {
      photoPaths[key] = answer.path;
      photoStamps[key] = { capturedAt: answer.capturedAt, fix: answer.fix };
    } else if (isAnswered(answer)) {
      const isNumber = type === "number" && typeof answer === "string";
      answers[key] = isNumber ? Number(parseNumber(answer)) : answer;
    }
  }
  const templateId = values.template.id;
  const body = { ...buildSubjectIds(subject), templateId, capturedAt, answers, photoStamps };
  return { body, photoPaths, subject, values };
}

/** Starts a correction from the returned answers that still fit. Evidence is captured again. */
export function buildSurveyValues(
  template: SurveyTemplate,
  returnedAnswers: SurveyAnswers = {},
): SurveyValues {
  const answers: SurveyValues["answers"] = {};
  for (const { key, type, options } of template.fields) {
    const answer = returnedAnswers[key];
    const isReusable = {
      text: typeof answer === "string",
      number: typeof answer === "number",
      choice: options.some((option) => option === answer),
      date: z.string().date().safeParse(answer).success,
      photo: false,
      gps: false,
    }[type];
    if (isReusable) answers[key] = String(answer);
  }
  return { template, answers };
}
