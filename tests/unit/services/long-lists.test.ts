import { focusManager, InfiniteQueryObserver, onlineManager } from "@tanstack/react-query";

import { truncateList } from "@/services/long-lists";
import { createQueryClient } from "@/services/query-client";
import { invalidateTypes } from "@/services/query-invalidation";
import { createQueryInvalidator } from "@/services/realtime/invalidation";

jest.mock("@react-native-community/netinfo", () => ({}));

const QUERY_KEY = ["reports"];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens a stale list of `pageCount` pages. */
async function openList(pageCount: number) {
  const queryClient = createQueryClient();
  queryClient.mount();
  const queryFn = jest.fn(async ({ pageParam }: { pageParam: number }) => pageParam);
  const createObserver = () =>
    new InfiniteQueryObserver(queryClient, {
      queryKey: QUERY_KEY,
      queryFn,
      initialPageParam: 1,
      getNextPageParam: (page) => page + 1,
    });
  const subscribe = (observer = createObserver()) => observer.subscribe(() => {});
  const observer = createObserver();
  const unsubscribe = subscribe(observer);
  await observer.refetch();
  for (let page = 2; page <= pageCount; page += 1) await observer.fetchNextPage();
  await jest.advanceTimersByTimeAsync(60_000);
  queryFn.mockClear();

  async function listRequestedPages() {
    await jest.advanceTimersByTimeAsync(1000);
    return queryFn.mock.calls.map(([{ pageParam }]) => pageParam);
  }

  return { queryClient, subscribe, unsubscribe, listRequestedPages };
}

type List = Awaited<ReturnType<typeof openList>>;

function resumeApp() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

function reconnectPhone() {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
}

function receiveChange({ queryClient }: List) {
  createQueryInvalidator(queryClient).addChange("public_report", "report-1");
}

describe.each([
  ["a resume", resumeApp],
  ["a reconnect", reconnectPhone],
  ["a live event", receiveChange],
  ["a second screen", (list: List) => list.subscribe()],
])("%s", (_name, triggerRefetch) => {
  test.each([
    [2, [1, 2]],
    [5, []],
  ])("with %d pages loaded requests the pages %j", async (pageCount, expectedPages) => {
    const list = await openList(pageCount);

    triggerRefetch(list);

    expect(await list.listRequestedPages()).toEqual(expectedPages);
  });
});

test("the user's own write refetches every loaded page", async () => {
  const { queryClient, listRequestedPages } = await openList(3);

  void invalidateTypes(queryClient, ["public_report"]);

  expect(await listRequestedPages()).toEqual([1, 2, 3]);
});

test("a truncated list refetches its first two pages", async () => {
  const { queryClient, listRequestedPages } = await openList(5);

  truncateList(queryClient, QUERY_KEY);

  expect(await listRequestedPages()).toEqual([1, 2]);
});

test("a long list that is closed and reopened refetches its first two pages", async () => {
  const { subscribe, unsubscribe, listRequestedPages } = await openList(5);

  unsubscribe();
  subscribe();

  expect(await listRequestedPages()).toEqual([1, 2]);
});
