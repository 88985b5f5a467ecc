import { en } from "@/constants/i18n/en";
import {
  buildPrefilledValues,
  buildReportPayload,
  createReportSchema,
  getDraftKey,
} from "@/utils/report-form";

const ASSET = { id: "asset-1", name: "School tubewell", lat: 23.8, lng: 90.4 };

function isDescriptionValid(description: string) {
  return createReportSchema(en).shape.description.safeParse(description).success;
}

test("surrounding spaces do not count towards the minimum description", () => {
  expect(isDescriptionValid("  too short  ")).toBe(false);
});

test("a character outside the basic plane counts once", () => {
  expect(isDescriptionValid("🕳".repeat(500))).toBe(true);
});

test("a description of 501 characters is refused", () => {
  expect(isDescriptionValid("a".repeat(501))).toBe(false);
});

test("a scanned asset places the pin", () => {
  expect(buildPrefilledValues({ asset: ASSET }).pin).toEqual({ lat: 23.8, lng: 90.4 });
});

test("a report about an asset has its own draft", () => {
  expect([getDraftKey({}), getDraftKey({ asset: ASSET })]).toEqual(["report", "report/asset-1"]);
});

test.each([
  [
    { asset: ASSET, component: { id: "handle", name: "Handle" } },
    { assetId: "asset-1", componentId: "handle" },
  ],
  [{ assetCode: "7K2M-9QXD-4T" }, { assetCode: "7K2M-9QXD-4T" }],
])("the prefill %j is sent as %j", (prefill, expectedFields) => {
  const values = {
    ...buildPrefilledValues(prefill),
    category: "water_supply" as const,
    pin: { lat: 23.8, lng: 90.4 },
  };

  expect(buildReportPayload(values)).toMatchObject(expectedFields);
});

test("the description is sent with the characters that were counted", () => {
  const values = {
    ...buildPrefilledValues({}),
    category: "pothole" as const,
    pin: { lat: 23.8, lng: 90.4 },
    description: " \ufeffDeep hole\u0085",
  };

  expect(buildReportPayload(values).description).toBe("\ufeffDeep hole");
});
