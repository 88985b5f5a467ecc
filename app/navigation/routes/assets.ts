import type { RouteGroup } from "@/app/navigation/route-group";
import { AssetDetailScreen } from "@/app/screens/assets/AssetDetailScreen";
import { AssetSearchScreen } from "@/app/screens/assets/AssetSearchScreen";
import { ScanScreen } from "@/app/screens/assets/ScanScreen";
import { AssetSearchMenuRow } from "@/components/assets/AssetSearchMenuRow";

declare module "@/types/navigation" {
  interface StackParams {
    AssetDetail: { assetId: string };
    AssetSearch: undefined;
  }
}

export const assetRoutes: RouteGroup = {
  tabScreens: { Scan: ScanScreen },
  stackScreens: { AssetDetail: AssetDetailScreen, AssetSearch: AssetSearchScreen },
  moreRows: [{ key: "asset-search", Row: AssetSearchMenuRow }],
};
