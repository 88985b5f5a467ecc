import { StyleSheet, View } from "react-native";

import { StampedPhoto } from "@/components/fieldwork/StampedPhoto";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { useFormatFix } from "@/hooks/use-format-fix";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { SurveyField } from "@/types/fieldwork";

interface SurveyAnswersProps {
  response: Schemas["SurveyResponse"];
}

function Answer({ field, response }: SurveyAnswersProps & { field: SurveyField }) {
  const { submissions } = useStrings();
  const { formatFullDate, formatNumber, selectTranslation } = useFormatter();
  const formatFix = useFormatFix();
  const answer = response.answers[field.key];

  if (answer === undefined) return <Text color="textMuted">{submissions.noAnswer}</Text>;
  if (field.type === "photo" && typeof answer === "string") {
    const stamp = response.photoStamps[field.key] ?? { capturedAt: response.capturedAt };
    return <StampedPhoto source={answer} stamp={stamp} submitterName={response.submitterName} />;
  }

  function formatAnswer(value: NonNullable<typeof answer>): string {
    if (typeof value === "number") return formatNumber(value);
    if (typeof value === "object") return formatFix(value);
    if (field.type === "date") return formatFullDate(value);
    return selectTranslation(value, field.optionsBn[field.options.indexOf(value)]);
  }
  return <Text variant="bodyStrong">{formatAnswer(answer)}</Text>;
}

/** Every question of the version that the response was filled in, with its answer. */
export function SurveyAnswers({ response }: SurveyAnswersProps) {
  const { selectTranslation } = useFormatter();
  return (
    <RowGroup>
      {response.template.fields.map((field) => (
        <View key={field.key} style={styles.question}>
          <Text variant="label" color="textMuted">
            {selectTranslation(field.label, field.labelBn)}
          </Text>
          <Answer field={field} response={response} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
