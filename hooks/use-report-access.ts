import { useStaffAccess } from "@/hooks/use-staff-access";
import { useCurrentUser } from "@/stores/session";

/** Supervisors triage their agency's reports and the unrouted ones. An auditor only reads. */
export function useReportAccess({ agencyId }: { agencyId: string | null }) {
  const { isStaff, isSupervisor, canAssign } = useStaffAccess();
  const isOwnAgency = useCurrentUser()?.agencyId === agencyId && isStaff;
  const isInScope = isOwnAgency || agencyId === null;
  return {
    canViewTasks: isOwnAgency,
    canViewTriage: isInScope && isSupervisor,
    canTriage: isInScope && canAssign,
  };
}
