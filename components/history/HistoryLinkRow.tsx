import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/ui/MenuRow";
import { useStrings } from "@/hooks/use-strings";
import type { HistoryScope } from "@/types/history";

export function HistoryLinkRow(scope: HistoryScope) {
  const navigation = useNavigation();
  const { history } = useStrings();
  return (
    <MenuRow
      icon="history"
      title={history.title}
      onPress={() => navigation.navigate("History", scope)}
    />
  );
}
