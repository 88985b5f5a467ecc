import type { ReactNode } from "react";

import { ScrollContent } from "@/components/ui/ScrollContent";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import { AccessDeniedState, ErrorState, NotFoundState } from "@/components/ui/states";
import { getQueryPhase, type QueryState } from "@/hooks/queries/query-state";

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactNode;
}

/** Stands in for a query's content until it is ready. Use it directly for one part of a screen. */
export function QueryFallback({ query, skeleton = <DetailSkeleton /> }: QueryFallbackProps) {
  switch (getQueryPhase(query)) {
    case "denied":
      return <AccessDeniedState />;
    case "notFound":
      return <NotFoundState />;
    case "error":
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    case "loading":
      return skeleton;
    case "ready":
      return null;
  }
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Fills a `Screen` with a query's content, or with the state that explains its absence. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && getQueryPhase(query) === "ready") return children(query.data);
  return (
    <ScrollContent>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollContent>
  );
}
