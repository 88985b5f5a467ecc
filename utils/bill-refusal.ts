import type { Strings } from "@/constants/i18n";
import type { Bill } from "@/types/billing";
import type { UpdateSummary } from "@/types/fieldwork";
import type { Formatter } from "@/utils/format";
import { joinMetadata } from "@/utils/text";

/** Names the updates or the figures that stand in the way of verifying `bill`, if any do. */
export function describeBillRefusal(
  { refusal, updates, figures, amount, progressPct }: Bill,
  { billRefusals }: Strings,
  { formatDate, formatPercent, formatTaka }: Formatter,
): string | null {
  if (!refusal) return null;
  const namedUpdates = updates.filter((update) => refusal.updateIds.includes(update.id));

  function nameUpdate(update: UpdateSummary): string {
    const title = joinMetadata(update.packageName, formatPercent(update.progressPct));
    return `${title} (${formatDate(update.capturedAt)})`;
  }

  switch (refusal.code) {
    case "bill_has_no_updates":
      return billRefusals.noUpdates;
    case "update_outside_contract":
      return namedUpdates.map(nameUpdate).map(billRefusals.formatOutsideContract).join("\n");
    case "update_not_approved":
      return namedUpdates
        .map((update) =>
          update.reviewStatus === "returned"
            ? billRefusals.formatReturned(nameUpdate(update))
            : billRefusals.formatPending(nameUpdate(update)),
        )
        .join("\n");
    case "claim_exceeds_progress":
      return billRefusals.formatClaim(
        formatPercent(progressPct),
        formatPercent(figures.highestProgressPct),
      );
    case "amount_exceeds_limit":
      return billRefusals.formatLimit(formatTaka(amount), formatTaka(figures.limit));
    case "amount_exceeds_mean_limit":
      return billRefusals.formatMeanLimit(
        formatPercent(figures.meanProgressPct),
        formatTaka(figures.meanLimit),
      );
  }
}

/** True when the only obstacle is one that the manager can override with a reason. */
export function isReasonRequired({ refusal }: Bill): boolean {
  return refusal?.code === "amount_exceeds_mean_limit";
}
