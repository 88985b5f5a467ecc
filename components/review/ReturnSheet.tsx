import { useSheetAction, type SheetState } from "@/components/triage/use-sheet-action";
import { Icon } from "@/components/ui/Icon";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useReturnSubmission } from "@/hooks/queries/review";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { Submission, SubmissionType } from "@/types/review";
import { formatDecisionMessage, listPresetComments } from "@/utils/review";

interface ReturnSheetProps extends SheetState {
  type: SubmissionType;
  submission: Submission;
  onReturned: () => void;
}

/** A preset comment returns the submission at once; any other comment is typed. */
export function ReturnSheet({ type, submission, onReturned, ...sheetState }: ReturnSheetProps) {
  const { review } = useStrings();
  const { colors } = useTheme();
  const mutation = useReturnSubmission(type, submission.id);
  const { submit, sheetProps } = useSheetAction(mutation, sheetState);
  const comments = listPresetComments(type, submission.flags).map(
    (name) => review.presetComments[name],
  );

  async function returnSubmission(comment: string) {
    if (mutation.isPending) return;
    if (await submit(comment, formatDecisionMessage(review.returned, submission))) onReturned();
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={review.returnTitle}
      message={review.returnMessage}
      fieldLabel={review.comment}
      placeholder={review.commentPlaceholder}
      requiredMessage={review.commentRequired}
      confirmLabel={review.return}
      onConfirm={(comment) => void returnSubmission(comment)}
    >
      <RowGroup>
        {comments.map((comment) => (
          <Row
            key={comment}
            title={comment}
            titleLineCount={0}
            trailing={<Icon name="send" size={20} color={colors.brandText} />}
            onPress={() => void returnSubmission(comment)}
          />
        ))}
      </RowGroup>
    </ReasonSheet>
  );
}
