import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useAdapters, useApi } from "@/context/AppProvider";
import { usePagedQuery, type QueryActivation } from "@/hooks/queries/query-options";
import { useLanguage } from "@/hooks/use-language";
import { hasErrorCode, hasErrorStatus } from "@/services/api/api-error";
import { getData } from "@/services/api/response";
import { invalidateTypes } from "@/services/query-invalidation";
import type { Schemas } from "@/types/api";
import type { Bill, BillScope, BillStatus } from "@/types/billing";

const getDetailKey = (id: string) => ["payments", "detail", id];

export function useBills(
  filters: BillScope & { status?: BillStatus },
  activation?: QueryActivation,
) {
  const api = useApi();
  return usePagedQuery({
    ...activation,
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
  const invalidateQueries = () => invalidateTypes(queryClient, ["payment_record"]);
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
  const params = { path: { id } };

  return useBillMutation(async ({ contractId, ...changes }: Schemas["PaymentDraftRequest"]) => {
    const createBill = () =>
      getData(api.POST("/payments", { body: { ...changes, id, contractId } }));
    const updateBill = () => getData(api.PATCH("/payments/{id}", { params, body: changes }));
    if (!isNew) return updateBill();

    try {
      return await createBill();
    } catch (error) {
      if (!hasErrorCode(error, "id_conflict")) throw error;
    }
    // An earlier attempt arrived but its response was lost, and the form has changed since.
    const earlierBill = await getData(api.GET("/payments/{id}", { params }));
    if (earlierBill.contractId === contractId) return updateBill();
    // A bill cannot move to another contract.
    await api.DELETE("/payments/{id}", { params });
    return createBill();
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
