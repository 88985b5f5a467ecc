import { StyleSheet, View } from "react-native";

import { UpdatePhoto } from "@/components/fieldwork/StampedPhoto";
import { PhotoStamp } from "@/components/ui/PhotoStamp";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { UpdateSummary } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

const PHOTO_HEIGHT = 170;

function ComparedPhoto({ label, update }: { label: string; update: UpdateSummary }) {
  const { formatDateTime, formatPercent } = useFormatter();
  const overlay = <PhotoStamp title={formatDateTime(update.capturedAt)} />;
  return (
    <View style={styles.column}>
      <UpdatePhoto update={update} height={PHOTO_HEIGHT} inlineOverlay={overlay} />
      <View>
        <Text variant="captionStrong">
          {joinMetadata(label, formatPercent(update.progressPct))}
        </Text>
        <Text variant="caption" color="textMuted">
          {update.submitterName}
        </Text>
      </View>
    </View>
  );
}

interface PhotoComparisonProps {
  previous: UpdateSummary;
  current: UpdateSummary;
}

export function PhotoComparison({ previous, current }: PhotoComparisonProps) {
  const { review } = useStrings();
  return (
    <Section title={review.comparison}>
      <View style={styles.row}>
        <ComparedPhoto label={review.lastApproved} update={previous} />
        <ComparedPhoto label={review.thisUpdate} update={current} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
});
