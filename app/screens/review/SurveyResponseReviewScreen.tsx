import { View } from "react-native";

import { ReviewFlagNotices } from "@/components/fieldwork/ReviewFlagNotices";
import { SurveyAnswers } from "@/components/fieldwork/SurveyAnswers";
import { TargetMap } from "@/components/fieldwork/TargetMap";
import { QueueNavigation } from "@/components/review/QueueNavigation";
import { SubmissionLayout } from "@/components/review/SubmissionLayout";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { DetailSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useSurveyResponse } from "@/hooks/queries/submissions";
import { useFormatter } from "@/hooks/use-formatter";
import { useStaffAccess } from "@/hooks/use-staff-access";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import type { ScreenProps } from "@/types/navigation";
import { joinMetadata } from "@/utils/text";

/** A survey that records no position, or belongs to no location, has no map. */
function ResponseMap({ response }: { response: Schemas["SurveyResponse"] }) {
  const { lat, lng, targetLat, targetLng, radiusM } = response;
  if (lat === null || lng === null) return null;
  if (targetLat === null || targetLng === null || radiusM === null) return null;
  return <TargetMap target={{ lat: targetLat, lng: targetLng, radiusM }} position={{ lat, lng }} />;
}

export function SurveyResponseReviewScreen({ route }: ScreenProps<"SurveyResponseReview">) {
  const { responseId, queue } = route.params;
  const { review, survey } = useStrings();
  const { formatDateTime, selectTranslation } = useFormatter();
  const canDecide = useStaffAccess().canAssign;
  const query = useSurveyResponse(responseId);
  return (
    <Screen
      title={canDecide ? review.surveyTitle : survey.title}
      headerTrailing={
        queue && query.data && <QueueNavigation submission={query.data} queue={queue} />
      }
    >
      <QueryView query={query} skeleton={<DetailSkeleton isTitleFirst />}>
        {(response) => (
          <SubmissionLayout
            key={response.id}
            type="survey_response"
            submission={response}
            queue={queue}
            query={query}
          >
            <View>
              <Text role="heading" variant="title">
                {selectTranslation(response.templateTitle, response.templateTitleBn)}
              </Text>
              <Text variant="caption" color="textMuted">
                {joinMetadata(
                  response.assetName ?? response.siteName,
                  formatDateTime(response.capturedAt),
                  response.submitterName,
                )}
              </Text>
            </View>
            <ReviewFlagNotices submission={response} />
            <ResponseMap response={response} />
            <Section title={review.answers}>
              <SurveyAnswers response={response} />
            </Section>
          </SubmissionLayout>
        )}
      </QueryView>
    </Screen>
  );
}
