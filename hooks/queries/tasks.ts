import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useApi, useServices } from "@/context/AppProvider";
import { PERSISTED_QUERY, usePagedQuery } from "@/hooks/queries/query-options";
import type { QueryState } from "@/hooks/queries/query-state";
import { getData } from "@/services/api/response";
import { invalidateTypes } from "@/services/query-invalidation";
import { useCurrentUser } from "@/stores/session";
import type { Schemas } from "@/types/api";
import type { Task, TaskFilters } from "@/types/fieldwork";
import type { ReportQueueFilters } from "@/types/review";

const getTaskKey = (id: string) => ["tasks", "detail", id];

/** The user's own tasks and the survey templates. They are restored from a file at launch. */
export function useOfflineTasks() {
  const user = useCurrentUser();
  return useQuery(useServices().offlineDataset.getTasksQuery(user?.agencyId ? user.id : null));
}

export function useTaskPages({ scope, filter }: TaskFilters, enabled: boolean) {
  const api = useApi();
  const userId = useCurrentUser()?.id;
  const query = {
    assigneeId: scope === "mine" ? userId : undefined,
    status: filter && filter !== "overdue" ? [filter] : undefined,
    isOverdue: filter === "overdue",
  };
  return usePagedQuery({
    queryKey: ["tasks", "list", query],
    fetchPage: (page, signal) =>
      api.GET("/tasks", { params: { query: { ...query, page } }, signal }),
    enabled,
    isPersisted: true,
  });
}

export function useAgencyTaskCounts(enabled: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ["tasks", "counts"],
    queryFn: ({ signal }) => getData(api.GET("/task-counts", { signal })),
    enabled,
    ...PERSISTED_QUERY,
  });
}

/** Reads the user's own task from the offline dataset, and any other from the server. */
export function useTask(id: string): QueryState<Task> {
  const api = useApi();
  const offlineQuery = useOfflineTasks();
  const offlineTask = offlineQuery.data?.tasks.find((task) => task.id === id);
  const detailQuery = useQuery({
    queryKey: getTaskKey(id),
    queryFn: ({ signal }) => getData(api.GET("/tasks/{id}", { params: { path: { id } }, signal })),
    enabled: !offlineTask,
    ...PERSISTED_QUERY,
  });
  const { error, fetchStatus, dataUpdatedAt, refetch } = offlineTask ? offlineQuery : detailQuery;
  return { data: offlineTask ?? detailQuery.data, error, fetchStatus, dataUpdatedAt, refetch };
}

/** The agency's own open reports. An unrouted one is claimed from its Report Detail. */
export function useAssignableReports({ category, isOldestFirst }: ReportQueueFilters) {
  const api = useApi();
  const query = {
    routing: "own" as const,
    category: category ? [category] : [],
    order: isOldestFirst ? ("oldest" as const) : ("newest" as const),
  };
  return usePagedQuery({
    queryKey: ["reports", "assignable", query],
    fetchPage: (cursor: string | undefined, signal) =>
      api.GET("/triage/reports", { params: { query: { ...query, cursor } }, signal }),
  });
}

function useTaskMutation<Variables>(mutationFn: (variables: Variables) => Promise<Task>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (task) => void queryClient.setQueryData(getTaskKey(task.id), task),
    // A task can move its report, and a refusal can mean that the task changed elsewhere.
    onSettled: () => void invalidateTypes(queryClient, ["task", "public_report"]),
  });
}

export function useCreateTask() {
  const api = useApi();
  return useTaskMutation((body: Schemas["TaskInputRequest"]) =>
    getData(api.POST("/tasks", { body })),
  );
}

export function useChangeTask(id: string) {
  const api = useApi();
  return useTaskMutation((body: Schemas["PatchedTaskChangeRequest"]) =>
    getData(api.PATCH("/tasks/{id}", { params: { path: { id } }, body })),
  );
}
