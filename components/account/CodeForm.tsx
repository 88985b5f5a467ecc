import { View } from "react-native";

import { CredentialsForm } from "@/components/account/CredentialsForm";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { FormTextField } from "@/components/ui/FormTextField";
import { StateView } from "@/components/ui/StateView";
import { showToast } from "@/components/ui/Toast";
import { useRequestCode, useSignInWithCode, type DeviceRecords } from "@/hooks/queries/account";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { createCodeSchema } from "@/utils/account-forms";

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (deviceRecords: DeviceRecords | null) => void;
}

export function CodeForm({ email, onChangeEmail, onSignedIn }: CodeFormProps) {
  const strings = useStrings();
  const { signIn } = strings;
  const verification = useSignInWithCode();
  const resend = useRequestCode();
  const { control, handleSubmit, reset } = useValidatedForm(createCodeSchema(strings), {
    defaultValues: { code: "" },
  });

  const submitForm = handleSubmit(({ code }) => {
    resend.reset();
    return verification.mutateAsync({ email, code }, { onSuccess: onSignedIn });
  });

  function resendCode() {
    verification.reset();
    reset();
    resend.mutate(email, { onSuccess: () => showToast("success", signIn.codeResent) });
  }

  return (
    <CredentialsForm
      submitLabel={signIn.title}
      onSubmit={submitForm}
      mutation={{ ...verification, error: verification.error ?? resend.error }}
    >
      {/* The wrapper keeps the field under the heading, clear of the keyboard. */}
      <View>
        <StateView
          icon="email-check"
          title={signIn.checkEmail}
          message={signIn.formatCodeSent(email)}
        />
      </View>
      <FormTextField
        control={control}
        name="code"
        label={signIn.code}
        isCode
        placeholder="••••••"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ButtonRow>
        <Button
          variant="text"
          isCompact
          label={signIn.resendCode}
          isLoading={resend.isPending}
          onPress={resendCode}
        />
        <Button variant="text" isCompact label={signIn.changeEmail} onPress={onChangeEmail} />
      </ButtonRow>
    </CredentialsForm>
  );
}
