import { en } from "@/constants/i18n/en";
import { buildBill } from "@/dev/api-server/routes/billing-records";
import { buildUpdate } from "@/dev/api-server/routes/fieldwork-records";
import type { Bill } from "@/types/billing";
import { describeBillRefusal } from "@/utils/bill-refusal";
import { createFormatter } from "@/utils/format";

const capturedAt = "2020-03-08T06:00:00Z";
const UPDATES = [
  buildUpdate({ id: "pending", capturedAt, progressPct: 55 }),
  buildUpdate({ id: "returned", capturedAt, progressPct: 60, reviewStatus: "returned" }),
];

test.each<[NonNullable<Bill["refusal"]>["code"], string[], string]>([
  ["bill_has_no_updates", [], "Link at least one approved update."],
  ["update_not_approved", ["pending"], "Boreholes · 55% (8 Mar 2020) is waiting for review."],
  [
    "update_not_approved",
    ["returned"],
    "Boreholes · 60% (8 Mar 2020) was returned. Remove it from the bill.",
  ],
  [
    "update_outside_contract",
    ["pending"],
    "Boreholes · 55% (8 Mar 2020) is not part of this contract.",
  ],
  ["claim_exceeds_progress", [], "It claims 55%, but the highest approved progress is 40%."],
  ["amount_exceeds_limit", [], "৳6,00,000 is above the limit of ৳2,00,000."],
  [
    "amount_exceeds_mean_limit",
    [],
    "The contract's packages average 40%. The limit at that average is ৳2,00,000.",
  ],
])("%s %j names its cause", (code, updateIds, expectedMessage) => {
  const refusal = { code, updateIds };
  const bill = buildBill({ amount: "600000.00", progressPct: 55, updates: UPDATES, refusal });

  expect(describeBillRefusal(bill, en, createFormatter("en"))).toBe(expectedMessage);
});
