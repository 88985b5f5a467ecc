import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AssetRow } from "@/components/assets/AssetRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SearchField } from "@/components/ui/SearchField";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import { StateView } from "@/components/ui/StateView";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useAssetSearch } from "@/hooks/queries/assets";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

export function AssetSearchScreen({ navigation }: ScreenProps<"AssetSearch">) {
  const { assetSearch, common } = useStrings();
  const openTab = useOpenTab();
  const [text, setText] = useState("");
  const searchText = useDebouncedValue(text.trim());
  const query = useAssetSearch(searchText);

  return (
    <Screen title={assetSearch.title}>
      <View style={styles.field}>
        <SearchField autoFocus label={assetSearch.field} value={text} onChangeText={setText} />
      </View>
      {searchText === "" ? (
        <ScrollContent>
          {/* The wrapper keeps the prompt at the top, clear of the keyboard. */}
          <View>
            <StateView
              icon="water-pump"
              title={assetSearch.promptTitle}
              message={assetSearch.promptMessage}
              secondaryAction={{
                label: assetSearch.scanInstead,
                icon: "qrcode-scan",
                onPress: () => openTab("Scan"),
              }}
            />
          </View>
        </ScrollContent>
      ) : (
        <PagedList
          // A new search starts at the top.
          key={searchText}
          query={query}
          items={query.data}
          getKey={(asset) => asset.id}
          renderItem={(asset) => (
            <AssetRow
              asset={asset}
              onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
            />
          )}
          offlineMessage={query.isFromRegister ? assetSearch.savedAssetsOnly : undefined}
          skeleton={<RowsSkeleton leadingSize={44} />}
          empty={{
            icon: "magnify-close",
            tone: "grey",
            title: assetSearch.noMatchTitle,
            message: assetSearch.noMatchMessage,
            secondaryAction: { label: common.clearSearch, onPress: () => setText("") },
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SCREEN_MARGIN } });
