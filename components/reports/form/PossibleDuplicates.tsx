import { useNavigation } from "@react-navigation/native";

import { ReportRow } from "@/components/reports/ReportRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { showErrorToast } from "@/components/ui/Toast";
import type { ReportCategory } from "@/constants/categories";
import {
  usePossibleDuplicates,
  useSetFollowing,
  type ReportSummary,
} from "@/hooks/queries/reports";
import { useStrings } from "@/hooks/use-strings";
import type { Coordinates } from "@/platform/map-view";

const MAX_ROW_COUNT = 3;

function DuplicateRow({ report, pin }: { report: ReportSummary; pin: Coordinates }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const follow = useSetFollowing(report.id);
  const openReport = () => navigation.navigate("ReportDetail", { reportId: report.id });
  return (
    <ReportRow report={report} origin={pin}>
      <ButtonRow>
        <Button
          isCompact
          label={follow.isSuccess ? strings.report.following : strings.report.follow}
          isLoading={follow.isPending}
          isDisabled={follow.isSuccess}
          onPress={() => follow.mutate(true, { onSuccess: openReport, onError: showErrorToast })}
        />
        <Button isCompact variant="secondary" label={strings.newReport.view} onPress={openReport} />
      </ButtonRow>
    </ReportRow>
  );
}

/** A suggestion only: while it loads or fails it shows nothing, and it never blocks sending. */
export function PossibleDuplicates(props: { pin: Coordinates; category: ReportCategory }) {
  const { newReport } = useStrings();
  const { data: reports = [] } = usePossibleDuplicates(props.pin, props.category);
  if (reports.length === 0) return null;
  return (
    <Section title={newReport.duplicates} detail={reports.length}>
      <Text variant="label" color="textMuted">
        {newReport.duplicatesMessage}
      </Text>
      <RowGroup>
        {reports.slice(0, MAX_ROW_COUNT).map((report) => (
          <DuplicateRow key={report.id} report={report} pin={props.pin} />
        ))}
      </RowGroup>
    </Section>
  );
}
