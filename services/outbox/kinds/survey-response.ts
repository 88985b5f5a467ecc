import { getData } from "@/services/api/response";
import type { SurveyPayload } from "@/utils/survey-form";

import type { OutboxKind } from "./kind";

export const surveyResponseKind: OutboxKind<SurveyPayload> = {
  createRecord(api, { id, payload: { body, photoPaths }, photoUrlsByPath }) {
    const answers = { ...body.answers };
    for (const [key, path] of Object.entries(photoPaths))
      answers[key] = photoUrlsByPath[path] ?? "";
    return getData(api.POST("/survey-responses", { body: { ...body, id, answers } }));
  },
  fetchRecord: (api, id) =>
    getData(api.GET("/survey-responses/{id}", { params: { path: { id } } })),
};
