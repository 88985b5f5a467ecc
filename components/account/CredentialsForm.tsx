import type { PropsWithChildren } from "react";

import { CredentialsNotice } from "@/components/account/CredentialsNotice";
import { Button } from "@/components/ui/Button";
import { ScrollContent } from "@/components/ui/ScrollContent";

interface CredentialsFormProps extends PropsWithChildren {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  error: unknown;
}

/** The notice is in the footer, where an open keyboard cannot hide it. */
export function CredentialsForm({ children, error, ...submit }: CredentialsFormProps) {
  return (
    <ScrollContent
      footer={
        <>
          <CredentialsNotice error={error} />
          <Button
            label={submit.submitLabel}
            isLoading={submit.isSubmitting}
            onPress={submit.onSubmit}
          />
        </>
      }
    >
      {children}
    </ScrollContent>
  );
}
