import { PERSISTED_QUERY } from "@/hooks/queries/query-options";
import type { TextFiles } from "@/platform/text-files";
import { createQueryClient, createQueryPersistence } from "@/services/query-client";

jest.mock("@react-native-community/netinfo", () => ({}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createHarness(ownerId: string | null = null) {
  const files = new Map<string, string>();
  const textFiles: TextFiles = {
    read: async (name) => files.get(name) ?? null,
    write: async (name, content) => void files.set(name, content),
    delete: async (name) => void files.delete(name),
  };
  const queryClient = createQueryClient();
  createQueryPersistence(queryClient, textFiles).subscribe(ownerId);

  return {
    queryClient,
    async fetchData(key: string, data: unknown, options: object = PERSISTED_QUERY) {
      await queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, ...options });
      await jest.advanceTimersByTimeAsync(2000);
    },
    async readAfterRestart(key: string, nextOwnerId = ownerId) {
      const nextClient = createQueryClient();
      await createQueryPersistence(nextClient, textFiles).restore(nextOwnerId);
      return nextClient.getQueryData([key]);
    },
  };
}

test("a persisted query survives a restart", async () => {
  const { fetchData, readAfterRestart } = createHarness();

  await fetchData("feed", "rows");

  expect(await readAfterRestart("feed")).toBe("rows");
});

test("other queries are not written", async () => {
  const { fetchData, readAfterRestart } = createHarness();

  await fetchData("pins", "rows", {});

  expect(await readAfterRestart("pins")).toBeUndefined();
});

test("another user does not get the cache", async () => {
  const { fetchData, readAfterRestart } = createHarness("user-1");

  await fetchData("tasks", "rows");

  expect(await readAfterRestart("tasks", "user-2")).toBeUndefined();
});

test("data is kept after a failed refetch", async () => {
  const { queryClient, fetchData, readAfterRestart } = createHarness();
  await fetchData("feed", "rows");

  const queryFn = () => Promise.reject(new Error("Offline"));
  await queryClient.prefetchQuery({
    queryKey: ["feed"],
    queryFn,
    staleTime: 0,
    ...PERSISTED_QUERY,
  });
  await jest.advanceTimersByTimeAsync(2000);

  expect(await readAfterRestart("feed")).toBe("rows");
});

test("a list keeps its first two pages", async () => {
  const { fetchData, readAfterRestart } = createHarness();

  await fetchData("feed", { pages: ["a", "b", "c"], pageParams: [null, 2, 3] });

  expect(await readAfterRestart("feed")).toEqual({ pages: ["a", "b"], pageParams: [null, 2] });
});

test("the oldest query is dropped when the cache is full", async () => {
  const { fetchData, readAfterRestart } = createHarness();

  await fetchData("older", "x".repeat(600_000));
  await fetchData("newer", "x".repeat(600_000));

  expect(await readAfterRestart("older")).toBeUndefined();
  expect(await readAfterRestart("newer")).toHaveLength(600_000);
});

test("memory holds only the 200 newest persisted queries that no screen shows", async () => {
  const { queryClient, fetchData } = createHarness();

  for (let index = 0; index < 201; index += 1) await fetchData(`report-${index}`, "detail");

  expect(queryClient.getQueryData(["report-0"])).toBeUndefined();
  expect(queryClient.getQueryData(["report-1"])).toBe("detail");
});
