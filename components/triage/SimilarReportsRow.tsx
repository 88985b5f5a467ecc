import { StackActions, useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/ui/MenuRow";
import { DUPLICATE_RADIUS_M } from "@/constants/limits";
import { useSimilarReports } from "@/hooks/queries/triage";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";

export function SimilarReportsRow({ reportId }: { reportId: string }) {
  const navigation = useNavigation();
  const { triage } = useStrings();
  const { formatDistance } = useFormatter();
  const reportCount = useSimilarReports(reportId).data?.length;
  if (!reportCount) return null;
  return (
    <MenuRow
      icon="source-merge"
      tone="teal"
      title={triage.formatSimilarCount(reportCount, formatDistance(DUPLICATE_RADIUS_M))}
      subtitle={triage.similarHint}
      onPress={() => navigation.dispatch(StackActions.push("SimilarReports", { reportId }))}
    />
  );
}
