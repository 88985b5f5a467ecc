import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { FailedItemActions } from "@/components/outbox/FailedItemActions";
import { OutboxItemStatus } from "@/components/outbox/OutboxItemStatus";
import { ReportDetailLayout } from "@/components/reports/detail/ReportDetailLayout";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import { toReportPreview } from "@/hooks/use-unsent-reports";
import type { OutboxItem } from "@/services/outbox/item";

export function UnsentReportDetail({ item }: { item: OutboxItem<"report"> }) {
  const navigation = useNavigation();
  const { report } = useStrings();
  const { photoFiles } = useAdapters();
  const isFailed = item.state === "failed";
  return (
    <ReportDetailLayout report={toReportPreview(item, photoFiles)}>
      <Card style={styles.card}>
        <View style={styles.status}>
          <IconTile
            icon={isFailed ? "cloud-alert" : "cloud-upload-outline"}
            tone={isFailed ? "red" : "blue"}
          />
          <View style={styles.texts}>
            <Text variant="labelStrong">{report.savedOnPhone}</Text>
            <OutboxItemStatus item={item} />
          </View>
        </View>
        {isFailed && <FailedItemActions item={item} onDiscarded={() => navigation.goBack()} />}
      </Card>
    </ReportDetailLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
