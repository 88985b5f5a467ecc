import { act, render, screen, waitFor } from "@testing-library/react-native";

import { App } from "@/app/App";
import { navigationRef } from "@/app/navigation/navigation-ref";
import { createApiServer, type ApiServer } from "@/dev/api-server/server";
import { openScreen } from "@/dev/open-screen";
import { getAppServices, type AppServices } from "@/services/app-services";
import { useFeedAreaStore } from "@/stores/feed-area";
import { updatePreferences, usePreferencesStore, type Preferences } from "@/stores/preferences";
import { clearReportFilters } from "@/stores/report-filters";
import type { User } from "@/types/api";
import type { RootParamList } from "@/types/navigation";

import { createTestAdapters, type TestAdapters } from "./create-test-adapters";
import { setDeviceOnline } from "./device";

type Route = {
  [Name in keyof RootParamList]: { name: Name; params?: RootParamList[Name] };
}[keyof RootParamList];

interface RenderAppOptions {
  server?: ApiServer;
  adapters?: TestAdapters;
  /** Adds this user to `server` and signs in. Without it the app is anonymous. */
  user?: Partial<User>;
  route?: Route;
  preferences?: Partial<Preferences>;
  isOnline?: boolean;
}

const launchedServices: AppServices[] = [];

// These stores are module state, which would pass from one test to the next.
beforeEach(() => {
  useFeedAreaStore.setState(useFeedAreaStore.getInitialState());
  clearReportFilters();
});

// Garbage collection timers would keep the Jest process alive.
afterEach(() => launchedServices.splice(0).forEach(({ queryClient }) => queryClient.clear()));

async function launchApp(adapters: TestAdapters, route?: Route): Promise<void> {
  launchedServices.push(getAppServices(adapters));
  render(<App adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { timeout: 50_000 });
  if (route) await act(async () => openScreen(route.name, route.params));
}

/** Renders the whole app with in-memory adapters against the in-memory API server. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { server = createApiServer(), isOnline = true } = options;
  const adapters = options.adapters ?? createTestAdapters(server.network);
  const services = getAppServices(adapters);
  const login = options.user && server.addUser(options.user);

  function applyConnectivity(value: boolean): void {
    server.setReachable(value);
    setDeviceOnline(value);
  }

  if (!isOnline) applyConnectivity(false);
  updatePreferences({ ...usePreferencesStore.getInitialState(), ...options.preferences });
  if (login) await services.session.start(login);
  await launchApp(adapters, options.route);

  return {
    server,
    adapters,
    services,
    user: login?.user,
    openScreen: (route: Route) => act(async () => openScreen(route.name, route.params)),
    setOnline: (value: boolean) => act(async () => applyConnectivity(value)),

    /** Starts again on the same storage. Services are per adapters object, so they are new. */
    async restart(route?: Route) {
      screen.unmount();
      await launchApp({ ...adapters }, route);
    },
  };
}
