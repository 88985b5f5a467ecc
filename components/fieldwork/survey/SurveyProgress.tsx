import { useFormState, useWatch, type Control } from "react-hook-form";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles } from "@/hooks/use-theme";
import { isAnswered, type SurveyValues } from "@/utils/survey-form";

/** Stays above the questions while they scroll. */
export function SurveyProgress({ control }: { control: Control<SurveyValues> }) {
  const styles = useStyles();
  const { survey } = useStrings();
  const [{ fields }, answers] = useWatch({ control, name: ["template", "answers"] });
  const errorCount = Object.keys(useFormState({ control }).errors.answers ?? {}).length;
  const answeredCount = fields.filter(({ key }) => isAnswered(answers[key])).length;
  return (
    <View style={styles.frame}>
      <ProgressBar label={survey.progress} percent={(100 * answeredCount) / fields.length} />
      <View style={styles.line}>
        <Text variant="captionStrong" color="textMuted">
          {survey.formatAnswered(answeredCount, fields.length)}
        </Text>
        {errorCount > 0 && (
          <Text variant="captionStrong" tone="red">
            {survey.formatErrorCount(errorCount)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
}));
