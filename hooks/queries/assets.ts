import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import { reportKeys } from "@/hooks/queries/reports";
import { getData } from "@/services/api/response";
import type { Schemas } from "@/types/api";

export type Asset = Schemas["Asset"];

export const assetKeys = {
  getDetail: (assetId: string) => ["assets", "detail", assetId],
  getSearch: (text: string) => ["assets", "search", text],
  getOpenReports: (assetId: string) => [...reportKeys.lists, "asset", assetId],
} as const;

export function useAsset(assetId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: assetKeys.getDetail(assetId),
    queryFn: ({ signal }) =>
      getData(api.GET("/assets/{id}", { params: { path: { id: assetId } }, signal })),
  });
}

export function useAssetLookup() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(code: string) {
      const asset = await getData(api.GET("/assets/by-qr/{code}", { params: { path: { code } } }));
      queryClient.setQueryData(assetKeys.getDetail(asset.id), asset);
      return asset;
    },
  });
}

/** Searches nothing while `text` is empty. */
export function useAssetSearch(text: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: assetKeys.getSearch(text),
    enabled: text !== "",
    fetchPage: (page, signal) =>
      api.GET("/assets", { params: { query: { q: text, page } }, signal }),
  });
}

export function useOpenAssetReports(assetId: string) {
  const api = useApi();
  return usePagedQuery({
    queryKey: assetKeys.getOpenReports(assetId),
    isPersisted: true,
    fetchPage: (page, signal) =>
      api.GET("/reports", { params: { query: { assetId, page } }, signal }),
  });
}
