import { useNavigation } from "@react-navigation/native";

import { LocalSubmissionRow } from "@/components/fieldwork/LocalSubmissionRow";
import { SurveyResponseRow, UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { Quote } from "@/components/ui/Quote";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import type { SubmissionItem } from "@/hooks/use-local-submissions";
import type { Schemas } from "@/types/api";
import type { UpdateSummary } from "@/types/fieldwork";

interface SubmissionListProps {
  localItems: SubmissionItem[];
  submissions: (UpdateSummary | Schemas["SurveyResponseSummary"])[];
  emptyMessage?: string;
}

/** Unsent submissions first, and then those on the server, last captured first. */
export function SubmissionList({ localItems, submissions, emptyMessage }: SubmissionListProps) {
  const navigation = useNavigation();
  // An item whose response was lost is still queued although the server has it.
  const unsentItems = localItems.filter((item) => !submissions.some(({ id }) => id === item.id));
  const newestFirst = [...submissions].sort(
    (first, second) => Date.parse(second.capturedAt) - Date.parse(first.capturedAt),
  );

  if (unsentItems.length + submissions.length === 0) {
    return emptyMessage ? (
      <Text variant="label" color="textMuted">
        {emptyMessage}
      </Text>
    ) : null;
  }
  return (
    <RowGroup>
      {unsentItems.map((item) => (
        <LocalSubmissionRow key={item.id} item={item} />
      ))}
      {newestFirst.map((submission) => {
        const { id, reviewStatus, reviewComment } = submission;
        const comment = reviewStatus === "returned" && (
          <Quote text={reviewComment} numberOfLines={2} />
        );
        return "templateId" in submission ? (
          <SurveyResponseRow
            key={id}
            response={submission}
            onPress={() => navigation.navigate("SurveyResponseReview", { responseId: id })}
          >
            {comment}
          </SurveyResponseRow>
        ) : (
          <UpdateRow
            key={id}
            update={submission}
            onPress={() => navigation.navigate("UpdateReview", { updateId: id })}
          >
            {comment}
          </UpdateRow>
        );
      })}
    </RowGroup>
  );
}
