import { useQuery } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import {
  PERSISTED_QUERY,
  usePagedQuery,
  type QueryActivation,
} from "@/hooks/queries/query-options";
import { getData } from "@/services/api/response";
import type { paths } from "@/types/api.generated";

type UpdateFilters = Omit<NonNullable<paths["/updates"]["get"]["parameters"]["query"]>, "cursor">;

export const submissionKeys = {
  getUpdate: (id: string) => ["updates", "detail", id],
  getSurveyResponse: (id: string) => ["survey-responses", "detail", id],
};

export function useUpdates(filters: UpdateFilters, activation?: QueryActivation) {
  const api = useApi();
  return usePagedQuery({
    ...activation,
    queryKey: ["updates", "list", filters],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/updates", { params: { query: { ...filters, cursor } }, signal }),
    isPersisted: true,
  });
}

export function useUpdate(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: submissionKeys.getUpdate(id),
    queryFn: ({ signal }) =>
      getData(api.GET("/updates/{id}", { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

export function useSurveyResponse(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: submissionKeys.getSurveyResponse(id),
    queryFn: ({ signal }) =>
      getData(api.GET("/survey-responses/{id}", { params: { path: { id } }, signal })),
    ...PERSISTED_QUERY,
  });
}

export function useAssetSurveyResponses(assetId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["survey-responses", "list", assetId],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/survey-responses", { params: { query: { assetId, cursor } }, signal }),
    isPersisted: true,
  });
}
