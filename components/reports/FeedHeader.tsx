import { LanguageSwitch } from "@/components/app/LanguageSwitch";
import { NotificationBell } from "@/components/notifications/NotificationBell";
import { UnsentNotice } from "@/components/outbox/UnsentNotice";
import { UnfinishedReportNotice } from "@/components/reports/UnfinishedReportNotice";
import { HeaderCard } from "@/components/ui/HeaderCard";
import { FEED_RADIUS_M } from "@/constants/limits";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";

export function FeedHeader({ isAreaChosen }: { isAreaChosen: boolean }) {
  const { feed } = useStrings();
  const { formatDistance } = useFormatter();
  return (
    <>
      <HeaderCard
        variant="brand"
        title={isAreaChosen ? feed.chosenAreaTitle : feed.title}
        subtitle={feed.formatSubtitle(formatDistance(FEED_RADIUS_M))}
        subtitleIcon={isAreaChosen ? "map-marker" : "crosshairs-gps"}
        actions={
          <>
            <LanguageSwitch />
            <NotificationBell variant="onBrand" />
          </>
        }
      />
      <UnsentNotice />
      <UnfinishedReportNotice />
    </>
  );
}
