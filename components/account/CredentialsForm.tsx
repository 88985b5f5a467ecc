import type { PropsWithChildren } from "react";

import { CredentialsNotice } from "@/components/account/CredentialsNotice";
import { Button } from "@/components/ui/Button";
import { ScrollContent } from "@/components/ui/ScrollContent";

interface CredentialsFormProps extends PropsWithChildren {
  submitLabel: string;
  onSubmit: () => Promise<unknown>;
  mutation: { isPending: boolean; error: unknown };
}

/** The notice is in the footer, where an open keyboard cannot hide it. */
export function CredentialsForm({
  submitLabel,
  onSubmit,
  mutation,
  children,
}: CredentialsFormProps) {
  return (
    <ScrollContent
      footer={
        <>
          <CredentialsNotice error={mutation.error} />
          <Button
            label={submitLabel}
            isLoading={mutation.isPending}
            onPress={() => void onSubmit()}
          />
        </>
      }
    >
      {children}
    </ScrollContent>
  );
}
