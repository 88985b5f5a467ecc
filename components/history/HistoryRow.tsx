import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { IconTile } from "@/components/ui/IconTile";
import { Quote } from "@/components/ui/Quote";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { ACTION_TONES, ENTITY_ICONS } from "@/constants/history";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { EntityType, HistoryEntry } from "@/types/history";
import { describeHistoryEntry, type ChangeWording } from "@/utils/history-wording";

function ChangeLine({ label, before, after }: ChangeWording) {
  const { history } = useStrings();
  const isChange = before !== null && after !== null;
  return (
    <Text
      variant="caption"
      color="textMuted"
      aria-label={isChange ? history.formatChange(label, before, after) : undefined}
    >
      {isChange ? `${label}: ${before} → ` : `${label}: `}
      <Text variant="captionStrong">{after ?? before}</Text>
    </Text>
  );
}

/** Undefined when the record has no screen of its own, or was deleted. */
function useOpenRecord({ entityType, entityId: id, names }: HistoryEntry) {
  const { navigate } = useNavigation();
  const openers: Partial<Record<EntityType, () => void>> = {
    asset: () => navigate("AssetDetail", { assetId: id }),
    contract: () => navigate("ContractDetail", { contractId: id }),
    field_update: () => navigate("UpdateReview", { updateId: id }),
    payment_record: () => navigate("BillDetail", { paymentId: id }),
    project: () => navigate("ProjectDetail", { projectId: id }),
    public_report: () => navigate("ReportDetail", { reportId: id }),
    survey_response: () => navigate("SurveyResponseReview", { responseId: id }),
    task: () => navigate("TaskDetail", { taskId: id }),
    tender: () => navigate("TenderDetail", { tenderId: id }),
  };
  return names.some((name) => name.id === id) ? openers[entityType] : undefined;
}

interface HistoryRowProps {
  entry: HistoryEntry;
  /** False under a section header that gives the date. */
  hasDate?: boolean;
}

export function HistoryRow({ entry, hasDate = false }: HistoryRowProps) {
  const formatter = useFormatter();
  const { sentence, changes } = describeHistoryEntry(entry, useStrings(), formatter);
  const icon = ENTITY_ICONS[entry.entityType] ?? "history";
  return (
    <Row
      title={sentence}
      titleLineCount={0}
      subtitle={hasDate ? formatter.formatTimestamp(entry.at) : formatter.formatTime(entry.at)}
      leading={<IconTile icon={icon} tone={ACTION_TONES[entry.action]} size={36} />}
      onPress={useOpenRecord(entry)}
    >
      {changes.length > 0 && (
        <View style={styles.changes}>
          {changes.map((change) => (
            <ChangeLine key={change.label} {...change} />
          ))}
        </View>
      )}
      {entry.reason !== "" && <Quote text={entry.reason} />}
    </Row>
  );
}

const styles = StyleSheet.create({ changes: { gap: 2 } });
