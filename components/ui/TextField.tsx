import { Field, type FieldProps } from "@/components/ui/Field";
import { Input, type InputProps } from "@/components/ui/Input";
import { useFormatter } from "@/hooks/use-formatter";
import { countCharacters, joinMetadata } from "@/utils/text";

export interface TextFieldProps extends FieldProps, Omit<InputProps, "isInvalid"> {
  value: string;
  onChangeText: (text: string) => void;
  /** Shows a counter. It does not cut the text, so a long paste is not silently lost. */
  maxCharacters?: number;
}

export function TextField({ label, hint, error, maxCharacters, ...inputProps }: TextFieldProps) {
  const { formatDigits } = useFormatter();
  const counter =
    maxCharacters !== undefined &&
    formatDigits(`${countCharacters(inputProps.value)} / ${maxCharacters}`);
  return (
    <Field label={label} hint={joinMetadata(hint, counter) || undefined} error={error}>
      <Input
        aria-label={label}
        accessibilityHint={error}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
