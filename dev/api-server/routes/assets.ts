import { getRecordOr404, paginateRows } from "@/dev/api-server/http";
import type { AddRoute } from "@/dev/api-server/router";
import type { Schemas } from "@/types/api";

type Asset = Schemas["Asset"];

const PAGE_SIZE = 25;

export function buildAsset(overrides: Partial<Asset> = {}): Asset {
  return {
    id: "asset-1",
    agencyId: "north",
    qrCode: "7K2M-9QXD-4T",
    type: "pump",
    name: "School pump",
    siteName: "Ward 19 primary school",
    lat: 23.7931,
    lng: 90.4085,
    condition: "fair",
    components: [{ id: "handle", name: "Handle", condition: "broken", checkedAt: null }],
    ...overrides,
  };
}

export function addAssetRoutes(addRoute: AddRoute, assets: Asset[]): void {
  const indexAssetsBy = (key: "id" | "qrCode") => new Map(assets.map((item) => [item[key], item]));

  addRoute("GET", "/assets", ({ query }) => {
    const hasText = ({ name }: { name: string }) => name.includes(query.get("q") ?? "");
    const matches = assets
      .map((asset) => ({
        ...asset,
        matchedComponentName: asset.components.find(hasText)?.name ?? null,
      }))
      .filter((match) => hasText(match) || match.matchedComponentName);
    return paginateRows(matches, query, PAGE_SIZE);
  });
  addRoute("GET", "/assets/{id}", ({ params }) => getRecordOr404(indexAssetsBy("id"), params.id));
  addRoute("GET", "/assets/by-qr/{code}", ({ params }) =>
    getRecordOr404(indexAssetsBy("qrCode"), params.code),
  );
}
