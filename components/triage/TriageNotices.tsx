import { HideButton } from "@/components/triage/HideButton";
import { HideReasonNotice } from "@/components/triage/HideReasonNotice";
import { SimilarReportsRow } from "@/components/triage/SimilarReportsRow";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Notice } from "@/components/ui/Notice";
import { showErrorToast, showToast } from "@/components/ui/Toast";
import type { Report } from "@/hooks/queries/reports";
import { useDismissFlags, useTriageDetail } from "@/hooks/queries/triage";
import { useFormatCount } from "@/hooks/use-format-count";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { isOpenStatus } from "@/utils/review";

/** What only supervisors see of a report: its moderation, its routing and its likely duplicates. */
export function TriageNotices({ report }: { report: Report }) {
  const { triage, sharing } = useStrings();
  const { appendCount } = useFormatCount();
  const canDecide = useStaffAccess().canAssign;
  const { flags = [], hideReason, transferReason } = useTriageDetail(report.id).data ?? {};
  const dismissal = useDismissFlags(report.id);
  const flagCount = flags.reduce((total, { count }) => total + count, 0);

  function dismissFlags() {
    dismissal.mutate(undefined, {
      onSuccess: () => showToast("success", triage.flagsDismissed),
      onError: showErrorToast,
    });
  }

  return (
    <>
      {report.isHidden && hideReason ? (
        <HideReasonNotice reportId={report.id} hideReason={hideReason} canRestore={canDecide} />
      ) : null}
      {flagCount > 0 && (
        <Notice
          tone="red"
          icon="flag"
          title={triage.formatFlagged(flagCount)}
          message={flags
            .map(({ reason, count }) => appendCount(sharing.flagReasons[reason], count))
            .join("\n")}
        />
      )}
      {flagCount > 0 && canDecide && (
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={triage.dismissFlags}
            isLoading={dismissal.isPending}
            onPress={dismissFlags}
          />
          {!report.isHidden && (
            <HideButton isCompact variant="danger" label={triage.hide} reportId={report.id} />
          )}
        </ButtonRow>
      )}
      {report.agencyId === null && canDecide && (
        <Notice
          tone="amber"
          icon="map-marker-question"
          title={triage.unroutedTitle}
          message={triage.unroutedMessage}
        />
      )}
      {transferReason ? (
        <Notice
          tone="blue"
          icon="swap-horizontal"
          title={triage.transferredHere}
          message={transferReason}
        />
      ) : null}
      {canDecide && isOpenStatus(report.status) && <SimilarReportsRow reportId={report.id} />}
    </>
  );
}
