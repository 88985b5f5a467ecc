import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { CredentialsForm } from "@/components/account/CredentialsForm";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { useRequestCode } from "@/hooks/queries/account";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { createEmailSchema } from "@/utils/account-forms";

interface EmailFormProps {
  header: ReactNode;
  initialEmail: string;
  onCodeRequested: (email: string) => void;
}

export function EmailForm({ header, initialEmail, onCodeRequested }: EmailFormProps) {
  const strings = useStrings();
  const { signIn, privacy } = strings;
  const navigation = useNavigation();
  const mutation = useRequestCode();
  const { control, handleSubmit } = useValidatedForm(createEmailSchema(strings), {
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    mutation.mutateAsync(email, { onSuccess: () => onCodeRequested(email) }),
  );
  return (
    <CredentialsForm submitLabel={signIn.sendCode} onSubmit={submitForm} mutation={mutation}>
      {header}
      <FormTextField
        control={control}
        name="email"
        label={signIn.email}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="label" color="textMuted">
        {signIn.citizenHelp}
      </Text>
      <Button
        variant="text"
        isCompact
        icon="shield-lock"
        label={privacy.title}
        onPress={() => navigation.navigate("Privacy")}
      />
    </CredentialsForm>
  );
}
