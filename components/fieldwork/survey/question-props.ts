import type { FieldProps } from "@/components/ui/Field";
import type { WorkSubject } from "@/types/fieldwork";
import type { AnswerValue } from "@/utils/survey-form";

export interface QuestionProps {
  labels: FieldProps;
  value: AnswerValue;
  onChange: (value: AnswerValue) => void;
  target: WorkSubject["target"];
  /** Reports the wait for a photo or a GPS fix, during which the form must not be submitted. */
  onLocatingChange: (isLocating: boolean) => void;
}
