import { en } from "@/constants/i18n/en";
import { buildBill } from "@/dev/api-server/routes/billing-records";
import { buildEditedValues, createBillSchema, type BillFormValues } from "@/utils/bill-form";
import { createFormatter } from "@/utils/format";

function parseValues(overrides: Partial<BillFormValues>) {
  const values = { contractId: "c", billNo: "1", amount: "5", progressPct: "0", updateIds: [] };
  return createBillSchema(en).safeParse({ ...values, ...overrides });
}

test.each([
  ["1,25,000.50", "125000.50"],
  ["১২৫০০০", "125000"],
  [" 0.01 ", "0.01"],
  ["99999999999999.99", "99999999999999.99"],
])("amount %j is sent as %j", (amount, expectedAmount) => {
  expect(parseValues({ amount }).data?.amount).toBe(expectedAmount);
});

test.each<[Partial<BillFormValues>, string]>([
  [{ amount: "0.00" }, "The amount must be more than zero."],
  [{ amount: "-5" }, "The amount must be more than zero."],
  [{ amount: "" }, "Enter an amount such as 1,25,000 or 1,25,000.50."],
  [{ amount: "10.005" }, "Enter an amount such as 1,25,000 or 1,25,000.50."],
  [{ amount: "100000000000000" }, "This amount is too large."],
  [{ progressPct: "101" }, "Enter a whole number from 0 to 100."],
  [{ progressPct: "12.5" }, "Enter a whole number from 0 to 100."],
  [{ billNo: "  " }, "This is required."],
  [{ contractId: "" }, "Choose a contract."],
])("%j is refused", (overrides, expectedMessage) => {
  expect(parseValues(overrides).error?.issues[0]?.message).toBe(expectedMessage);
});

test("a bill that is edited in Bangla keeps its figures", () => {
  const values = buildEditedValues(buildBill(), createFormatter("bn").formatDigits);

  expect(parseValues(values).data).toMatchObject({ amount: "150000", progressPct: 40 });
});
