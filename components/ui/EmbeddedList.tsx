import { Fragment, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { QueryFallback } from "@/components/ui/QueryView";
import { RowGroup } from "@/components/ui/RowGroup";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StateView, type StateViewProps } from "@/components/ui/StateView";
import { getQueryPhase, type QueryState } from "@/hooks/queries/query-state";
import { useStrings } from "@/hooks/use-strings";

interface EmbeddedListProps<Item> {
  query: QueryState<Item[]>;
  /** Returns a `Row`. */
  renderItem: (item: Item) => ReactNode;
  empty: StateViewProps;
}

/**
 * A paged list as one part of a scrolling screen. Its rows are not virtualised, so a page loads
 * only on request. A list that is the whole screen uses `PagedList`.
 */
export function EmbeddedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
}: EmbeddedListProps<Item>) {
  const { common } = useStrings();
  if (!query.data || getQueryPhase(query) !== "ready") {
    return <QueryFallback query={query} skeleton={<RowsSkeleton />} />;
  }
  if (query.data.length === 0) return <StateView {...empty} />;
  return (
    <>
      <RowGroup>
        {query.data.map((item) => (
          <Fragment key={item.id}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={common.showMore}
          isLoading={query.fetchStatus === "fetching"}
          onPress={() => void query.fetchNextPage?.()}
        />
      )}
    </>
  );
}
