import { calculateBillLimit } from "@/utils/bill-limit";

const UNBILLED = { paidAmount: "0.00", verifiedAmount: "0.00" };

test("subtracts verified and paid bills from the earned amount", () => {
  const contract = { value: "5000000.00", paidAmount: "1500000.00", verifiedAmount: "300000.50" };

  expect(calculateBillLimit(contract, 40)).toBe("199999.50");
});

test("rounds down to the paisa", () => {
  expect(calculateBillLimit({ ...UNBILLED, value: "0.99" }, 5)).toBe("0.04");
});

test("is exact beyond the precision of a float", () => {
  expect(calculateBillLimit({ ...UNBILLED, value: "99999999999999.99" }, 100)).toBe(
    "99999999999999.99",
  );
});

test("is negative when earlier bills exceed the earned amount", () => {
  expect(calculateBillLimit({ ...UNBILLED, value: "100.00", paidAmount: "10.50" }, 10)).toBe(
    "-0.50",
  );
});
