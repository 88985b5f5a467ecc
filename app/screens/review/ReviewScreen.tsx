import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native";

import { ReportQueue } from "@/components/review/ReportQueue";
import type { ReviewSection } from "@/components/review/ReviewHeader";
import { SubmissionQueue } from "@/components/review/SubmissionQueue";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps, TabParamList } from "@/types/navigation";

/** The route's params are the screen's whole state, so any screen can link to a filtered queue. */
export function ReviewScreen() {
  const navigation = useNavigation<ScreenProps<"Review">["navigation"]>();
  const { params = { section: "reports" } } = useRoute<RouteProp<TabParamList, "Review">>();

  function changeSection(section: ReviewSection) {
    if (section !== params.section) navigation.replaceParams({ section });
  }

  return (
    <Screen>
      {params.section === "reports" ? (
        <ReportQueue
          filters={params}
          onChangeFilters={(filters) =>
            navigation.replaceParams({ ...filters, section: "reports" })
          }
          onChangeSection={changeSection}
        />
      ) : (
        <SubmissionQueue
          filters={params}
          onChangeFilters={(filters) =>
            navigation.replaceParams({ ...filters, section: "fieldwork" })
          }
          onChangeSection={changeSection}
        />
      )}
    </Screen>
  );
}
