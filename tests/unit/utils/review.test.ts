import { findNextSubmission, getPendingCount } from "@/utils/review";

const FIRST = { id: "first", syncedAt: "2027-01-01T09:00:00+06:00" };
const SECOND = { id: "second", syncedAt: "2027-01-02T09:00:00+06:00" };
const THIRD = { id: "third", syncedAt: "2027-01-03T09:00:00+06:00" };
const COUNTS = { pending: 18, fieldUpdate: 15, surveyResponse: 3, flagged: 4 };

describe("findNextSubmission", () => {
  test("returns the one received after the current one", () => {
    expect(findNextSubmission([FIRST, SECOND, THIRD], SECOND)).toBe(THIRD);
  });

  test("continues from a submission that has left the queue", () => {
    expect(findNextSubmission([FIRST, THIRD], SECOND)).toBe(THIRD);
  });

  test("returns the oldest after the last one", () => {
    expect(findNextSubmission([FIRST, SECOND, THIRD], THIRD)).toBe(FIRST);
  });

  test("returns undefined when no other is left", () => {
    expect(findNextSubmission([FIRST], FIRST)).toBeUndefined();
  });
});

test.each([
  [{}, 18],
  [{ type: "survey_response" }, 3],
  [{ isFlagged: true }, 4],
  [{ type: "field_update", isFlagged: true }, undefined],
  [{ reviewStatus: "approved" }, undefined],
] as const)("getPendingCount for %j is %s", (filters, expectedCount) => {
  expect(getPendingCount(COUNTS, filters)).toBe(expectedCount);
});
