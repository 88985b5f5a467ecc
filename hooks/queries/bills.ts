import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useAdapters, useApi } from "@/context/AppProvider";
import { usePagedQuery } from "@/hooks/queries/query-options";
import { useLanguage } from "@/hooks/use-language";
import { hasErrorCode, hasErrorStatus } from "@/services/api/api-error";
import { getData } from "@/services/api/response";
import type { Schemas } from "@/types/api";
import type { Bill, BillScope, BillStatus } from "@/types/billing";

const getDetailKey = (id: string) => ["payments", "detail", id];

/** The queries that show a bill or a sum of bills. One bill changes the limits of the others. */
const BILLED_QUERY_KEYS = [["payments"], ["contracts"], ["projects", "totals"], ["history"]];

export function useBills(filters: BillScope & { status?: BillStatus }) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["payments", "list", filters],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/payments", { params: { query: { ...filters, cursor } }, signal }),
  });
}

export function useBill(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: getDetailKey(id),
    queryFn: ({ signal }) =>
      getData(api.GET("/payments/{id}", { params: { path: { id } }, signal })),
    staleTime: 0,
  });
}

function useBillMutation<Variables, Result extends Bill | null>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  const invalidateQueries = () =>
    Promise.all(BILLED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  return useMutation({
    mutationFn,
    onSuccess(bill) {
      if (bill) queryClient.setQueryData(getDetailKey(bill.id), bill);
      void invalidateQueries();
    },
    // A conflict means that the screen is out of date; the refetched bill explains the refusal.
    onError: (error) => hasErrorStatus(error, 409) && invalidateQueries(),
  });
}

export function useSaveBill({ id, isNew }: { id: string; isNew: boolean }) {
  const api = useApi();
  return useBillMutation(async ({ contractId, ...changes }: Schemas["PaymentDraftRequest"]) => {
    if (isNew) {
      try {
        return await getData(api.POST("/payments", { body: { ...changes, id, contractId } }));
      } catch (error) {
        // An earlier attempt arrived but its response was lost, and the form has changed since.
        if (!hasErrorCode(error, "id_conflict")) throw error;
      }
    }
    return getData(api.PATCH("/payments/{id}", { params: { path: { id } }, body: changes }));
  });
}

export function useDeleteBill(id: string) {
  const api = useApi();
  return useBillMutation<void, null>(async () => {
    await api.DELETE("/payments/{id}", { params: { path: { id } } });
    return null;
  });
}

export function useVerifyBill({ id, amount }: Bill) {
  const api = useApi();
  return useBillMutation((reason: string) =>
    getData(
      api.POST("/payments/{id}/verify", {
        params: { path: { id } },
        body: { reason, expectedAmount: amount },
      }),
    ),
  );
}

export function usePayBill(id: string) {
  const api = useApi();
  return useBillMutation((body: Schemas["PayoutRequest"]) =>
    getData(api.POST("/payments/{id}/pay", { params: { path: { id } }, body })),
  );
}

/** A mutation and not a query, because the link expires in minutes and must never be cached. */
export function useOpenEvidencePage(id: string) {
  const api = useApi();
  const { system } = useAdapters();
  const language = useLanguage();
  return useMutation({
    async mutationFn() {
      const params = { path: { id }, query: { language } };
      const { url } = await getData(api.GET("/payments/{id}/evidence-link", { params }));
      await system.openUrl(url);
    },
  });
}
