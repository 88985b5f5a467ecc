import { Notice } from "@/components/ui/Notice";
import { REVIEW_FLAG_STYLES } from "@/constants/review-flags";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { ReviewFlag } from "@/types/fieldwork";

type FlaggedSubmission = Pick<
  Schemas["SurveyResponseSummary"],
  "flags" | "distanceM" | "radiusM" | "accuracyM"
>;

/** The result of the location check, and one notice for each review flag. */
export function ReviewFlagNotices({ submission }: { submission: FlaggedSubmission }) {
  const { reviewFlags, submissions } = useStrings();
  const { formatDistance } = useFormatter();
  const { flags, distanceM, radiusM, accuracyM } = submission;

  function getMessage(flag: ReviewFlag) {
    if (flag === "off_site" && distanceM !== null && radiusM !== null) {
      return submissions.formatOffSite(formatDistance(distanceM), formatDistance(radiusM));
    }
    if (flag === "low_accuracy" && accuracyM !== null) {
      return submissions.formatLowAccuracy(formatDistance(accuracyM));
    }
    return reviewFlags[flag].message;
  }

  return (
    <>
      {distanceM !== null && !flags.includes("off_site") && (
        <Notice
          tone="green"
          icon="map-marker-check"
          title={submissions.onSite}
          message={submissions.formatOnSite(formatDistance(distanceM))}
        />
      )}
      {flags.map((flag) => (
        <Notice
          key={flag}
          title={reviewFlags[flag].title}
          message={getMessage(flag)}
          {...REVIEW_FLAG_STYLES[flag]}
        />
      ))}
    </>
  );
}
