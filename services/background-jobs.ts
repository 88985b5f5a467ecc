import { loadPreferences } from "@/stores/preferences";

import type { AppServices } from "./app-services";
import { refreshConnectivity } from "./connectivity";
import { clearUserData } from "./user-data";

type BackgroundJob = (services: AppServices) => Promise<void>;

const BACKGROUND_JOBS: BackgroundJob[] = [
  ({ outbox }) => outbox.sync(),
  ({ offlineDataset }) => offlineDataset.refresh(),
  ({ inboxPushService }) => inboxPushService.fetchMessages(),
];

/** Runs with no React tree. One job's failure does not stop the others. */
export async function runBackgroundJobs(services: AppServices): Promise<void> {
  await Promise.all([services.session.hydrate(), refreshConnectivity(), loadPreferences()]);
  const wasSignedIn = services.session.getUserId() !== null;
  await Promise.all(BACKGROUND_JOBS.map((job) => job(services).catch(services.reportError)));
  if (wasSignedIn && services.session.getUserId() === null) await clearUserData(services);
}
