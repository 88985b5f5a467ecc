import { useNavigation } from "@react-navigation/native";
import { View, type ViewProps } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ReportRow } from "@/components/reports/ReportRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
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

interface DuplicateSearch {
  pin: Coordinates;
  category: ReportCategory;
}

function DuplicateRow({ report, pin }: { report: ReportSummary; pin: Coordinates }) {
  const navigation = useNavigation();
  const strings = useStrings();
  const follow = useSetFollowing(report.id);
  const openReport = () => navigation.navigate("ReportDetail", { reportId: report.id });
  return (
    <ReportRow
      report={report}
      origin={pin}
      detail={strings.statuses[report.status]}
      footer={undefined}
      footerText={undefined}
    >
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

/** Sits above Send, because the list is below the fold. The keyboard needs its space while open. */
export function PossibleDuplicatesNotice(props: DuplicateSearch & { onShow: () => void }) {
  const { newReport } = useStrings();
  const { data: reports = [] } = usePossibleDuplicates(props.pin, props.category);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (reports.length === 0 || isKeyboardVisible) return null;
  return (
    <Notice
      tone="amber"
      icon="map-marker-multiple"
      title={newReport.formatDuplicateCount(reports.length)}
      action={{ label: newReport.showDuplicates, onPress: props.onShow }}
    />
  );
}

/** A suggestion only: while it loads or fails it shows nothing, and it never blocks sending. */
export function PossibleDuplicates(props: DuplicateSearch & Pick<ViewProps, "onLayout">) {
  const { newReport } = useStrings();
  const { data: reports = [] } = usePossibleDuplicates(props.pin, props.category);
  if (reports.length === 0) return null;
  return (
    <View onLayout={props.onLayout}>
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
    </View>
  );
}
