import { ReviewFlagChips } from "@/components/fieldwork/SubmissionRows";
import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { KeyValueLine } from "@/components/ui/KeyValueLine";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useApproveSubmission } from "@/hooks/queries/review";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Submission, SubmissionType } from "@/types/review";
import { formatDecisionMessage } from "@/utils/review";

interface ApproveSheetProps extends SheetState {
  type: SubmissionType;
  submission: Submission;
  onApproved: () => void;
}

/** Repeats what is being approved, which a small phone shows only after scrolling. */
function ApprovalSummary({ submission }: { submission: Submission }) {
  const { fieldUpdate } = useStrings();
  const { formatPercent } = useFormatter();
  return (
    <>
      {"progressPct" in submission && (
        <Card>
          <KeyValueLine
            label={submission.packageName ?? fieldUpdate.workProgress}
            value={formatPercent(submission.progressPct)}
          />
        </Card>
      )}
      <ReviewFlagChips flags={submission.flags} />
    </>
  );
}

export function ApproveSheet({ type, submission, onApproved, ...sheetState }: ApproveSheetProps) {
  const { review } = useStrings();
  const approval = useApproveSubmission(type, submission.id);
  const { submit, sheetProps } = useSheetAction(approval, sheetState);
  const canFixReport = type === "field_update" && submission.reportStatus === "in_progress";

  async function approve(marksReportFixed: boolean) {
    const message = marksReportFixed ? review.approvedAndFixed : review.approved;
    if (await submit({ marksReportFixed }, formatDecisionMessage(message, submission)))
      onApproved();
  }

  function getButtonProps(marksReportFixed: boolean) {
    const isChosen = approval.variables?.marksReportFixed === marksReportFixed;
    return {
      isLoading: approval.isPending && isChosen,
      isDisabled: approval.isPending && !isChosen,
      onPress: () => void approve(marksReportFixed),
    };
  }

  if (!canFixReport) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={review.approveTitle}
        message={review.approveMessage}
        confirmLabel={review.approve}
        onConfirm={() => void approve(false)}
      >
        <ApprovalSummary submission={submission} />
      </ConfirmSheet>
    );
  }
  // "Approve only" lies over the footer's Approve, so a double tap cannot publish the photo.
  return (
    <Sheet isOpen={sheetProps.isOpen} onClose={sheetProps.onClose} title={review.approveTitle}>
      <Text color="textMuted">{review.approveMessage}</Text>
      <ApprovalSummary submission={submission} />
      <Notice
        tone="green"
        icon="account-voice"
        title={review.fixTitle}
        message={review.fixMessage}
      />
      <ErrorNotice error={sheetProps.error} />
      <Button icon="check-all" label={review.approveAndFix} {...getButtonProps(true)} />
      <Button variant="secondary" label={review.approveOnly} {...getButtonProps(false)} />
    </Sheet>
  );
}
