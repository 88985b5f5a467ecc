import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { createQueryInvalidator } from "@/services/realtime/invalidation";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryKey: string[], responseDelayMs = 0) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(() => resolve("fresh"), responseDelayMs)),
  );
  const initialData: unknown = [{ id: "shown" }];
  const options = { queryKey, queryFn, initialData, staleTime: Infinity };
  const observer = new QueryObserver(queryClient, options);
  observer.subscribe(() => {});
  return { invalidator: createQueryInvalidator(queryClient), queryFn, observer };
}

test("sixty changes cause one refetch", async () => {
  const { invalidator, queryFn } = observeQuery(["reports"]);

  for (let index = 0; index < 60; index += 1) invalidator.addChange("public_report", "other");
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test.each(["task", "unknown_type"])("a %s change does not refetch reports", async (entityType) => {
  const { invalidator, queryFn } = observeQuery(["reports"]);

  invalidator.addChange(entityType, "other");
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(0);
});

test.each(["public_report", "asset", "site", "project"])(
  "a %s change refetches the map",
  async (entityType) => {
    const { invalidator, queryFn } = observeQuery(["map", "pins"]);

    invalidator.addChange(entityType, "other");
    await jest.advanceTimersByTimeAsync(5_000);

    expect(queryFn).toHaveBeenCalledTimes(1);
  },
);

describe.each([
  { queryKey: ["offline-tasks"], entityType: "task" },
  { queryKey: ["reports", "list", "feed"], entityType: "public_report" },
])("the large query $queryKey", ({ queryKey, entityType }) => {
  test.each([
    ["shown", 1],
    ["other", 0],
    [null, 1],
  ])("after a change to the record %s is fetched %d times", async (id, expectedCount) => {
    const { invalidator, queryFn } = observeQuery(queryKey);

    invalidator.addChange(entityType, id);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  });
});

test("a stream of changes does not starve a slow refetch", async () => {
  const { invalidator, observer } = observeQuery(["tasks"], 3_000);

  for (let second = 0; second < 5; second += 1) {
    invalidator.addChange("task", "other");
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(observer.getCurrentResult().data).toBe("fresh");
});
