import { useNavigation } from "@react-navigation/native";

import { FeedFilterBar } from "@/components/reports/FeedFilterBar";
import { FeedHeader } from "@/components/reports/FeedHeader";
import { NewReportButton } from "@/components/reports/NewReportButton";
import { ReportRow } from "@/components/reports/ReportRow";
import { PagedList } from "@/components/ui/PagedList";
import { useFeed } from "@/hooks/queries/reports";
import { useCanWrite } from "@/hooks/use-can-write";
import { useStrings } from "@/hooks/use-strings";
import type { Coordinates } from "@/platform/map-view";
import { clearReportFilters, hasReportFilters, useReportFilters } from "@/stores/report-filters";

interface FeedListProps {
  center: Coordinates;
  isAreaChosen: boolean;
  /** Called on pull to refresh, beside the reload of the list. */
  onRefresh: () => void;
}

export function FeedList({ center, isAreaChosen, onRefresh }: FeedListProps) {
  const navigation = useNavigation();
  const { feed } = useStrings();
  const filters = useReportFilters();
  const canReport = useCanWrite();
  const reportAction = { label: feed.emptyAction, onPress: () => navigation.navigate("NewReport") };
  const query = useFeed(center, isAreaChosen, filters);
  const isFiltered = hasReportFilters(filters);
  const isEmptyStateVisible = query.data?.length === 0 && !isFiltered;

  function refetch() {
    onRefresh();
    return query.refetch();
  }

  return (
    <>
      <PagedList
        query={{ ...query, refetch }}
        items={query.data}
        getKey={(report) => report.id}
        renderItem={(report) => (
          <ReportRow
            report={report}
            origin={center}
            onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
          />
        )}
        header={
          <>
            <FeedHeader isAreaChosen={isAreaChosen} />
            <FeedFilterBar isAreaChosen={isAreaChosen} />
          </>
        }
        empty={{
          icon: "map-marker-plus-outline",
          title: feed.emptyTitle,
          message: feed.emptyMessage,
          action: canReport ? reportAction : undefined,
        }}
        onClearFilters={isFiltered ? clearReportFilters : undefined}
        hasFloatingButton
      />
      {/* The empty state has the same action, which this button would cover on a small phone. */}
      {!isEmptyStateVisible && <NewReportButton />}
    </>
  );
}
