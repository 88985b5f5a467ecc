import type { ComponentProps, PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { REVIEW_FLAG_STYLES } from "@/constants/review-flags";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { ReviewFlag, UpdateSummary } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

export const SUBMISSION_THUMBNAIL_SIZE = 56;

type RowOverrides = Partial<ComponentProps<typeof Row>>;
type ResponseSummary = Schemas["SurveyResponseSummary"];

/** `children` are chips that precede the flags. */
export function ReviewFlagChips({ flags, children }: PropsWithChildren<{ flags: ReviewFlag[] }>) {
  const { reviewFlags } = useStrings();
  if (flags.length === 0 && !children) return null;
  return (
    <View style={styles.chips}>
      {children}
      {flags.map((flag) => (
        <Chip key={flag} label={reviewFlags[flag].title} {...REVIEW_FLAG_STYLES[flag]} />
      ))}
    </View>
  );
}

interface SubmissionRowProps extends RowOverrides {
  title: string;
  submission: UpdateSummary | ResponseSummary;
}

/** A thumbnail is too small to carry a stamp, so the stamp is the row's subtitle. */
function SubmissionRow({ submission, ...rowProps }: SubmissionRowProps) {
  const { submissions } = useStrings();
  const { formatDateTime } = useFormatter();
  const isOnSite = submission.distanceM !== null && !submission.flags.includes("off_site");
  const stamp = joinMetadata(formatDateTime(submission.capturedAt), isOnSite && submissions.onSite);
  return (
    <Row
      subtitle={stamp}
      leading={
        <Thumbnail
          source={submission.thumbnailUrl}
          fallbackIcon="clipboard-text-outline"
          size={SUBMISSION_THUMBNAIL_SIZE}
        />
      }
      footer={
        <ReviewFlagChips flags={submission.flags}>
          <StatusChip status={submission.reviewStatus} />
        </ReviewFlagChips>
      }
      footerText={submission.submitterName}
      {...rowProps}
    />
  );
}

export function UpdateRow({ update, ...rowProps }: { update: UpdateSummary } & RowOverrides) {
  const { statuses } = useStrings();
  const { formatPercent } = useFormatter();
  const { packageName, componentName, assetName, taskTitle, siteName, condition } = update;
  const title = joinMetadata(
    packageName ?? componentName ?? taskTitle ?? assetName ?? siteName,
    condition && !packageName ? statuses[condition] : formatPercent(update.progressPct),
  );
  return <SubmissionRow submission={update} title={title} {...rowProps} />;
}

export function SurveyResponseRow({
  response,
  ...rowProps
}: { response: ResponseSummary } & RowOverrides) {
  const { selectTranslation } = useFormatter();
  const title = selectTranslation(response.templateTitle, response.templateTitleBn);
  return <SubmissionRow submission={response} title={title} {...rowProps} />;
}

const styles = StyleSheet.create({
  chips: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
