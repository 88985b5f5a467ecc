import { ReviewFlagChips } from "@/components/fieldwork/SubmissionRows";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { STATUS_TONES } from "@/constants/statuses";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { QueuedSubmission } from "@/types/review";
import { joinMetadata } from "@/utils/text";

interface QueuedSubmissionRowProps {
  submission: QueuedSubmission;
  onPress: () => void;
}

export function QueuedSubmissionRow({ submission, onPress }: QueuedSubmissionRowProps) {
  const { fieldUpdate, survey } = useStrings();
  const { formatAge, formatPercent, selectTranslation } = useFormatter();
  const { taskTitle, templateTitle, packageName, assetName, siteName, progressPct } = submission;
  const surveyTitle = templateTitle && selectTranslation(templateTitle, submission.templateTitleBn);
  const title = taskTitle ?? surveyTitle ?? packageName ?? assetName ?? siteName;
  const locationName = [assetName, siteName, submission.projectName].find(
    (name) => name && name !== title,
  );
  return (
    <Row
      title={title ?? fieldUpdate.title}
      subtitle={joinMetadata(surveyTitle && survey.title, locationName, submission.submitterName)}
      stripeTone={STATUS_TONES[submission.reviewStatus]}
      leading={<Thumbnail source={submission.thumbnailUrl} fallbackIcon="clipboard-text-outline" />}
      trailing={
        progressPct !== null && <Text variant="bodyStrong">{formatPercent(progressPct)}</Text>
      }
      footer={
        submission.flags.length > 0 ? (
          <ReviewFlagChips flags={submission.flags} />
        ) : (
          <StatusChip status={submission.reviewStatus} />
        )
      }
      footerText={formatAge(submission.syncedAt)}
      onPress={onPress}
    />
  );
}
