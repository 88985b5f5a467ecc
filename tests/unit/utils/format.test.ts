import { createFormatter } from "@/utils/format";

const english = createFormatter("en");
const bangla = createFormatter("bn");

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12, 0) }));
afterAll(() => jest.useRealTimers());

test.each([
  ["0.00", "৳0"],
  ["999.50", "৳999.50"],
  ["600000.00", "৳6,00,000"],
  ["12000000", "৳1,20,00,000"],
  ["-1800000.5", "−৳18,00,000.50"],
  ["99999999999999999.99", "৳99,99,99,99,99,99,99,999.99"],
])("formatTaka shows %s as %s", (amount, expected) => {
  expect(english.formatTaka(amount)).toBe(expected);
});

test("formatTaka keeps lakh grouping in Bangla digits", () => {
  expect(bangla.formatTaka("600000.25")).toBe("৳৬,০০,০০০.২৫");
});

test.each([
  [120.4, "120 m", "১২০ মি"],
  [999.6, "1 km", "১ কিমি"],
  [1234, "1.2 km", "১.২ কিমি"],
])("formatDistance shows %d as %s and %s", (distanceM, expectedEnglish, expectedBangla) => {
  expect(english.formatDistance(distanceM)).toBe(expectedEnglish);
  expect(bangla.formatDistance(distanceM)).toBe(expectedBangla);
});

test.each([
  [14, "Right here"],
  [15, "20 m"],
  [117, "120 m"],
])("formatProximity shows %d m as %s", (distanceM, expected) => {
  expect(english.formatProximity(distanceM)).toBe(expected);
});

test("formatPercent rounds to one decimal place", () => {
  expect(english.formatPercent("48.333")).toBe("48.3%");
});

test.each([
  ["2027-01-10T12:05", "Just now"],
  ["2027-01-10T11:59", "1 minute ago"],
  ["2027-01-10T09:00", "3 hours ago"],
  ["2027-01-09T08:00", "Yesterday"],
  ["2027-01-08T23:00", "2 days ago"],
  ["2026-11-01T08:00", "1 Nov 2026"],
])("formatAge at noon on 10 January shows %s as %s", (timestamp, expected) => {
  expect(english.formatAge(timestamp)).toBe(expected);
});

test("formatAge uses Bangla words and digits", () => {
  expect(bangla.formatAge("2027-01-08T12:00")).toBe("২ দিন আগে");
});

test("formatDate omits the current year", () => {
  expect(english.formatDate("2027-01-08")).toBe("8 Jan");
});

test("formatDateTime names the current day", () => {
  expect(english.formatDateTime("2027-01-10T08:40")).toBe("Today, 8:40");
});

test("formatTimestamp uses Bangla months and digits", () => {
  expect(bangla.formatTimestamp("2027-01-10T09:12")).toBe("১০ জানু ২০২৭, ৯:১২");
});

test.each([
  ["উত্তর সিটি", "উত্তর সিটি"],
  ["", "North City"],
])("selectTranslation in Bangla turns the Bangla form %j into %j", (banglaName, expected) => {
  expect(bangla.selectTranslation("North City", banglaName)).toBe(expected);
});
