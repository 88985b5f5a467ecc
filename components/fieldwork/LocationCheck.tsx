import { Notice } from "@/components/ui/Notice";
import { LOW_ACCURACY_THRESHOLD_M } from "@/constants/limits";
import { REVIEW_FLAG_STYLES } from "@/constants/review-flags";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { WorkSubject } from "@/types/fieldwork";
import type { Fix } from "@/utils/capture-stamps";
import { calculateDistanceM } from "@/utils/distance";

/** The location check that the reviewer will see. A warning never blocks submitting. */
export function LocationCheck({ fix, target }: { fix: Fix; target: WorkSubject["target"] }) {
  const { fieldUpdate, reviewFlags, submissions } = useStrings();
  const { formatDistance } = useFormatter();
  const { accuracyM } = fix;

  function renderDistance({ name, radiusM, ...center }: NonNullable<typeof target>) {
    const distanceM = calculateDistanceM(fix, center);
    const distance = formatDistance(distanceM);
    if (distanceM <= radiusM) {
      const message = submissions.formatDistanceFrom(distance, name || submissions.reportLocation);
      return (
        <Notice tone="green" icon="map-marker-check" title={submissions.onSite} message={message} />
      );
    }
    return (
      <Notice
        {...REVIEW_FLAG_STYLES.off_site}
        title={reviewFlags.off_site.title}
        message={`${submissions.formatOffSite(distance, formatDistance(radiusM))} ${fieldUpdate.canStillSubmit}`}
      />
    );
  }

  return (
    <>
      {target && renderDistance(target)}
      {accuracyM !== null && accuracyM > LOW_ACCURACY_THRESHOLD_M && (
        <Notice
          {...REVIEW_FLAG_STYLES.low_accuracy}
          title={reviewFlags.low_accuracy.title}
          message={`${submissions.formatLowAccuracy(formatDistance(accuracyM))} ${fieldUpdate.canStillSubmit}`}
        />
      )}
    </>
  );
}
