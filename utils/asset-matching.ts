import { MAX_ASSET_CODE_LENGTH } from "@/constants/assets";
import type { Schemas } from "@/types/api";
import { normalizeSearchText } from "@/utils/text";

type Asset = Schemas["Asset"];
type AssetMatch = Schemas["AssetMatch"];

const PARTIAL_CODE_MIN_LENGTH = 4;

/**
 * Makes scanned or typed content safe to send in a URL. Overlong content keeps one character
 * more than any code has, so that it cannot match.
 */
export function toAssetCode(content: string): string {
  // The API refuses NUL, and a line break matches no route.
  const printableText = content.replace(/[\u0000-\u001f]/g, " ").trim();
  return [...printableText].slice(0, MAX_ASSET_CODE_LENGTH + 1).join("");
}

// These two keys equal the server's, so that a code resolves offline as it does online.
function toSearchKey(text: string): string {
  return normalizeSearchText(text.normalize("NFKC")).replace(/-|\u200c|\u200d/g, "");
}

function toCodeKey(code: string): string {
  return toSearchKey(code).replaceAll(" ", "");
}

export function findAssetByCode(assets: readonly Asset[], code: string): Asset | undefined {
  const codeKey = toCodeKey(code);
  return assets.find((asset) => toCodeKey(asset.qrCode) === codeKey);
}

/** Orders the matches as the server does: the exact code, a name or code, then a component. */
export function searchAssets(assets: readonly Asset[], text: string): AssetMatch[] {
  const words = toSearchKey(text).split(/\s+/);
  const codeKey = toCodeKey(text);

  function hasEveryWord({ name }: { name: string }): boolean {
    const nameKey = toSearchKey(name);
    return words.every((word) => nameKey.includes(word));
  }

  function getRank(asset: Asset): number | null {
    const assetCodeKey = toCodeKey(asset.qrCode);
    if (assetCodeKey === codeKey) return 0;
    const hasCodePart = text.length >= PARTIAL_CODE_MIN_LENGTH && assetCodeKey.includes(codeKey);
    if (hasCodePart || hasEveryWord(asset)) return 1;
    return asset.components.some(hasEveryWord) ? 2 : null;
  }

  return assets
    .flatMap((asset) => {
      const rank = getRank(asset);
      return rank === null ? [] : [{ asset, rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ asset }) => ({
      ...asset,
      matchedComponentName: asset.components.find(hasEveryWord)?.name ?? null,
    }));
}
