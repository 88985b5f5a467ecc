import { CredentialsForm } from "@/components/account/CredentialsForm";
import { PasswordField } from "@/components/account/PasswordField";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toast";
import { useChangePassword } from "@/hooks/queries/account";
import { useStrings } from "@/hooks/use-strings";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { ApiError } from "@/services/api/api-error";
import type { ScreenProps } from "@/types/navigation";
import { createPasswordChangeSchema } from "@/utils/account-forms";
import { getErrorMessage } from "@/utils/error-message";

const SENT_FIELDS = ["currentPassword", "newPassword"] as const;

function findRefusedField(error: unknown) {
  return error instanceof ApiError ? SENT_FIELDS.find((name) => name in error.fields) : undefined;
}

export function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const strings = useStrings();
  const { account } = strings;
  const mutation = useChangePassword();
  const { control, handleSubmit, setError } = useValidatedForm(
    createPasswordChangeSchema(strings),
    { defaultValues: { currentPassword: "", newPassword: "", repeatedPassword: "" } },
  );

  const submitForm = handleSubmit(({ currentPassword, newPassword }) =>
    mutation.mutateAsync(
      { currentPassword, newPassword },
      {
        onSuccess() {
          showToast("success", account.passwordChanged);
          navigation.goBack();
        },
        onError(error) {
          const field = findRefusedField(error);
          const message = getErrorMessage(error, strings);
          if (field) setError(field, { message }, { shouldFocus: true });
        },
      },
    ),
  );

  return (
    <Screen title={account.changePassword}>
      <CredentialsForm
        submitLabel={account.savePassword}
        onSubmit={submitForm}
        mutation={{ ...mutation, error: findRefusedField(mutation.error) ? null : mutation.error }}
      >
        <PasswordField control={control} name="currentPassword" label={account.currentPassword} />
        <PasswordField
          control={control}
          name="newPassword"
          label={account.newPassword}
          hint={account.newPasswordHint}
          autoComplete="new-password"
        />
        <PasswordField
          control={control}
          name="repeatedPassword"
          label={account.repeatedPassword}
          autoComplete="new-password"
        />
        <Text variant="label" color="textMuted">
          {account.otherPhonesSignOut}
        </Text>
      </CredentialsForm>
    </Screen>
  );
}
