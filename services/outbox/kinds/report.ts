import { getData } from "@/services/api/response";
import type { ReportPayload } from "@/utils/report-form";

import type { OutboxKind } from "./kind";

export const reportKind: OutboxKind<ReportPayload> = {
  createRecord: (api, { id, payload, photoUrls }) =>
    getData(api.POST("/reports", { body: { ...payload, id, photoUrls } })),
  fetchRecord: (api, id) => getData(api.GET("/reports/{id}", { params: { path: { id } } })),
};
