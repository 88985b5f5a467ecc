import { useCurrentUser } from "@/stores/session";

/** Which staff controls the user sees. The server enforces the same rules. */
export function useStaffAccess() {
  const user = useCurrentUser();
  const isStaff = Boolean(user?.agencyId);
  const isSupervisor = user?.role === "supervisor" || user?.role === "manager";
  const canSubmit = isStaff && !user?.isReadOnly;
  return {
    isStaff,
    isSupervisor,
    canSubmit,
    canAssign: isSupervisor && canSubmit,
    /** Contracts and bills; a contractor's are limited to its listed contracts. */
    canReadBills: isSupervisor || user?.isContractor === true,
    canWriteBills: user?.role === "manager" && canSubmit,
  };
}
