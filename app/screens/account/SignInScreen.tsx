import { useEffect, useState } from "react";

import { CodeForm } from "@/components/account/CodeForm";
import { EmailForm } from "@/components/account/EmailForm";
import { PasswordSignInForm } from "@/components/account/PasswordSignInForm";
import { SignInHero } from "@/components/account/SignInHero";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useServices } from "@/context/AppProvider";
import { hasDeviceRecords, type DeviceRecords } from "@/hooks/queries/account";
import { useStrings } from "@/hooks/use-strings";
import { useExpiredLogin } from "@/stores/session";
import type { ScreenProps } from "@/types/navigation";

type Step = "email" | "code" | "password";

export function SignInScreen({ navigation, route: { params } }: ScreenProps<"SignIn">) {
  const { signIn } = useStrings();
  const { session, reportError } = useServices();
  const isSessionExpired = useExpiredLogin() !== undefined;
  const [step, setStep] = useState<Step>(params?.username ? "password" : "email");
  const [email, setEmail] = useState(params?.email ?? "");

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => void session.dismissExpiry().catch(reportError)),
    [navigation, session, reportError],
  );

  function handleCodeRequested(requestedEmail: string) {
    setEmail(requestedEmail);
    setStep("code");
  }

  function handleCitizenSignedIn(deviceRecords: DeviceRecords | null) {
    if (hasDeviceRecords(deviceRecords)) navigation.replace("AttachDevice", deviceRecords);
    else navigation.goBack();
  }

  const header = (
    <>
      {isSessionExpired ? (
        <Notice
          tone="amber"
          icon="clock-alert"
          title={signIn.expiredTitle}
          message={signIn.expiredMessage}
        />
      ) : (
        <SignInHero />
      )}
      <SegmentedControl<Step>
        label={signIn.accountType}
        value={step}
        onChange={setStep}
        options={[
          { value: "email", label: signIn.citizen },
          { value: "password", label: signIn.staff },
        ]}
      />
    </>
  );

  return (
    <Screen title={signIn.title}>
      {step === "password" && (
        <PasswordSignInForm header={header} initialUsername={params?.username} />
      )}
      {step === "email" && (
        <EmailForm header={header} initialEmail={email} onCodeRequested={handleCodeRequested} />
      )}
      {step === "code" && (
        <CodeForm
          email={email}
          onChangeEmail={() => setStep("email")}
          onSignedIn={handleCitizenSignedIn}
        />
      )}
    </Screen>
  );
}
