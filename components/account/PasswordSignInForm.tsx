import type { ReactNode } from "react";

import { CredentialsForm } from "@/components/account/CredentialsForm";
import { PasswordField } from "@/components/account/PasswordField";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { useSignInWithPassword } from "@/hooks/queries/account";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { createPasswordSignInSchema } from "@/utils/account-forms";

interface PasswordSignInFormProps {
  header: ReactNode;
  initialUsername?: string;
}

/** It needs no success callback: a staff role replaces the whole stack with that role's tabs. */
export function PasswordSignInForm({ header, initialUsername = "" }: PasswordSignInFormProps) {
  const strings = useStrings();
  const { signIn } = strings;
  const mutation = useSignInWithPassword();
  const { control, handleSubmit, setFocus } = useValidatedForm(
    createPasswordSignInSchema(strings),
    { defaultValues: { username: initialUsername, password: "" } },
  );
  const submitForm = handleSubmit((values) => mutation.mutateAsync(values));
  return (
    <CredentialsForm submitLabel={signIn.title} onSubmit={submitForm} mutation={mutation}>
      {header}
      <FormTextField
        control={control}
        name="username"
        label={signIn.username}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label={signIn.password}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="label" color="textMuted">
        {signIn.staffHelp}
      </Text>
    </CredentialsForm>
  );
}
