import type { QueryClient } from "@tanstack/react-query";

/** Refetches the open queries whose key starts with one of `roots`, without waiting for them. */
export function invalidateRoots(queryClient: QueryClient, roots: readonly string[]): void {
  for (const root of roots) void queryClient.invalidateQueries({ queryKey: [root] });
}
