import { useState, type ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField } from "@/components/ui/FormTextField";
import { IconButton } from "@/components/ui/IconButton";
import { useStrings } from "@/hooks/use-strings";

export function PasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const { signIn } = useStrings();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? signIn.hidePassword : signIn.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
