import type { RouteGroup } from "@/app/navigation/route-group";
import { MergeReportsScreen } from "@/app/screens/review/MergeReportsScreen";
import { ReviewScreen } from "@/app/screens/review/ReviewScreen";
import { SurveyResponseReviewScreen } from "@/app/screens/review/SurveyResponseReviewScreen";
import { UpdateReviewScreen } from "@/app/screens/review/UpdateReviewScreen";
import { ReportLinkListener } from "@/components/triage/ReportLinkListener";
import type { SubmissionQueueFilters } from "@/types/review";

declare module "@/types/navigation" {
  interface StackParams {
    MergeReports: { reportId: string; otherReportIds?: string[] };
    SurveyResponseReview: { responseId: string; queue?: SubmissionQueueFilters };
    UpdateReview: { updateId: string; queue?: SubmissionQueueFilters };
  }
}

export const reviewRoutes: RouteGroup = {
  tabScreens: { Review: ReviewScreen },
  stackScreens: {
    MergeReports: MergeReportsScreen,
    SurveyResponseReview: SurveyResponseReviewScreen,
    UpdateReview: UpdateReviewScreen,
  },
  Root: ReportLinkListener,
};
