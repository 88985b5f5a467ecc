import { PhotoPager } from "@/components/ui/PhotoPager";
import { PhotoStamp } from "@/components/ui/PhotoStamp";
import { Section } from "@/components/ui/Section";
import { Timeline, type TimelineStep } from "@/components/ui/Timeline";
import { OPEN_REPORT_STATUSES, STATUS_TONES } from "@/constants/statuses";
import type { Report } from "@/hooks/queries/reports";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";

const STATUS_CHAIN: Report["status"][] = [...OPEN_REPORT_STATUSES, "fixed"];

function listRemainingStatuses(status: Report["status"]) {
  const index = STATUS_CHAIN.indexOf(status);
  return index < 0 ? [] : STATUS_CHAIN.slice(index + 1);
}

export function ReportTimeline({ report }: { report: Report }) {
  const strings = useStrings();
  const { formatDateTime, selectTranslation } = useFormatter();
  const getAgencyName = (agency: Report["agency"]) =>
    agency ? selectTranslation(agency.name, agency.nameBn) : strings.report.noAgency;

  const completionPhoto = report.completionPhotoUrl && (
    <PhotoPager
      height={160}
      photos={[
        {
          source: report.completionPhotoUrl,
          overlay: <PhotoStamp title={strings.report.completionPhoto} />,
        },
      ]}
    />
  );

  const pastSteps = report.timeline.map((event, index): TimelineStep => {
    // Only a transfer adds an event without changing the status.
    const isTransfer = report.timeline[index - 1]?.status === event.status;
    return {
      key: String(index),
      title: isTransfer
        ? strings.report.formatTransferred(getAgencyName(event.agency))
        : strings.statuses[event.status],
      tone: STATUS_TONES[event.status],
      time: formatDateTime(event.at),
      note: event.note,
      content: event.status === "fixed" && completionPhoto,
    };
  });
  const futureSteps = listRemainingStatuses(report.status).map((status) => ({
    key: status,
    title: strings.statuses[status],
  }));

  return (
    <Section title={strings.report.progress} detail={getAgencyName(report.agency)}>
      <Timeline steps={[...pastSteps, ...futureSteps]} />
    </Section>
  );
}
