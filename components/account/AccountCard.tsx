import { useNavigation } from "@react-navigation/native";

import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { hasDeviceRecords, useDeviceRecords } from "@/hooks/queries/account";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { User } from "@/types/api";

function getRoleName(user: User) {
  if (user.isReadOnly) return "auditor";
  return user.isContractor ? "contractor" : user.role;
}

function UnattachedRecordsNotice() {
  const { attach } = useStrings().account;
  const navigation = useNavigation();
  const { data: records } = useDeviceRecords();
  if (!hasDeviceRecords(records)) return null;
  return (
    <Notice
      tone="blue"
      icon="cellphone-link"
      title={attach.reminder}
      action={{ label: attach.review, onPress: () => navigation.navigate("AttachDevice", records) }}
    />
  );
}

/** Who is signed in, or the way to Sign In. */
export function AccountCard() {
  const { account, signIn } = useStrings();
  const { selectTranslation } = useFormatter();
  const navigation = useNavigation();
  const user = useCurrentUser();
  if (!user) {
    return (
      <Row
        leading={<IconTile icon="login" tone="brand" />}
        title={signIn.title}
        subtitle={account.signInHint}
        hasChevron
        onPress={() => navigation.navigate("SignIn")}
      />
    );
  }
  const isCitizen = user.role === "citizen";
  return (
    <>
      <Row
        leading={<IconTile icon={isCitizen ? "account" : "account-hard-hat"} tone="brand" />}
        title={user.name || account.signedIn}
        subtitle={
          user.agencyName ? selectTranslation(user.agencyName, user.agencyNameBn) : user.email
        }
        trailing={!isCitizen && <Chip label={account.roles[getRoleName(user)]} tone="amber" />}
      />
      {isCitizen && <UnattachedRecordsNotice />}
    </>
  );
}
