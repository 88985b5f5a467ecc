import { FeedHeader } from "@/components/reports/FeedHeader";
import { FeedList } from "@/components/reports/FeedList";
import { LocationPrompt } from "@/components/reports/LocationPrompt";
import { NewReportButton } from "@/components/reports/NewReportButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useFeedCenter } from "@/hooks/use-feed-center";

export function HomeScreen() {
  const { center, isChosen, location } = useFeedCenter();

  function refreshLocation() {
    if (!isChosen) void location.refresh();
  }

  return (
    <Screen>
      {center ? (
        <FeedList center={center} isAreaChosen={isChosen} onRefresh={refreshLocation} />
      ) : (
        <>
          <ScrollContent hasFloatingButton>
            <FeedHeader isAreaChosen={false} />
            <LocationPrompt location={location} />
          </ScrollContent>
          <NewReportButton />
        </>
      )}
    </Screen>
  );
}
