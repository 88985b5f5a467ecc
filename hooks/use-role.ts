import type { TabRole } from "@/constants/tabs";
import { useCurrentUser } from "@/stores/session";

/** A user who is not signed in is a citizen. */
export function useRole(): TabRole {
  return useCurrentUser()?.role ?? "citizen";
}
