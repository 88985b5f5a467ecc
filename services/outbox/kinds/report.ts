import { getData } from "@/services/api/response";
import type { paths } from "@/types/api.generated";

import type { OutboxKind } from "./kind";

type ReportBody = paths["/reports"]["post"]["requestBody"]["content"]["application/json"];

export type ReportPayload = Omit<ReportBody, "id" | "photoUrls">;

export const reportKind: OutboxKind<ReportPayload> = {
  createRecord: (api, { id, payload, photoUrls }) =>
    getData(api.POST("/reports", { body: { ...payload, id, photoUrls } })),
  fetchRecord: (api, id) => getData(api.GET("/reports/{id}", { params: { path: { id } } })),
};
