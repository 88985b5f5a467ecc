import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Quote } from "@/components/ui/Quote";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import { joinMetadata } from "@/utils/text";

export function UpdateProgressCard({ update }: { update: Schemas["FieldUpdate"] }) {
  const { fieldUpdate, statuses } = useStrings();
  const { formatPercent } = useFormatter();
  const { projectName, packageName, assetName, siteName, previousApprovedUpdate } = update;
  const title = update.taskTitle ?? packageName ?? assetName ?? siteName ?? fieldUpdate.title;
  const subtitle = joinMetadata(
    ...[projectName, packageName, assetName ?? siteName].filter((name) => name !== title),
  );
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <View style={styles.figures}>
          {previousApprovedUpdate && (
            <Text variant="bodyStrong" color="textMuted">
              {`${formatPercent(previousApprovedUpdate.progressPct)} →`}
            </Text>
          )}
          <Text variant="title">{formatPercent(update.progressPct)}</Text>
        </View>
      </View>
      <ProgressBar percent={update.progressPct} label={fieldUpdate.workProgress} />
      {subtitle !== "" && (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
      {update.condition && (
        <KeyValueLine
          label={joinMetadata(fieldUpdate.condition, update.componentName)}
          value={statuses[update.condition]}
        />
      )}
      {update.note !== "" && <Quote text={update.note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
});
