import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { MAX_ASSET_CODE_LENGTH } from "@/constants/assets";
import { useStrings } from "@/hooks/use-strings";

interface CodeEntryFormProps {
  initialCode: string;
  onSubmit: (code: string) => void;
}

export function CodeEntryForm({ initialCode, onSubmit }: CodeEntryFormProps) {
  const { common, scan } = useStrings();
  const [code, setCode] = useState(initialCode);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBlank = code.trim() === "";

  function submitCode() {
    setIsSubmitted(true);
    if (!isBlank) onSubmit(code);
  }

  return (
    <>
      <TextField
        label={scan.codeField}
        placeholder="XXXX-XXXX-XX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_ASSET_CODE_LENGTH}
        value={code}
        error={isSubmitted && isBlank ? common.required : undefined}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
      <Button icon="magnify" label={scan.findAsset} onPress={submitCode} />
    </>
  );
}
