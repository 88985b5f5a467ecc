import { useNavigation } from "@react-navigation/native";

import { LocalSubmissionRow } from "@/components/fieldwork/LocalSubmissionRow";
import { SurveyResponseRow, UpdateRow } from "@/components/fieldwork/SubmissionRows";
import { ListPreview } from "@/components/ui/ListPreview";
import { Quote } from "@/components/ui/Quote";
import { Text } from "@/components/ui/Text";
import type { QueryState } from "@/hooks/queries/query-state";
import type { SubmissionItem } from "@/hooks/use-local-submissions";
import type { Schemas } from "@/types/api";
import type { UpdateSummary } from "@/types/fieldwork";

type SentSubmission = UpdateSummary | Schemas["SurveyResponseSummary"];

function SentRow({ submission }: { submission: SentSubmission }) {
  const navigation = useNavigation();
  const { id, reviewStatus, reviewComment } = submission;
  const comment = reviewStatus === "returned" && <Quote text={reviewComment} numberOfLines={2} />;
  return "templateId" in submission ? (
    <SurveyResponseRow
      response={submission}
      onPress={() => navigation.navigate("SurveyResponseReview", { responseId: id })}
    >
      {comment}
    </SurveyResponseRow>
  ) : (
    <UpdateRow
      update={submission}
      onPress={() => navigation.navigate("UpdateReview", { updateId: id })}
    >
      {comment}
    </UpdateRow>
  );
}

interface SubmissionListProps {
  /** The title of the sheet that lists them all. */
  title: string;
  /** Loads further pages of `submissions`. */
  query?: QueryState;
  localItems: SubmissionItem[];
  submissions: SentSubmission[];
  emptyMessage?: string;
}

/** Unsent submissions first, and then those on the server, last captured first. */
export function SubmissionList({
  title,
  query,
  localItems,
  submissions,
  emptyMessage,
}: SubmissionListProps) {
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
    <ListPreview
      title={title}
      query={query}
      items={[...unsentItems, ...newestFirst]}
      getKey={(item) => item.id}
      renderItem={(item) =>
        "payload" in item ? <LocalSubmissionRow item={item} /> : <SentRow submission={item} />
      }
      isPinned={(item) => "payload" in item}
    />
  );
}
