import { buildRegion, fitRegion, getRequestBounds, getZoom } from "@/utils/map-viewport";

const PHONE_SIZE = { width: 390, height: 844 };

test("a region built for a zoom has that zoom", () => {
  expect(getZoom(buildRegion({ lat: 23.8, lng: 90.4 }, 15, PHONE_SIZE), PHONE_SIZE)).toBe(15);
});

test.each([90.4, 90.42])("request bounds around longitude %d are on the same grid", (lng) => {
  expect(getRequestBounds({ lat: 23.8, lng, latDelta: 1, lngDelta: 0.5 })).toEqual([
    90, 23.25, 90.75, 24.5,
  ]);
});

test("request bounds stay inside the world", () => {
  expect(getRequestBounds({ lat: 0, lng: 0, latDelta: 170, lngDelta: 400 })).toEqual([
    -180, -90, 180, 90,
  ]);
});

test("a fitted region pads the extent of each axis, down to a minimum span", () => {
  const positions = [
    { lat: 22, lng: 90 },
    { lat: 24, lng: 90 },
  ];

  expect(fitRegion(positions, 1.5, 0.5)).toEqual({ lat: 23, lng: 90, latDelta: 3, lngDelta: 0.5 });
});
