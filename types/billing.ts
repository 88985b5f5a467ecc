import type { Schemas } from "@/types/api";

export type Project = Schemas["Project"];
export type ProjectTotals = Schemas["ProjectTotals"];
export type Contract = Schemas["Contract"];
export type Tender = Schemas["Tender"];
export type Bill = Schemas["Payment"];
export type BillSummary = Schemas["PaymentSummary"];
export type BillStatus = Bill["status"];

/** Limits a list of bills to one project or one contract. */
export interface BillScope {
  projectId?: string;
  contractId?: string;
}
