import type { ComponentProps } from "react";

import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { Thumbnail } from "@/components/ui/Thumbnail";
import { CATEGORY_ICONS } from "@/constants/categories";
import { STATUS_TONES } from "@/constants/statuses";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { ReportPreview } from "@/hooks/use-unsent-reports";
import type { Coordinates } from "@/platform/map-view";
import { calculateDistanceM } from "@/utils/distance";
import { joinMetadata } from "@/utils/text";

interface ReportRowProps extends Partial<ComponentProps<typeof Row>> {
  report: Omit<ReportPreview, "photoUrls">;
  /** Adds the distance from this location to the subtitle. */
  origin?: Coordinates | null;
  /** Ends the subtitle, such as a follower count or a component's name. */
  detail?: string | null;
}

export function ReportRow({ report, origin, detail, ...rowProps }: ReportRowProps) {
  const strings = useStrings();
  const { formatAge, formatProximity } = useFormatter();
  const distance = origin && formatProximity(calculateDistanceM(origin, report));
  return (
    <Row
      title={report.isHidden ? strings.report.hiddenTitle : report.description}
      subtitle={joinMetadata(strings.categories[report.category], distance, detail)}
      stripeTone={STATUS_TONES[report.status]}
      leading={
        <Thumbnail source={report.thumbnailUrl} fallbackIcon={CATEGORY_ICONS[report.category]} />
      }
      footer={<StatusChip status={report.status} />}
      footerText={formatAge(report.createdAt)}
      {...rowProps}
    />
  );
}
