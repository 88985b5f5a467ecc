import { useState, type ReactNode } from "react";

import { QueryView } from "@/components/ui/QueryView";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import type { QueryState } from "@/hooks/queries/query-state";

interface SnapshotViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A `QueryView` that keeps its first data, so that a later refusal cannot close an open form. */
export function SnapshotView<Data>({ query, children }: SnapshotViewProps<Data>) {
  const [snapshot, setSnapshot] = useState(query.data);
  if (snapshot !== undefined) return children(snapshot);
  if (query.data !== undefined) setSnapshot(query.data);
  return (
    <QueryView query={query} skeleton={<DetailSkeleton isTitleFirst />}>
      {() => null}
    </QueryView>
  );
}
