import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { createQueryInvalidator } from "@/services/realtime/invalidation";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(root: string, responseDelayMs = 0) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(() => resolve("fresh"), responseDelayMs)),
  );
  const options = { queryKey: [root, "list"], queryFn, initialData: "old", staleTime: Infinity };
  const observer = new QueryObserver(queryClient, options);
  observer.subscribe(() => {});
  return { invalidator: createQueryInvalidator(queryClient), queryFn, observer };
}

test("sixty changes cause one refetch", async () => {
  const { invalidator, queryFn } = observeQuery("reports");

  for (let index = 0; index < 60; index += 1) invalidator.invalidateEntityType("public_report");
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test.each(["task", "unknown_type"])("a %s change does not refetch reports", async (entityType) => {
  const { invalidator, queryFn } = observeQuery("reports");

  invalidator.invalidateEntityType(entityType);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(0);
});

test("a stream of changes does not starve a slow refetch", async () => {
  const { invalidator, observer } = observeQuery("tasks", 3_000);

  for (let second = 0; second < 5; second += 1) {
    invalidator.invalidateEntityType("task");
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(observer.getCurrentResult().data).toBe("fresh");
});
