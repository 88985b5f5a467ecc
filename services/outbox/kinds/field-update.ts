import { getData } from "@/services/api/response";
import type { UpdatePayload } from "@/utils/update-form";

import type { OutboxKind } from "./kind";

export const fieldUpdateKind: OutboxKind<UpdatePayload> = {
  createRecord: (api, { id, payload, photoUrls: [photoUrl = ""] }) =>
    getData(api.POST("/updates", { body: { ...payload.body, id, photoUrl } })),
  fetchRecord: (api, id) => getData(api.GET("/updates/{id}", { params: { path: { id } } })),
};
