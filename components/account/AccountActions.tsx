import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { MenuRow } from "@/components/ui/MenuRow";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { showToast } from "@/components/ui/Toast";
import { useDeleteAccount, useSignOut } from "@/hooks/queries/account";
import { useOutboxItems } from "@/hooks/use-outbox";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";

interface AccountSheetProps {
  onClose: () => void;
}

/** Anonymous items are not counted: they are sent whoever is signed in. */
function UnsentItemsWarning({ message }: { message: string }) {
  const { account } = useStrings();
  const unsentItems = useOutboxItems().filter(
    ({ ownerId, state }) => ownerId !== null && state !== "done",
  );
  if (unsentItems.length === 0) return null;
  const title = account.formatUnsentCount(unsentItems.length);
  return <Notice tone="amber" icon="cloud-upload" title={title} message={message} />;
}

function SignOutSheet({ onClose }: AccountSheetProps) {
  const { account } = useStrings();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={account.signOutQuestion}
      message={account.signOutMessage}
      confirmLabel={account.signOut}
      onConfirm={() => signOut.mutate()}
      isSubmitting={signOut.isPending}
      error={signOut.error}
    >
      <UnsentItemsWarning message={account.unsentOnSignOut} />
    </ConfirmSheet>
  );
}

function DeleteAccountSheet({ onClose }: AccountSheetProps) {
  const { account } = useStrings();
  const deletion = useDeleteAccount(() => showToast("success", account.deleted));
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={account.deleteQuestion}
      message={account.deleteMessage}
      confirmLabel={account.deleteAccount}
      onConfirm={() => deletion.mutate()}
      isSubmitting={deletion.isPending}
      error={deletion.error}
    >
      <UnsentItemsWarning message={account.unsentOnDelete} />
    </ConfirmSheet>
  );
}

function SignedInActions({ isCitizen }: { isCitizen: boolean }) {
  const { account } = useStrings();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title={account.title}>
      <RowGroup>
        {!isCitizen && (
          <MenuRow
            icon="lock-reset"
            title={account.changePassword}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        )}
        <MenuRow icon="logout" title={account.signOut} onPress={() => setOpenSheet("signOut")} />
        {isCitizen && (
          <MenuRow
            icon="delete"
            tone="red"
            title={account.deleteAccount}
            onPress={() => setOpenSheet("delete")}
          />
        )}
      </RowGroup>
      {openSheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
      {openSheet === "delete" && <DeleteAccountSheet onClose={closeSheet} />}
    </Section>
  );
}

/** The end of the session unmounts the actions, which closes an open sheet. */
export function AccountActions() {
  const user = useCurrentUser();
  return user && <SignedInActions isCitizen={user.role === "citizen"} />;
}
