import { useState, type ComponentProps } from "react";

import { ConfirmSheet, type ConfirmSheetProps } from "@/components/ui/ConfirmSheet";
import { TextField } from "@/components/ui/TextField";
import { MAX_REASON_LENGTH } from "@/constants/limits";
import { useStrings } from "@/hooks/use-strings";
import { countCharacters, trimText } from "@/utils/text";

interface ReasonSheetProps extends Omit<ConfirmSheetProps, "onConfirm"> {
  /** Defaults to "Reason". */
  fieldLabel?: string;
  placeholder?: string;
  /** Shown for blank text; defaults to "This is required." */
  requiredMessage?: string;
  isOptional?: boolean;
  /** Receives the trimmed text. */
  onConfirm: (reason: string) => void;
}

/**
 * Props reach a sheet's portal one render late, which would move the caret and break Bangla
 * keyboards' composition. This field therefore holds its text inside the portal.
 */
function ReasonField({ value, onChangeText, ...props }: ComponentProps<typeof TextField>) {
  const [text, setText] = useState(value);
  return (
    <TextField
      {...props}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onChangeText(newText);
      }}
    />
  );
}

/** The text survives a dismissal. Give the sheet a `key` if it serves several records. */
export function ReasonSheet({
  fieldLabel,
  placeholder,
  requiredMessage,
  isOptional = false,
  onConfirm,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const { common } = useStrings();
  const [reason, setReason] = useState("");
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  function getFieldError() {
    const characterCount = countCharacters(reason);
    if (characterCount === 0 && !isOptional) return requiredMessage ?? common.required;
    if (characterCount > MAX_REASON_LENGTH) return common.formatTooLong(MAX_REASON_LENGTH);
    return undefined;
  }

  function submitReason() {
    if (getFieldError()) setIsErrorVisible(true);
    else onConfirm(trimText(reason));
  }

  return (
    <ConfirmSheet {...sheetProps} onConfirm={submitReason}>
      {children}
      <ReasonField
        label={fieldLabel ?? common.reason}
        hint={isOptional ? common.optional : undefined}
        placeholder={placeholder}
        multiline
        maxCharacters={MAX_REASON_LENGTH}
        value={reason}
        error={isErrorVisible ? getFieldError() : undefined}
        onChangeText={(text) => {
          setReason(text);
          setIsErrorVisible(false);
        }}
      />
    </ConfirmSheet>
  );
}
