import { useUpdates } from "@/hooks/queries/submissions";
import type { UpdateSummary } from "@/types/fieldwork";

/**
 * The updates that a bill on `contractId` can link. `linkedUpdates` come first whatever their
 * status, so that each can be removed. `updates` is undefined until the first page arrives.
 */
export function useEvidenceUpdates(contractId: string, linkedUpdates: UpdateSummary[]) {
  const query = useUpdates(
    { contractId, reviewStatus: ["approved", "pending"] },
    { enabled: contractId !== "" },
  );
  const linkedIds = linkedUpdates.map(({ id }) => id);
  const otherUpdates = query.data?.filter(({ id }) => !linkedIds.includes(id));
  return { query, linkedIds, updates: otherUpdates && [...linkedUpdates, ...otherUpdates] };
}

export type EvidenceUpdates = ReturnType<typeof useEvidenceUpdates>;
