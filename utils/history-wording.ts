import { FIELD_FORMATS, type FieldFormat } from "@/constants/history";
import type { Strings } from "@/constants/i18n";
import type { HistoryAction, HistoryEntry, SnapshotField } from "@/types/history";
import type { Formatter } from "@/utils/format";
import { joinMetadata } from "@/utils/text";

export interface ChangeWording {
  label: string;
  /** Null when the record did not exist: `before` for an addition, `after` for a deletion. */
  before: string | null;
  after: string | null;
}

interface WordingContext {
  entry: HistoryEntry;
  strings: Strings;
  formatter: Formatter;
}

/** On a report, an entry with one of these actions and no actor comes from the public. */
const CITIZEN_ACTIONS: HistoryAction[] = ["created", "flagged", "followed", "unfollowed"];

/** A newer server can send a code that this version of the app has no wording for. */
function findWording<Wording>(wordings: Record<string, Wording>, code: string) {
  return Object.hasOwn(wordings, code) ? wordings[code] : undefined;
}

function findRecordName(id: string, { entry, strings, formatter }: WordingContext) {
  const record = entry.names.find((candidate) => candidate.id === id);
  if (!record) return undefined;
  if (record.entityType === "public_report") return findWording(strings.categories, record.name);
  return joinMetadata(
    formatter.selectTranslation(record.name, record.nameBn),
    record.progressPct !== null && formatter.formatPercent(record.progressPct),
  );
}

function getActorName(context: WordingContext): string {
  const { entry, strings } = context;
  if (entry.actorId) return findRecordName(entry.actorId, context) ?? strings.history.otherStaff;
  const isCitizen = entry.entityType === "public_report" && CITIZEN_ACTIONS.includes(entry.action);
  return isCitizen ? strings.history.citizen : strings.history.system;
}

/** Reads the snapshot, because a draft can be deleted. Its number is unique only in its contract. */
function getBillName(context: WordingContext): string {
  const { billNo, contractId } = context.entry.after ?? context.entry.before ?? {};
  return joinMetadata(
    context.formatter.formatDigits(String(billNo)),
    findRecordName(String(contractId), context),
  );
}

function getSentence(context: WordingContext): string {
  const { entry, strings } = context;
  const { history } = strings;
  const name =
    entry.entityType === "payment_record"
      ? getBillName(context)
      : (findRecordName(entry.entityId, context) ?? history.removedRecord);
  const type = findWording(history.entityTypes, entry.entityType) ?? history.record;
  const formatAction = findWording(history.actions, entry.action) ?? history.actions.updated;
  return formatAction(getActorName(context), history.formatSubject(type, name));
}

function formatItem(item: string, format: FieldFormat, context: WordingContext) {
  const { strings, formatter } = context;
  switch (format) {
    case "text":
      return item;
    case "digits":
      return formatter.formatDigits(item);
    case "money":
      return formatter.formatTaka(item);
    case "percent":
      return formatter.formatPercent(item);
    case "distance":
      return formatter.formatDistance(Number(item));
    case "coordinate":
      return formatter.formatDigits(Number(item).toFixed(5));
    case "date":
      return formatter.formatDatePattern(item, "d MMM yyyy");
    case "boolean":
      return item === "true" ? strings.history.yes : strings.history.no;
    case "reference":
      return findRecordName(item, context) ?? strings.history.removedRecord;
    case "status":
      return findWording(strings.statuses, item);
    case "category":
      return findWording(strings.categories, item);
    case "assetType":
      return findWording(strings.assetTypes, item);
    case "role":
      return findWording(strings.account.roles, item);
    case "reviewFlag":
      return findWording(strings.reviewFlags, item)?.title;
  }
}

function listItems(value: unknown): string[] {
  return [value ?? []].flat().map(String).filter(Boolean);
}

function formatValue(value: unknown, field: SnapshotField, context: WordingContext): string {
  const texts = listItems(value).map((item) => formatItem(item, FIELD_FORMATS[field], context));
  return texts.filter(Boolean).join(", ") || context.strings.history.none;
}

/** An addition or a deletion lists every field of the record; its unset ones say nothing. */
function isWorthShowing(field: SnapshotField, { before, after }: HistoryEntry): boolean {
  if (before && after) return true;
  const value = (after ?? before)?.[field];
  return value !== false && listItems(value).length > 0 && !(field === "flagCount" && value === 0);
}

/** Puts an entry into words, with names in place of ids and codes. */
export function describeHistoryEntry(entry: HistoryEntry, strings: Strings, formatter: Formatter) {
  const context = { entry, strings, formatter };
  const changes = entry.changedFields
    .filter((field) => field in FIELD_FORMATS && isWorthShowing(field, entry))
    .map((field): ChangeWording => ({
      label: strings.history.fields[field],
      before: entry.before && formatValue(entry.before[field], field, context),
      after: entry.after && formatValue(entry.after[field], field, context),
    }));
  return { sentence: getSentence(context), changes };
}
