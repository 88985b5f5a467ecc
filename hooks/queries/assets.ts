import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { useApi } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import { reportKeys } from "@/hooks/queries/reports";
import { useAssetRegister } from "@/hooks/use-asset-register";
import { hasErrorStatus } from "@/services/api/api-error";
import { getData } from "@/services/api/response";
import { useCurrentUser } from "@/stores/session";
import type { Schemas } from "@/types/api";
import { findAssetByCode, searchAssets } from "@/utils/asset-matching";

export type Asset = Schemas["Asset"];

export const assetKeys = {
  getDetail: (assetId: string) => ["assets", "detail", assetId],
  getSearch: (text: string) => ["assets", "search", text],
  getOpenReports: (assetId: string) => [...reportKeys.lists, "asset", assetId],
} as const;

/** Until the server answers, staff get the asset from their offline register. */
export function useAsset(assetId: string) {
  const api = useApi();
  const register = useAssetRegister();
  const query = useQuery({
    ...PERSISTED_QUERY,
    queryKey: assetKeys.getDetail(assetId),
    queryFn: ({ signal }) =>
      getData(api.GET("/assets/{id}", { params: { path: { id: assetId } }, signal })),
  });
  const savedAsset = query.data ? undefined : register.assets.find(({ id }) => id === assetId);
  if (!savedAsset) return query;
  return { ...query, data: savedAsset, dataUpdatedAt: register.updatedAt ?? 0 };
}

/** Resolves a code. Without an answer from the server, it tries the offline register. */
export function useAssetLookup() {
  const api = useApi();
  const queryClient = useQueryClient();
  const register = useAssetRegister();
  return useMutation({
    async mutationFn(code: string) {
      try {
        const asset = await getData(
          api.GET("/assets/by-qr/{code}", { params: { path: { code } } }),
        );
        queryClient.setQueryData(assetKeys.getDetail(asset.id), asset);
        return asset;
      } catch (error) {
        const savedAsset = findAssetByCode(register.assets, code);
        if (!savedAsset || hasErrorStatus(error, 404)) throw error;
        return savedAsset;
      }
    },
  });
}

/** Searches nothing while `text` is empty. After a failure, staff search their offline register. */
export function useAssetSearch(text: string) {
  const api = useApi();
  const register = useAssetRegister();
  const query = usePagedQuery({
    queryKey: assetKeys.getSearch(text),
    enabled: text !== "",
    fetchPage: (page, signal) =>
      api.GET("/assets", { params: { query: { q: text, page } }, signal }),
  });
  const isFromRegister = query.isError && !query.data && register.assets.length > 0;
  const savedMatches = useMemo(
    () => (isFromRegister ? searchAssets(register.assets, text) : undefined),
    [isFromRegister, register.assets, text],
  );
  if (!savedMatches) return { ...query, isFromRegister };
  return { ...query, isFromRegister, data: savedMatches, dataUpdatedAt: register.updatedAt ?? 0 };
}

/** The assets of the user's agency that match `q`, or all of them while it is empty. */
export function useAgencyAssets(q: string) {
  const api = useApi();
  const agencyId = useCurrentUser()?.agencyId ?? undefined;
  return usePagedQuery({
    queryKey: ["assets", "agency", q],
    fetchPage: (page, signal) =>
      api.GET("/assets", { params: { query: { q, agencyId, page } }, signal }),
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
