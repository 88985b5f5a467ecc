import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ApproveSheet } from "@/components/review/ApproveSheet";
import { ReturnSheet } from "@/components/review/ReturnSheet";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useNextSubmission } from "@/hooks/use-next-submission";
import { useOpenSubmission } from "@/hooks/use-open-submission";
import { useStrings } from "@/hooks/use-strings";
import type { Submission, SubmissionQueueFilters, SubmissionType } from "@/types/review";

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
  const nextSubmission = useNextSubmission(submission, queue);
  const [openSheet, setOpenSheet] = useState<"approve" | "return" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function openNextSubmission() {
    if (!queue || !navigation.isFocused()) return;
    if (nextSubmission) openSubmission(nextSubmission, { queue, action: "replace" });
    else navigation.goBack();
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
      <ReturnSheet
        type={type}
        submission={submission}
        isOpen={openSheet === "return"}
        onClose={closeSheet}
        onReturned={openNextSubmission}
      />
    </>
  );
}
