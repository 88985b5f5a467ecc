import { createContext, use, type ReactNode } from "react";

import type { PlatformAdapters } from "@/platform/adapters";

const AdaptersContext = createContext<PlatformAdapters | null>(null);

interface AppProviderProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

export function AppProvider({ adapters, children }: AppProviderProps) {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): PlatformAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error("useAdapters requires an AppProvider ancestor");
  return adapters;
}
