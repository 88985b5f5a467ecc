import { useController, type Control } from "react-hook-form";
import { Platform } from "react-native";

import { ChoiceList } from "@/components/fieldwork/ChoiceList";
import { GpsQuestion } from "@/components/fieldwork/survey/GpsQuestion";
import { PhotoQuestion } from "@/components/fieldwork/survey/PhotoQuestion";
import type { QuestionProps } from "@/components/fieldwork/survey/question-props";
import { Button } from "@/components/ui/Button";
import { DateField } from "@/components/ui/DateField";
import { Field } from "@/components/ui/Field";
import { TextField } from "@/components/ui/TextField";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { SurveyField } from "@/types/fieldwork";
import type { SurveyValues } from "@/utils/survey-form";

// The "numeric" keypad of iOS has no minus sign, and Android has no "numbers-and-punctuation".
const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

interface FormQuestionProps extends Pick<QuestionProps, "target" | "onLocatingChange"> {
  field: SurveyField;
  control: Control<SurveyValues>;
  draftId: string;
  saveDraft: () => Promise<void>;
}

/** One survey field, with the input that its type needs. */
export function Question({
  field,
  control,
  draftId,
  saveDraft,
  ...sensorProps
}: FormQuestionProps) {
  const { common, survey } = useStrings();
  const { formatNumber, selectTranslation } = useFormatter();
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `answers.${field.key}` });
  const text = typeof value === "string" ? value : "";
  const labels = {
    label: selectTranslation(field.label, field.labelBn),
    hint: field.required ? undefined : common.optional,
    error: fieldState.error?.message,
  };
  const textProps = { ...labels, value: text, onChangeText: onChange, onBlur };
  const questionProps = { labels, value, onChange, ...sensorProps };

  switch (field.type) {
    case "text":
      return <TextField multiline {...textProps} />;
    case "number": {
      // The decimal keypad has no minus sign.
      const canBeNegative = field.minValue === null || field.minValue < 0;
      const keyboardType = canBeNegative ? SIGNED_NUMBER_KEYBOARD : "decimal-pad";
      const { minValue, maxValue } = field;
      const placeholder =
        minValue !== null && maxValue !== null
          ? survey.formatRange(formatNumber(minValue), formatNumber(maxValue))
          : undefined;
      return <TextField keyboardType={keyboardType} placeholder={placeholder} {...textProps} />;
    }
    case "choice": {
      const options = field.options.map((option, index) => ({
        value: option,
        label: selectTranslation(option, field.optionsBn[index]),
      }));
      return (
        <Field {...labels}>
          <ChoiceList label={labels.label} options={options} value={text} onChange={onChange} />
        </Field>
      );
    }
    case "date":
      return (
        <>
          <DateField {...labels} value={text} onChange={onChange} />
          {text !== "" && !field.required && (
            <Button isCompact variant="text" label={survey.clear} onPress={() => onChange(null)} />
          )}
        </>
      );
    case "gps":
      return <GpsQuestion {...questionProps} />;
    case "photo":
      return (
        <PhotoQuestion
          captureTarget={`${draftId}/${field.key}`}
          saveDraft={saveDraft}
          {...questionProps}
        />
      );
  }
}
