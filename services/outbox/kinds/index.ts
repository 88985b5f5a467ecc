import type { OutboxKind } from "./kind";
import { reportKind, type ReportPayload } from "./report";

export interface OutboxPayloads {
  report: ReportPayload;
}

export type OutboxKindName = keyof OutboxPayloads;

export const OUTBOX_KINDS: { [Kind in OutboxKindName]: OutboxKind<OutboxPayloads[Kind]> } = {
  report: reportKind,
};
