import { useNavigation } from "@react-navigation/native";

import { FailedItemActions } from "@/components/outbox/FailedItemActions";
import { OutboxItemStatus } from "@/components/outbox/OutboxItemStatus";
import { ReportDetailLayout } from "@/components/reports/detail/ReportDetailLayout";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAdapters } from "@/context/AppProvider";
import { useStrings } from "@/hooks/use-strings";
import { toReportPreview } from "@/hooks/use-unsent-reports";
import type { OutboxItem } from "@/services/outbox/item";

export function UnsentReportDetail({ item }: { item: OutboxItem<"report"> }) {
  const navigation = useNavigation();
  const { report } = useStrings();
  const { photoFiles } = useAdapters();
  return (
    <ReportDetailLayout report={toReportPreview(item, photoFiles)}>
      <Card>
        <Text variant="labelStrong">{report.savedOnPhone}</Text>
        <OutboxItemStatus item={item} />
        {item.state === "failed" && (
          <FailedItemActions item={item} onDiscarded={() => navigation.goBack()} />
        )}
      </Card>
    </ReportDetailLayout>
  );
}
