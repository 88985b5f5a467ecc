import { queryOptions, skipToken, type QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand";

import type { TextFiles } from "@/platform/text-files";
import {
  createOfflineDatasetStorage,
  type AssetRegister,
  type OfflineTasks,
  type Snapshot,
} from "@/storage/offline-dataset";
import type { Task } from "@/types/fieldwork";

import { ApiError } from "./api/api-error";
import type { ApiClient } from "./api/client";
import { getData } from "./api/response";

/** With the server's page sizes, this is 1,000 tasks and 5,000 assets. */
const MAX_PAGE_COUNT = 10;
const MAX_REGISTER_AGE_MS = 6 * 60 * 60_000;
/** Live events keep the tasks current, so opening a task or leaving the camera downloads nothing. */
const TASKS_STALE_TIME_MS = 5 * 60_000;

interface OfflineDatasetDependencies {
  apiClient: ApiClient;
  queryClient: QueryClient;
  textFiles: TextFiles;
  /** Null unless a staff member is signed in. */
  getStaffId: () => string | null;
  reportError: (error: unknown) => void;
}

async function fetchAllPages<Row extends { id: string }>(
  fetchPage: (page: number) => Promise<{ data?: { results: Row[]; next: number | null } }>,
): Promise<Row[]> {
  // A row that moves between two page requests is served twice.
  const rowsById = new Map<string, Row>();
  for (let page = 1; page <= MAX_PAGE_COUNT; page += 1) {
    const { results, next } = await getData(fetchPage(page));
    results.forEach((row) => rowsById.set(row.id, row));
    if (next === null) break;
  }
  return [...rowsById.values()];
}

function listLocations(tasks: Task[]): string[] {
  const locations = tasks.flatMap(({ target }) => (target ? `${target.lat},${target.lng}` : []));
  return [...new Set(locations)];
}

/** Keeps what a staff member needs in the field in files, so it opens with no network. */
export function createOfflineDataset({
  apiClient,
  queryClient,
  textFiles,
  getStaffId,
  reportError,
}: OfflineDatasetDependencies) {
  const storage = createOfflineDatasetStorage(textFiles);
  // Not a query: every reconnect invalidates all queries, and the register is too large for that.
  const registerStore = createStore<Snapshot<AssetRegister> | null>(() => null);
  let registerRefresh = Promise.resolve();

  async function downloadRegister(ownerId: string, tasks: Task[]) {
    const locations = listLocations(tasks);
    const current = registerStore.getState();
    const isFresh = current && Math.abs(Date.now() - current.updatedAt) < MAX_REGISTER_AGE_MS;
    if (isFresh && locations.every((location) => current.data.locations.includes(location))) return;

    const api = apiClient.createApiAs(ownerId);
    const assets = await fetchAllPages((page) =>
      api.GET("/offline/assets", { params: { query: { page } } }),
    );
    if (getStaffId() !== ownerId) return;
    const snapshot = { ownerId, updatedAt: Date.now(), data: { assets, locations } };
    registerStore.setState(snapshot, true);
    await storage.register.write(snapshot);
  }

  /** A failed request is not a fault: the next download of the tasks tries again. */
  function reportFault(error: unknown) {
    if (!(error instanceof ApiError)) reportError(error);
  }

  async function downloadTasks(ownerId: string, signal: AbortSignal): Promise<OfflineTasks> {
    const api = apiClient.createApiAs(ownerId);
    const [tasks, surveyTemplates] = await Promise.all([
      fetchAllPages((page) => api.GET("/offline/tasks", { params: { query: { page } }, signal })),
      fetchAllPages((page) =>
        api.GET("/survey-templates", { params: { query: { page } }, signal }),
      ),
    ]);
    const data = { tasks, surveyTemplates };
    if (getStaffId() === ownerId) {
      await storage.tasks.write({ ownerId, updatedAt: Date.now(), data }).catch(reportError);
      registerRefresh = registerRefresh
        .then(() => downloadRegister(ownerId, tasks))
        .catch(reportFault);
    }
    return data;
  }

  function getTasksQuery(ownerId: string | null) {
    return queryOptions({
      queryKey: ["offline-tasks", ownerId],
      queryFn: ownerId ? ({ signal }) => downloadTasks(ownerId, signal) : skipToken,
      gcTime: Infinity,
      staleTime: TASKS_STALE_TIME_MS,
    });
  }

  async function restore() {
    const ownerId = getStaffId();
    if (ownerId === null) return;
    const [tasks, register] = await Promise.all([
      storage.tasks.read(ownerId),
      storage.register.read(ownerId),
    ]);
    registerStore.setState(register, true);
    if (tasks === null) return;
    // A time in the future, from a clock that has since been corrected, would never become stale.
    const updatedAt = Math.min(tasks.updatedAt, Date.now());
    const { queryKey } = getTasksQuery(ownerId);
    queryClient.setQueryData(queryKey, tasks.data, { updatedAt });
    // No live event has reached the phone since the file was written.
    await queryClient.invalidateQueries({ queryKey, refetchType: "none" });
  }

  return {
    registerStore,
    getTasksQuery,
    restore,

    /** For the background task, which can start with nothing in memory. Needs no React tree. */
    async refresh() {
      const ownerId = getStaffId();
      if (ownerId === null) return;
      if (registerStore.getState() === null) await restore();
      await queryClient.prefetchQuery({ ...getTasksQuery(ownerId), staleTime: 0 });
      await registerRefresh;
    },

    async clear() {
      registerStore.setState(null, true);
      await Promise.all([storage.tasks.delete(), storage.register.delete()]);
    },
  };
}
