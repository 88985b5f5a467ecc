import type { PropsWithChildren } from "react";

import { DecisionActions, type SubmissionProps } from "@/components/review/DecisionActions";
import { ReopenAction } from "@/components/review/ReopenAction";
import { SubmissionDetails } from "@/components/review/SubmissionDetails";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { STATUS_TONES } from "@/constants/statuses";
import type { QueryState } from "@/hooks/queries/query-state";
import { useFormatter } from "@/hooks/use-formatter";
import { useOpenCorrection } from "@/hooks/use-open-correction";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import { useCurrentUser } from "@/stores/session";
import type { Submission } from "@/types/review";

const DECISION_ICONS = {
  approved: "check-circle",
  returned: "undo",
  pending: "lock-open-variant-outline",
} as const;

/** A pending submission has a last decision only when a manager reopened it. */
function LastDecisionNotice({ submission }: { submission: Submission }) {
  const { review } = useStrings();
  const { formatDateTime } = useFormatter();
  const { reviewStatus, reviewedByName, reviewedAt, reviewComment } = submission;
  if (reviewedByName === null || reviewedAt === null) return null;
  return (
    <Notice
      tone={STATUS_TONES[reviewStatus]}
      icon={DECISION_ICONS[reviewStatus]}
      title={review.formatDecidedBy[reviewStatus](reviewedByName)}
      message={[reviewComment, formatDateTime(reviewedAt)].filter(Boolean).join("\n")}
    />
  );
}

interface SubmissionLayoutProps extends SubmissionProps, PropsWithChildren {
  query: QueryState;
}

/** Surrounds a submission's evidence with its review state and the caller's decisions. */
export function SubmissionLayout({ query, children, ...props }: SubmissionLayoutProps) {
  const { review, reviewQueue, taskDetail } = useStrings();
  const user = useCurrentUser();
  const canDecide = useStaffAccess().canAssign;
  const { type, submission } = props;
  const isOwn = submission.submitterId === user?.id;
  const isPending = submission.reviewStatus === "pending";
  const openCorrection = useOpenCorrection(type, submission);

  function renderFooter() {
    if (openCorrection) {
      return <Button icon="pencil" label={taskDetail.resubmit} onPress={openCorrection} />;
    }
    if (!canDecide || isOwn) return null;
    if (isPending) return <DecisionActions {...props} />;
    const canReopen = submission.reviewStatus === "approved" && user?.role === "manager";
    return canReopen && <ReopenAction type={type} id={submission.id} />;
  }

  return (
    <ScrollContent footer={renderFooter()} onRefresh={query.refetch}>
      <StaleDataNotice
        query={query}
        offlineMessage={canDecide ? reviewQueue.offlineMessage : undefined}
      />
      <LastDecisionNotice submission={submission} />
      {canDecide && isOwn && isPending && (
        <Notice icon="account-clock" title={review.ownTitle} message={review.ownMessage} />
      )}
      {children}
      <SubmissionDetails type={type} submission={submission} />
    </ScrollContent>
  );
}
