import { buildAsset } from "@/dev/api-server/routes/assets";
import { findAssetByCode, searchAssets, toAssetCode } from "@/utils/asset-matching";

test("toAssetCode removes control characters", () => {
  expect(toAssetCode("WP\u000019\r\n")).toBe("WP 19");
});

test("toAssetCode cuts long content between code points, past the longest code", () => {
  expect(toAssetCode("😀".repeat(3000))).toBe("😀".repeat(101));
});

test.each(["7k2m9qxd4t", "7K2M 9QXD 4T", "৭K২M-৯QXD-৪T"])("findAssetByCode matches %s", (code) => {
  expect(findAssetByCode([buildAsset()], code)?.id).toBe("asset-1");
});

test("findAssetByCode does not match part of a code", () => {
  expect(findAssetByCode([buildAsset()], "7K2M")).toBeUndefined();
});

test.each(["বা\u09dcি 19", "বা\u09a1\u09bcি ১৯"])("searchAssets matches %s", (text) => {
  expect(searchAssets([buildAsset({ name: "ওয়ার্ড ১৯ বা\u09dcি" })], text)).toHaveLength(1);
});

test("searchAssets ranks the exact code, then names, then components", () => {
  const assets = [
    buildAsset({ id: "component" }),
    buildAsset({ id: "name", name: "Handle store", components: [] }),
    buildAsset({ id: "code", qrCode: "HAND-LE", components: [] }),
    buildAsset({ id: "none", components: [] }),
  ];

  expect(searchAssets(assets, "handle").map(({ id }) => id)).toEqual(["code", "name", "component"]);
});
