import { z } from "zod/v3";

import type { Strings } from "@/constants/i18n";
import type { Bill } from "@/types/billing";
import { groupDigits, parseDecimal, toAsciiDigits } from "@/utils/numbers";

const MAX_BILL_NO_LENGTH = 50;
const MAX_TAKA_DIGITS = 14;
const MAX_LINKED_UPDATES = 100;

/** The form's values at any moment, complete or not. */
export const billDraftSchema = z.object({
  contractId: z.string(),
  billNo: z.string(),
  amount: z.string(),
  progressPct: z.string(),
  updateIds: z.array(z.string()),
});

export type BillFormValues = z.infer<typeof billDraftSchema>;

/** Its output is the body of the request. The amount stays a decimal string throughout. */
export function createBillSchema({ billForm, common }: Strings) {
  const amount = z
    .string({ message: billForm.amountInvalid })
    .regex(/^-?\d+(\.\d{1,2})?$/, billForm.amountInvalid)
    .regex(/^[\d.]*[1-9]/, billForm.amountNotPositive)
    .refine((text) => text.replace(/\..*/, "").length <= MAX_TAKA_DIGITS, billForm.amountTooLarge);
  const progressPct = z
    .string()
    .regex(/^(100|\d{1,2})$/, billForm.progressInvalid)
    .transform(Number);
  return z.object({
    contractId: z.string().min(1, billForm.chooseContract),
    billNo: z
      .string()
      .trim()
      .min(1, common.required)
      .max(MAX_BILL_NO_LENGTH, common.formatTooLong(MAX_BILL_NO_LENGTH)),
    amount: z.string().transform(parseDecimal).pipe(amount),
    progressPct: z.string().trim().transform(toAsciiDigits).pipe(progressPct),
    updateIds: z
      .array(z.string())
      .max(MAX_LINKED_UPDATES, billForm.formatTooManyUpdates(MAX_LINKED_UPDATES)),
  });
}

export function buildEmptyValues(contractId = ""): BillFormValues {
  return { contractId, billNo: "", amount: "", progressPct: "", updateIds: [] };
}

export function buildEditedValues(
  bill: Bill,
  formatDigits: (value: string | number) => string,
): BillFormValues {
  return {
    contractId: bill.contractId,
    billNo: formatDigits(bill.billNo),
    amount: formatDigits(groupDigits(bill.amount.replace(/\.00$/, ""))),
    progressPct: formatDigits(bill.progressPct),
    updateIds: bill.updateIds,
  };
}

/** Null when `updates` is empty. */
export function findHighestProgress(updates: { progressPct: number }[]): number | null {
  return updates.length > 0 ? Math.max(...updates.map((update) => update.progressPct)) : null;
}
