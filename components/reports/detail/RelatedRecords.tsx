import { StackActions, useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import type { Report } from "@/hooks/queries/reports";
import { useStrings } from "@/hooks/use-strings";

/** Links to the report's asset, the report it duplicates and the fixed report it follows. */
export function RelatedRecords({ report }: { report: Report }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const { assetId, assetName, componentName, duplicateOf, previousReportId } = report;

  const buildOpenAction = (reportId: string) => ({
    label: strings.report.open,
    onPress: () => navigation.dispatch(StackActions.push("ReportDetail", { reportId })),
  });

  return (
    <>
      {duplicateOf && (
        <Notice
          icon="source-merge"
          title={strings.report.duplicateTitle}
          message={strings.report.duplicateMessage}
          action={buildOpenAction(duplicateOf)}
        />
      )}
      {previousReportId && (
        <Notice
          tone="amber"
          icon="history"
          title={strings.report.previousTitle}
          action={buildOpenAction(previousReportId)}
        />
      )}
      {assetId && assetName && (
        <Row
          hasChevron
          title={assetName}
          subtitle={componentName ?? undefined}
          leading={<IconTile icon="qrcode" tone="teal" />}
          onPress={() => navigation.dispatch(StackActions.push("AssetDetail", { assetId }))}
        />
      )}
    </>
  );
}
