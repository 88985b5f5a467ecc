import { StackActions, useNavigation } from "@react-navigation/native";

import { ReportRow } from "@/components/reports/ReportRow";
import { ListPreview } from "@/components/ui/ListPreview";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { useAdapters } from "@/context/AppProvider";
import { useOpenAssetReports, type Asset } from "@/hooks/queries/assets";
import { useUnsentItems } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { toReportPreview } from "@/hooks/use-unsent-reports";

/** The asset's open reports, after those that this phone has not sent yet. */
export function AssetIssues({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const { photoFiles } = useAdapters();
  const query = useOpenAssetReports(asset.id);
  const sentReports = query.data ?? [];
  const unsentReports = useUnsentItems("report", query.dataUpdatedAt)
    .filter(({ payload }) => payload.assetId === asset.id)
    .filter((item) => !sentReports.some(({ id }) => id === item.id))
    .map((item) => ({
      ...toReportPreview(item, photoFiles),
      componentId: item.payload.componentId,
    }));
  const reports = [...unsentReports, ...sentReports];
  const isCountKnown = query.isSuccess && !query.hasNextPage && reports.length > 0;

  return (
    <Section title={strings.asset.openIssues} detail={isCountKnown ? reports.length : undefined}>
      {reports.length > 0 && (
        <ListPreview
          title={strings.asset.openIssues}
          query={query.data && query}
          items={reports}
          getKey={(report) => report.id}
          renderItem={(report) => (
            <ReportRow
              report={report}
              detail={asset.components.find(({ id }) => id === report.componentId)?.name}
              onPress={() =>
                navigation.dispatch(StackActions.push("ReportDetail", { reportId: report.id }))
              }
            />
          )}
        />
      )}
      {query.isPending && <RowsSkeleton rowCount={1} />}
      {query.data && reports.length === 0 && (
        <Notice tone="green" icon="check-circle-outline" title={strings.asset.noOpenIssues} />
      )}
      {query.isLoadingError && (
        <Notice
          icon="cloud-off-outline"
          title={strings.asset.issuesUnavailable}
          action={{ label: strings.common.retry, onPress: () => void query.refetch() }}
        />
      )}
    </Section>
  );
}
