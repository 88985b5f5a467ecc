import { useNavigation } from "@react-navigation/native";

import { FloatingButton } from "@/components/ui/FloatingButton";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";

export function NewReportButton() {
  const navigation = useNavigation();
  const { feed } = useStrings();
  if (useCurrentUser()?.isReadOnly) return null;
  return <FloatingButton label={feed.newReport} onPress={() => navigation.navigate("NewReport")} />;
}
