import { StyleSheet, View } from "react-native";

import { QueuePosition } from "@/components/review/QueuePosition";
import { IconButton } from "@/components/ui/IconButton";
import { SPACING } from "@/constants/theme";
import { useNextSubmission } from "@/hooks/use-next-submission";
import { useOpenSubmission } from "@/hooks/use-open-submission";
import { useStrings } from "@/hooks/use-strings";
import type { Submission, SubmissionQueueFilters } from "@/types/review";

interface QueueNavigationProps {
  submission: Submission;
  queue: SubmissionQueueFilters;
}

/** A submission's position in its queue, and a button that leaves it undecided for the next one. */
export function QueueNavigation({ submission, queue }: QueueNavigationProps) {
  const { review } = useStrings();
  const openSubmission = useOpenSubmission();
  const nextSubmission = useNextSubmission(submission, queue);
  return (
    <>
      <QueuePosition submissionId={submission.id} queue={queue} />
      {nextSubmission && (
        <View style={styles.skipButton}>
          <IconButton
            variant="plain"
            icon="chevron-right"
            label={review.skip}
            onPress={() => openSubmission(nextSubmission, { queue, action: "replace" })}
          />
        </View>
      )}
    </>
  );
}

// The negative margin aligns the glyph, and not its touch target, with the screen margin.
const styles = StyleSheet.create({ skipButton: { marginHorizontal: -SPACING.md } });
