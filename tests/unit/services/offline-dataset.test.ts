import { QueryClient } from "@tanstack/react-query";

import { buildAsset } from "@/dev/api-server/routes/assets";
import { createOfflineDataset } from "@/services/offline-dataset";
import { createSyncHarness } from "@/tests/support/sync-harness";

test("a download stops after ten pages", async () => {
  const { server, session, apiClient, reportError } = createSyncHarness();
  await session.start(server.addUser());
  server.addRoute("GET", "/offline/assets", ({ query }) => {
    const page = Number(query.get("page"));
    return { results: [buildAsset({ id: `asset-${page}` })], next: page + 1 };
  });
  const dataset = createOfflineDataset({
    apiClient,
    queryClient: new QueryClient(),
    textFiles: { read: async () => null, write: async () => {}, delete: async () => {} },
    getStaffId: session.getUserId,
    reportError,
  });

  await dataset.refresh();

  expect(dataset.registerStore.getState()?.data.assets).toHaveLength(10);
});
