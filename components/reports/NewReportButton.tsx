import { useNavigation } from "@react-navigation/native";

import { FloatingButton } from "@/components/ui/FloatingButton";
import { useCanWrite } from "@/hooks/use-can-write";
import { useStrings } from "@/hooks/use-strings";

export function NewReportButton() {
  const navigation = useNavigation();
  const { feed } = useStrings();
  if (!useCanWrite()) return null;
  return <FloatingButton label={feed.newReport} onPress={() => navigation.navigate("NewReport")} />;
}
