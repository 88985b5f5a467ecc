import { useNavigation } from "@react-navigation/native";

import { getPinAppearance } from "@/components/map/pin-appearance";
import { ReportRow } from "@/components/reports/ReportRow";
import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { StatusChip } from "@/components/ui/StatusChip";
import { useReport } from "@/hooks/queries/reports";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useUnsentReports } from "@/hooks/use-unsent-reports";
import type { Coordinates } from "@/platform/map-view";
import { calculateDistanceM } from "@/utils/distance";
import type { Pin, ReportPin } from "@/utils/map-pins";
import { joinMetadata } from "@/utils/text";

interface PinPreviewRowProps<PinType = Pin> {
  pin: PinType;
  /** The phone's location, from which the distance is shown. */
  origin: Coordinates | null;
}

const THUMBNAIL_SIZE = 72;

function useOpenPin() {
  const navigation = useNavigation();
  return function openPin(pin: Pin) {
    switch (pin.layer) {
      case "reports":
        return navigation.navigate("ReportDetail", { reportId: pin.id });
      case "assets":
        return navigation.navigate("AssetDetail", { assetId: pin.id });
      case "sites":
        return navigation.navigate("ProjectDetail", { projectId: pin.projectId });
      case "projects":
        return navigation.navigate("ProjectDetail", { projectId: pin.id });
    }
  };
}

/** Shows what the pin itself carries, so it needs no request. */
function BasicPreviewRow({ pin, origin }: PinPreviewRowProps) {
  const strings = useStrings();
  const { formatProximity, formatPercent } = useFormatter();
  const openPin = useOpenPin();
  const { icon, tone, title, kind, status } = getPinAppearance(pin, strings);
  return (
    <Row
      title={title}
      subtitle={joinMetadata(
        pin.layer === "sites" ? pin.projectName : kind,
        origin && formatProximity(calculateDistanceM(origin, pin)),
        pin.layer === "projects" && strings.map.formatProgress(formatPercent(pin.progressPct)),
      )}
      stripeTone={tone}
      leading={<IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />}
      footer={
        status ? <StatusChip status={status} /> : <Chip label={strings.map.site} tone={tone} />
      }
      footerText={strings.map.open}
      onPress={() => openPin(pin)}
    />
  );
}

function ReportPreviewRow({ pin, origin }: PinPreviewRowProps<ReportPin>) {
  const strings = useStrings();
  const { formatNumber } = useFormatter();
  const openPin = useOpenPin();
  const unsentReport = useUnsentReports().find(({ id }) => id === pin.id);
  const { data: sentReport } = useReport(pin.id, { enabled: !unsentReport });
  const report = sentReport ?? unsentReport;
  if (!report) return <BasicPreviewRow pin={pin} origin={origin} />;
  const followerCount = sentReport?.followerCount;
  return (
    <ReportRow
      report={report}
      origin={origin}
      detail={
        followerCount ? strings.report.formatFollowerCount(formatNumber(followerCount)) : null
      }
      footerText={strings.map.open}
      onPress={() => openPin(pin)}
    />
  );
}

export function PinPreviewRow({ pin, origin }: PinPreviewRowProps) {
  return pin.layer === "reports" ? (
    <ReportPreviewRow pin={pin} origin={origin} />
  ) : (
    <BasicPreviewRow pin={pin} origin={origin} />
  );
}
