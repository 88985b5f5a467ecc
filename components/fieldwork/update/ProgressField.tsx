import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Field } from "@/components/ui/Field";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { REVIEW_FLAG_STYLES } from "@/constants/review-flags";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { WorkSubject } from "@/types/fieldwork";

interface ProgressFieldProps {
  subject: WorkSubject;
  value: number;
  onChange: (progressPct: number) => void;
}

export function ProgressField({ subject, value, onChange }: ProgressFieldProps) {
  const { fieldUpdate, reviewFlags } = useStrings();
  const { formatPercent } = useFormatter();
  const { colors } = useTheme();
  const { hasPackage, lastApprovedPct } = subject;
  const label = hasPackage ? fieldUpdate.packageProgress : fieldUpdate.workProgress;
  const hint =
    lastApprovedPct === null
      ? undefined
      : fieldUpdate.formatLastApproved(formatPercent(lastApprovedPct));

  return (
    <Field label={label} hint={hint}>
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={fieldUpdate.decrease}
            isDisabled={value <= 0}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="display" aria-live="polite">
            {formatPercent(value)}
          </Text>
          <IconButton
            icon="plus"
            label={fieldUpdate.increase}
            isDisabled={value >= 100}
            onPress={() => onChange(value + 1)}
          />
        </View>
        <Slider
          accessibilityLabel={label}
          aria-valuenow={value}
          minimumValue={0}
          maximumValue={100}
          step={1}
          tapToSeek
          value={value}
          onValueChange={(progressPct) => onChange(Math.round(progressPct))}
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.brandText}
          style={styles.slider}
        />
      </Card>
      {hasPackage && value < (lastApprovedPct ?? 0) && (
        <Notice {...REVIEW_FLAG_STYLES.progress_decreased} {...reviewFlags.progress_decreased} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  slider: { height: MIN_TOUCH_SIZE },
});
