import { useNavigation } from "@react-navigation/native";

import { MenuRow } from "@/components/ui/MenuRow";
import { useStrings } from "@/hooks/use-strings";

export function AssetSearchMenuRow() {
  const navigation = useNavigation();
  const { assetSearch } = useStrings();
  return (
    <MenuRow
      icon="magnify"
      title={assetSearch.title}
      onPress={() => navigation.navigate("AssetSearch")}
    />
  );
}
