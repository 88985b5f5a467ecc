import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { NotificationBell } from "@/components/notifications/NotificationBell";
import { NewReportButton } from "@/components/reports/NewReportButton";
import { ReportRow } from "@/components/reports/ReportRow";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { StateViewProps } from "@/components/ui/StateView";
import { useMyReports, type ReportRelation } from "@/hooks/queries/reports";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useStrings } from "@/hooks/use-strings";
import { useUnsentReports } from "@/hooks/use-unsent-reports";

export function MyReportsScreen() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { feed, myReports, tabs } = useStrings();
  const [relation, setRelation] = useState<ReportRelation>("own");
  const query = useMyReports(relation);
  const sentReports = query.data ?? [];
  // A report whose response was lost is on the server and still in the outbox.
  const unsentReports = useUnsentReports(query.dataUpdatedAt).filter(
    (unsentReport) => !sentReports.some((report) => report.id === unsentReport.id),
  );

  const reports = relation === "own" ? [...unsentReports, ...sentReports] : sentReports;
  const isEmptyStateVisible = query.data !== undefined && reports.length === 0;

  const emptyStates: Record<ReportRelation, StateViewProps> = {
    own: {
      icon: "camera-plus-outline",
      title: myReports.ownEmptyTitle,
      message: myReports.ownEmptyMessage,
      action: { label: feed.emptyAction, onPress: () => navigation.navigate("NewReport") },
    },
    followed: {
      icon: "bookmark-outline",
      title: myReports.followedEmptyTitle,
      message: myReports.followedEmptyMessage,
      action: { label: myReports.followedEmptyAction, onPress: () => openTab("Home") },
    },
  };

  return (
    <Screen>
      <PagedList
        query={query}
        items={reports}
        getKey={(report) => report.id}
        renderItem={(report) => (
          <ReportRow
            report={report}
            onPress={() => navigation.navigate("ReportDetail", { reportId: report.id })}
          />
        )}
        header={
          <>
            <HeaderCard
              title={tabs.MyReports}
              subtitle={myReports.subtitle}
              actions={<NotificationBell />}
            />
            <SegmentedControl
              label={tabs.MyReports}
              options={[
                { value: "own", label: myReports.own },
                { value: "followed", label: myReports.followed },
              ]}
              value={relation}
              onChange={setRelation}
            />
          </>
        }
        empty={emptyStates[relation]}
        hasFloatingButton
      />
      {!isEmptyStateVisible && <NewReportButton />}
    </Screen>
  );
}
