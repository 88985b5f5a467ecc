import type { Contract } from "@/types/billing";

function toPaisa(amount: string): bigint {
  const [taka = "0", fraction = ""] = amount.split(".");
  return BigInt(taka + fraction.padEnd(2, "0"));
}

function toDecimal(paisa: bigint): string {
  const digits = String(paisa < 0n ? -paisa : paisa).padStart(3, "0");
  return `${paisa < 0n ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/**
 * The limit, in taka, of a draft whose highest approved progress is the integer `progressPct`. It
 * only guides the form: the server calculates the limit that verification uses.
 */
export function calculateBillLimit(
  contract: Pick<Contract, "value" | "paidAmount" | "verifiedAmount">,
  progressPct: number,
): string {
  const earnedPaisa = (toPaisa(contract.value) * BigInt(progressPct)) / 100n;
  return toDecimal(earnedPaisa - toPaisa(contract.paidAmount) - toPaisa(contract.verifiedAmount));
}

/** Null when `updates` is empty. */
export function findHighestProgress(updates: { progressPct: number }[]): number | null {
  return updates.length > 0 ? Math.max(...updates.map((update) => update.progressPct)) : null;
}
