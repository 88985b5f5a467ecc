import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ApproveSheet } from "@/components/review/ApproveSheet";
import { useSheetAction } from "@/components/triage/use-sheet-action";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { useReturnSubmission, useSubmissionQueue } from "@/hooks/queries/review";
import { useOpenSubmission } from "@/hooks/use-open-submission";
import { useStrings } from "@/hooks/use-strings";
import type { Submission, SubmissionQueueFilters, SubmissionType } from "@/types/review";
import { findNextSubmission } from "@/utils/review";

export interface SubmissionProps {
  type: SubmissionType;
  submission: Submission;
  /** The queue that the submission was opened from. A decision opens its next item. */
  queue?: SubmissionQueueFilters;
}

export function DecisionActions({ type, submission, queue }: SubmissionProps) {
  const navigation = useNavigation();
  const openSubmission = useOpenSubmission();
  const { review } = useStrings();
  const nextSubmission = findNextSubmission(useSubmissionQueue(queue).data ?? [], submission);
  const [openSheet, setOpenSheet] = useState<"approve" | "return" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { submit, sheetProps } = useSheetAction(useReturnSubmission(type, submission.id), {
    isOpen: openSheet === "return",
    onClose: closeSheet,
  });

  function openNextSubmission() {
    if (!queue || !navigation.isFocused()) return;
    if (nextSubmission) openSubmission(nextSubmission, { queue, action: "replace" });
    else navigation.goBack();
  }

  async function returnSubmission(comment: string) {
    if (await submit(comment, review.returned)) openNextSubmission();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="undo"
          label={review.return}
          onPress={() => setOpenSheet("return")}
        />
        <Button icon="check" label={review.approve} onPress={() => setOpenSheet("approve")} />
      </ButtonRow>
      <ApproveSheet
        type={type}
        submission={submission}
        isOpen={openSheet === "approve"}
        onClose={closeSheet}
        onApproved={openNextSubmission}
      />
      <ReasonSheet
        {...sheetProps}
        title={review.returnTitle}
        fieldLabel={review.comment}
        placeholder={review.commentPlaceholder}
        requiredMessage={review.commentRequired}
        confirmLabel={review.return}
        onConfirm={(comment) => void returnSubmission(comment)}
      />
    </>
  );
}
