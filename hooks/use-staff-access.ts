import { useCurrentUser } from "@/stores/session";

/** Which field work controls the user sees. The server enforces the same rules. */
export function useStaffAccess() {
  const user = useCurrentUser();
  const isStaff = Boolean(user?.agencyId);
  const isSupervisor = user?.role === "supervisor" || user?.role === "manager";
  const canSubmit = isStaff && !user?.isReadOnly;
  return { isStaff, isSupervisor, canSubmit, canAssign: isSupervisor && canSubmit };
}
