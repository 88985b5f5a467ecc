import { useNavigation } from "@react-navigation/native";

import { FeedFilterBar } from "@/components/reports/FeedFilterBar";
import { FeedHeader } from "@/components/reports/FeedHeader";
import { LocationPrompt } from "@/components/reports/LocationPrompt";
import { NewReportButton } from "@/components/reports/NewReportButton";
import { ReportRow } from "@/components/reports/ReportRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { useFeed } from "@/hooks/queries/reports";
import { useCanWrite } from "@/hooks/use-can-write";
import { useFeedCenter } from "@/hooks/use-feed-center";
import { useStrings } from "@/hooks/use-strings";
import { clearReportFilters, hasReportFilters, useReportFilters } from "@/stores/report-filters";

/** One list serves every state: a remounted header would lose a tap and the screen reader's focus. */
export function HomeScreen() {
  const navigation = useNavigation();
  const { feed } = useStrings();
  const canReport = useCanWrite();
  const { center, isChosen, location } = useFeedCenter();
  const filters = useReportFilters();
  const query = useFeed(center, isChosen, filters);
  const isFiltered = hasReportFilters(filters);
  const isEmptyStateVisible = query.data?.length === 0 && !isFiltered;
  const reportAction = { label: feed.emptyAction, onPress: () => navigation.navigate("NewReport") };

  async function refreshFeed() {
    if (!isChosen && location.permission === "granted") void location.refresh();
    if (center) await query.refetch();
  }

  return (
    <Screen>
      <PagedList
        query={{ ...query, refetch: refreshFeed }}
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
            <FeedHeader isAreaChosen={isChosen} />
            {center && <FeedFilterBar isAreaChosen={isChosen} />}
          </>
        }
        // The query stays in its loading phase until there is a centre.
        skeleton={center ? undefined : <LocationPrompt location={location} />}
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
    </Screen>
  );
}
