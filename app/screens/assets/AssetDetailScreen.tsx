import { useQueryClient } from "@tanstack/react-query";

import { AssetComponents } from "@/components/assets/AssetComponents";
import { AssetHeader } from "@/components/assets/AssetHeader";
import { AssetIssues } from "@/components/assets/AssetIssues";
import { AssetFieldWork } from "@/components/fieldwork/AssetFieldWork";
import { MapSnippet } from "@/components/map/MapSnippet";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { RowsSkeleton, Skeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { ASSET_CATEGORIES, ASSET_ICONS } from "@/constants/assets";
import { assetKeys, useAsset, type Asset } from "@/hooks/queries/assets";
import { useCanWrite } from "@/hooks/use-can-write";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { Schemas } from "@/types/api";
import type { ScreenProps } from "@/types/navigation";

const SKELETON = (
  <>
    <Skeleton height={122} />
    <RowsSkeleton rowCount={3} leadingSize={44} />
  </>
);

export function AssetDetailScreen({ navigation, route }: ScreenProps<"AssetDetail">) {
  const { assetId } = route.params;
  const strings = useStrings();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const canWrite = useCanWrite();
  const query = useAsset(assetId);

  function openNewReport({ id, name, lat, lng, type }: Asset, component?: Schemas["Component"]) {
    navigation.navigate("NewReport", {
      asset: { id, name, lat, lng },
      component: component && { id: component.id, name: component.name },
      category: ASSET_CATEGORIES[type],
    });
  }

  const isAgencyAsset = (asset: Asset) => asset.agencyId === user?.agencyId;

  function renderActions(asset: Asset) {
    if (!canWrite) return null;
    return (
      <ButtonRow>
        <Button
          variant={isAgencyAsset(asset) ? "secondary" : "primary"}
          icon="plus"
          label={strings.asset.reportIssue}
          onPress={() => openNewReport(asset)}
        />
        {isAgencyAsset(asset) && (
          <Button
            icon="camera"
            label={strings.fieldUpdate.add}
            onPress={() => navigation.navigate("FieldUpdate", { assetId })}
          />
        )}
      </ButtonRow>
    );
  }

  const refreshAsset = () =>
    Promise.all([
      query.refetch(),
      queryClient.refetchQueries({ queryKey: assetKeys.getOpenReports(assetId) }),
    ]);

  return (
    <Screen title={strings.asset.title}>
      <QueryView query={query} skeleton={SKELETON}>
        {(asset) => (
          <ScrollContent onRefresh={refreshAsset} footer={renderActions(asset)}>
            <AssetHeader asset={asset} />
            <StaleDataNotice query={query} />
            <AssetComponents
              components={asset.components}
              onReport={(component) => openNewReport(asset, component)}
            />
            <AssetIssues asset={asset} />
            {isAgencyAsset(asset) && <AssetFieldWork asset={asset} />}
            <MapSnippet
              position={asset}
              icon={ASSET_ICONS[asset.type]}
              tone="teal"
              label={strings.asset.location}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
