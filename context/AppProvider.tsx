import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use, useEffect, useState, type ReactNode } from "react";

import type { PlatformAdapters } from "@/platform/adapters";
import type { Api } from "@/services/api/client";
import { getAppServices, type AppServices } from "@/services/app-services";
import { restoreAppState, startForegroundServices } from "@/services/lifecycle";

const ServicesContext = createContext<AppServices | null>(null);

interface AppProviderProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

/** Renders `children` once the session, the outbox and the query cache are read from the phone. */
export function AppProvider({ adapters, children }: AppProviderProps) {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    const appServices = getAppServices(adapters);
    void restoreAppState(appServices).then(() => setServices(appServices));
  }, [adapters]);

  useEffect(() => (services ? startForegroundServices(services) : undefined), [services]);

  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires an AppProvider ancestor");
  return services;
}

export function useAdapters(): PlatformAdapters {
  return useServices().adapters;
}

/** Returns the typed client that sends as the current user. */
export function useApi(): Api {
  return useServices().apiClient.api;
}
