import { useCurrentUser } from "@/stores/session";

/** Decides which controls to show. The server enforces the same rules. */
export function usePermissions() {
  const user = useCurrentUser();
  const isSupervisor = user?.role === "supervisor" || user?.role === "manager";
  return {
    /** Tenders, history and the overview. */
    canReadAgencyRecords: isSupervisor,
    /** Contracts and bills; a contractor's are limited to its listed contracts. */
    canReadBills: isSupervisor || user?.isContractor === true,
    canWriteBills: user?.role === "manager" && !user.isReadOnly,
  };
}
