import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/FloatingButton";
import { Notice } from "@/components/ui/Notice";
import { QueryFallback } from "@/components/ui/QueryView";
import { RowSlot } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { NoMatchState } from "@/components/ui/states";
import { StateView, type StateViewProps } from "@/components/ui/StateView";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useRefreshControl } from "@/hooks/use-refresh-control";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import { buildListEntries, type ListSection } from "@/utils/list-entries";
import { getQueryPhase, type QueryState } from "@/hooks/queries/query-state";

export interface PagedListProps<Item> {
  /** A plain or an infinite query. Omit it for data that is already on the phone. */
  query?: QueryState;
  /** Undefined until the first page arrives. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  /** Returns a `Row`; the list joins the rows into cards. */
  renderItem: (item: Item) => ReactNode;
  /** Starts a new card under a header wherever the title changes. `items` must be sorted by it. */
  getSection?: (item: Item) => ListSection;
  /** Scrolls with the rows, and stays in every state. */
  header?: ReactNode;
  /** Follows the rows, or the state that replaces them. */
  footer?: ReactNode;
  empty: StateViewProps;
  /** Pass it only while a filter is set: an empty list then shows the no-match state. */
  onClearFilters?: () => void;
  skeleton?: ReactNode;
  offlineMessage?: string;
  /** False when `header` holds its own `StaleDataNotice`. */
  hasStaleDataNotice?: boolean;
  hasFloatingButton?: boolean;
}

function NextPageStatus({ query }: { query: QueryState }) {
  const { common, states } = useStrings();
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.fetchStatus === "fetching") {
    return <ActivityIndicator aria-label={common.loading} color={colors.brandText} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      title={states.nextPageError}
      action={{ label: common.retry, onPress: () => void query.fetchNextPage?.() }}
    />
  );
}

export function PagedList<Item>({
  query,
  items = [],
  getKey,
  renderItem,
  getSection,
  header,
  footer,
  empty,
  onClearFilters,
  skeleton = <RowsSkeleton />,
  offlineMessage,
  hasStaleDataNotice = true,
  hasFloatingButton = false,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query?.refetch);
  const bottomInset = useBottomInset() + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  const phase = query ? getQueryPhase(query) : "ready";
  const isRefused = phase === "denied" || phase === "notFound";
  const entries = buildListEntries(isRefused ? [] : items, getKey, getSection);

  function loadNextPage() {
    if (query?.hasNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage?.({ cancelRefetch: false });
    }
  }

  // `items` can hold unsent records before the query is ready, so its state follows the rows.
  function renderStatus() {
    if (query && phase !== "ready") return <QueryFallback query={query} skeleton={skeleton} />;
    if (entries.length > 0) return query && <NextPageStatus query={query} />;
    return onClearFilters ? (
      <NoMatchState onClearFilters={onClearFilters} />
    ) : (
      <StateView {...empty} />
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry, index }) =>
        entry.type === "section" ? (
          <View style={[styles.section, index > 0 && styles.spaced]}>
            <SectionHeader {...entry.section} />
          </View>
        ) : (
          <RowSlot isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderItem(entry.item)}
          </RowSlot>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {query && hasStaleDataNotice && (
            <StaleDataNotice query={query} offlineMessage={offlineMessage} />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, entries.length > 0 && styles.spaced]}>
          {renderStatus()}
          {footer}
        </View>
      }
      onStartReached={query?.truncatePages}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Anchoring would hide rows inserted at the top, and scroll the header away on a new filter.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: bottomInset + SPACING.xl,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md },
  section: { paddingBottom: SPACING.sm },
  spaced: { paddingTop: SPACING.md },
});
