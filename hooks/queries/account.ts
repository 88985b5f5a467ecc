import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi, useServices } from "@/context/AppProvider";
import { useLanguage } from "@/hooks/use-language";
import { getData } from "@/services/api/response";
import type { AppServices } from "@/services/app-services";
import { useCurrentUser } from "@/stores/session";
import type { Schemas } from "@/types/api";

export type DeviceRecords = Schemas["DeviceRecords"];

const accountKeys = {
  profile: ["account", "profile"],
  deviceRecords: ["account", "device-records"],
} as const;

export function hasDeviceRecords(
  records: DeviceRecords | null | undefined,
): records is DeviceRecords {
  return Boolean(records && records.reportCount + records.followCount > 0);
}

async function startSession({ session, push }: AppServices, login: Schemas["Tokens"]) {
  await session.start(login);
  void push.register();
}

// `gcTime: 0` keeps a password out of the mutation cache once its form has closed.
export function useSignInWithPassword() {
  const services = useServices();
  const anonymousApi = services.apiClient.createApiAs(null);
  return useMutation({
    gcTime: 0,
    mutationFn: async (body: Schemas["LoginRequest"]) =>
      startSession(services, await getData(anonymousApi.POST("/auth/login", { body }))),
  });
}

export function useRequestCode() {
  const anonymousApi = useServices().apiClient.createApiAs(null);
  const language = useLanguage();
  return useMutation({
    mutationFn: (email: string) => anonymousApi.POST("/auth/code", { body: { email, language } }),
  });
}

/** Resolves to what this phone did anonymously, or to null when that could not be fetched. */
export function useSignInWithCode() {
  const services = useServices();
  const { api, createApiAs } = services.apiClient;
  return useMutation({
    async mutationFn(body: Schemas["CodeVerificationRequest"]) {
      await startSession(services, await getData(createApiAs(null).POST("/auth/verify", { body })));
      return getData(api.GET("/me/device-records")).catch(() => null);
    },
  });
}

/** Signs out at once, offline too. The server's session is then ended if it can be reached. */
export function useSignOut() {
  const { session, apiClient } = useServices();
  return useMutation({
    async mutationFn() {
      const credentials = await session.getCredentials();
      await session.end();
      if (!credentials) return;
      const body = { refresh: credentials.refresh };
      apiClient
        .createApiAs(null)
        .POST("/auth/logout", { body })
        .catch(() => undefined);
    },
  });
}

export function useChangePassword() {
  const { session, apiClient, realtime } = useServices();
  return useMutation({
    gcTime: 0,
    mutationFn: (body: Schemas["PasswordChangeRequest"]) =>
      realtime.runDisconnected(async () =>
        session.start(await getData(apiClient.api.POST("/auth/password", { body }))),
      ),
  });
}

/** Nobody could ever see or send the drafts and outbox items of a deleted account. */
async function discardUnsentWork({ outbox, drafts }: AppServices, userId: string) {
  await outbox.discardAll(userId);
  await drafts.discardAll(userId);
}

export function useDeleteAccount(onSuccess: () => void) {
  const services = useServices();
  const { session, apiClient, realtime, reportError } = services;
  return useMutation({
    onSuccess,
    mutationFn: () =>
      realtime.runDisconnected(async () => {
        // Read first: a request that the deletion interrupts expires the session.
        const userId = session.getUserId();
        await apiClient.api.DELETE("/me");
        if (userId !== null) await discardUnsentWork(services, userId).catch(reportError);
        await session.end();
      }),
  });
}

/** Keeps the stored user current, so that a change of role or name reaches the phone. */
export function useProfileRefresh(): void {
  const { session, apiClient } = useServices();
  useQuery({
    queryKey: accountKeys.profile,
    enabled: useCurrentUser() !== null,
    async queryFn({ signal }) {
      if (session.getUserId() === null) return null;
      const user = await getData(apiClient.api.GET("/me", { signal }));
      await session.updateUser(user);
      return user;
    },
  });
}

export function useDeviceRecords() {
  const api = useApi();
  return useQuery({
    queryKey: accountKeys.deviceRecords,
    queryFn: ({ signal }) => getData(api.GET("/me/device-records", { signal })),
  });
}

export function useAttachDeviceRecords() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.POST("/me/device-records"),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
