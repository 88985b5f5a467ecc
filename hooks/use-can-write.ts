import { useCurrentUser } from "@/stores/session";

/** False only for an auditor, who can write nothing, not even a public report. */
export function useCanWrite(): boolean {
  return !useCurrentUser()?.isReadOnly;
}
