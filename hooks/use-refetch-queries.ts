import { useQueryClient } from "@tanstack/react-query";

/** Pull-to-refresh for a screen of several queries. `roots` are their keys' first elements. */
export function useRefetchQueries(roots: string[]) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: [root] })));
}
