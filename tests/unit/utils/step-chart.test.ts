import { buildStepChart } from "@/utils/step-chart";

const FRAME = { width: 100, height: 50, endDate: new Date(2027, 0, 10, 15) };

test("a value holds from its day until the next point", () => {
  const points = [
    { date: "2027-01-01", progressPct: 0 },
    { date: "2027-01-06", progressPct: 20 },
    { date: "2027-01-10", progressPct: 45 },
  ];

  expect(buildStepChart(points, FRAME).linePath).toBe("M0 50H0V50H50V30H90V5H100");
});

test("the scale ends at the first multiple of 25 that covers the points", () => {
  expect(buildStepChart([{ date: "2027-01-01", progressPct: 51 }], FRAME).maxPct).toBe(75);
});

test("no points give a line at zero", () => {
  expect(buildStepChart([], FRAME).linePath).toBe("M0 50H100");
});
