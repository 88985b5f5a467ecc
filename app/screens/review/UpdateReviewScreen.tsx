import { ReviewFlagNotices } from "@/components/fieldwork/ReviewFlagNotices";
import { UpdatePhoto } from "@/components/fieldwork/StampedPhoto";
import { TargetMap } from "@/components/fieldwork/TargetMap";
import { PhotoComparison } from "@/components/review/PhotoComparison";
import { QueueNavigation } from "@/components/review/QueueNavigation";
import { SubmissionLayout } from "@/components/review/SubmissionLayout";
import { UpdateProgressCard } from "@/components/review/UpdateProgressCard";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { useUpdate } from "@/hooks/queries/submissions";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { ScreenProps } from "@/types/navigation";

const PHOTO_HEIGHT = 200;

export function UpdateReviewScreen({ route }: ScreenProps<"UpdateReview">) {
  const { updateId, queue } = route.params;
  const { review, fieldUpdate } = useStrings();
  const canDecide = useStaffAccess().canAssign;
  const query = useUpdate(updateId);
  return (
    <Screen
      title={canDecide ? review.updateTitle : fieldUpdate.title}
      headerTrailing={
        queue && query.data && <QueueNavigation submission={query.data} queue={queue} />
      }
    >
      <QueryView query={query}>
        {(update) => (
          <SubmissionLayout
            key={update.id}
            type="field_update"
            submission={update}
            queue={queue}
            query={query}
          >
            <UpdatePhoto update={update} height={PHOTO_HEIGHT} />
            <ReviewFlagNotices submission={update} />
            <TargetMap
              target={{ lat: update.targetLat, lng: update.targetLng, radiusM: update.radiusM }}
              position={{ lat: update.photoLat, lng: update.photoLng }}
            />
            <UpdateProgressCard update={update} />
            {update.previousApprovedUpdate && (
              <PhotoComparison previous={update.previousApprovedUpdate} current={update} />
            )}
          </SubmissionLayout>
        )}
      </QueryView>
    </Screen>
  );
}
