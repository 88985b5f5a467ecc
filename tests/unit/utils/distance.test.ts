import { calculateDistanceM } from "@/utils/distance";

test("one degree of latitude is 111,195 m", () => {
  expect(calculateDistanceM({ lat: 23, lng: 90 }, { lat: 24, lng: 90 })).toBeCloseTo(111_195, 0);
});

test("one degree of longitude at latitude 60 is 55,597 m", () => {
  expect(calculateDistanceM({ lat: 60, lng: 90 }, { lat: 60, lng: 91 })).toBeCloseTo(55_597, 0);
});
