import { DICTIONARIES, type Language } from "@/constants/i18n";
import { buildHistoryEntry, buildRecordName } from "@/dev/api-server/routes/billing-records";
import type { HistoryEntry, SnapshotField } from "@/types/history";
import { createFormatter } from "@/utils/format";
import { describeHistoryEntry } from "@/utils/history-wording";

function describeEntry(overrides: Partial<HistoryEntry>, language: Language = "en") {
  const entry = buildHistoryEntry(overrides);
  return describeHistoryEntry(entry, DICTIONARIES[language], createFormatter(language));
}

test("a change has a sentence and its before and after values", () => {
  expect(describeEntry({})).toEqual({
    sentence: "Project director verified bill “3 · W-19/2026”",
    changes: [{ label: "Status", before: "Draft", after: "Verified" }],
  });
});

test("a change is worded in Bangla, with Bangla digits", () => {
  expect(describeEntry({}, "bn")).toEqual({
    sentence: "Project director বিল “৩ · W-19/2026” যাচাই করেছেন",
    changes: [{ label: "অবস্থা", before: "খসড়া", after: "যাচাই হয়েছে" }],
  });
});

test.each<[SnapshotField, unknown, string]>([
  ["amount", "1250000.50", "৳12,50,000.50"],
  ["progressPct", 0, "0%"],
  ["dueDate", "2027-01-14", "14 Jan 2027"],
  ["isArchived", false, "No"],
  ["radiusM", 200, "200 m"],
  ["lat", 23.7925, "23.79250"],
  ["categories", ["pothole", "blocked_drain"], "Pothole, Blocked drain"],
  ["flags", ["off_site"], "Off-site"],
  ["role", "field", "Field staff"],
  ["type", "tubewell", "Tubewell"],
  ["assigneeId", "manager", "Project director"],
  ["assigneeId", "unknown-id", "A removed record"],
  ["contractId", null, "None"],
  ["updateIds", [], "None"],
])("%s %j reads as %s", (field, value, expectedText) => {
  const { changes } = describeEntry({ changedFields: [field], after: { [field]: value } });

  expect(changes[0]?.after).toBe(expectedText);
});

test("an addition lists only the fields that are set", () => {
  const { changes } = describeEntry({
    before: null,
    after: { billNo: "3", isFlagged: false, paymentReference: "", updateIds: [] },
    changedFields: ["billNo", "isFlagged", "paymentReference", "updateIds"],
  });

  expect(changes).toEqual([{ label: "Bill number", before: null, after: "3" }]);
});

test("a deleted bill is named from its snapshot", () => {
  const names = [buildRecordName("user", "manager", "Project director")];

  const { sentence } = describeEntry({
    action: "deleted",
    before: { billNo: "7" },
    after: null,
    names,
  });

  expect(sentence).toBe("Project director deleted bill “7”");
});

test.each<[Partial<HistoryEntry>, string]>([
  [{ action: "created", actorId: null }, "A citizen added report “Pothole”"],
  [{ action: "hidden", actorId: null }, "The system hid the content of report “Pothole”"],
  [{ action: "transferred" }, "Staff of another agency transferred report “Pothole”"],
])("an actor with no name is described: %j", (overrides, expectedSentence) => {
  const names = [buildRecordName("public_report", "report-1", "pothole")];

  const entry = { entityType: "public_report", entityId: "report-1", names } as const;

  expect(describeEntry({ ...entry, ...overrides }).sentence).toBe(expectedSentence);
});

test("codes from a newer server are never shown", () => {
  const entry = JSON.parse('{"entityType":"grant","action":"audited","changedFields":["donorId"]}');

  expect(describeEntry(entry)).toEqual({
    sentence: "Project director edited record “3”",
    changes: [],
  });
});
