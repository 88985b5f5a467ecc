import { TargetMap } from "@/components/fieldwork/TargetMap";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { useFormatter } from "@/hooks/use-formatter";
import { useLocation } from "@/hooks/use-location";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import { calculateDistanceM } from "@/utils/distance";

export function TaskLocation({ target }: { target: Schemas["LocationTarget"] }) {
  const { submissions, taskDetail } = useStrings();
  const { formatDistance } = useFormatter();
  const { fix, permission, requestPermission } = useLocation();

  function renderDistance(distanceM: number) {
    if (distanceM <= target.radiusM) {
      return <Chip tone="green" icon="map-marker-check" label={submissions.onSite} />;
    }
    return <Chip icon="walk" label={taskDetail.formatAway(formatDistance(distanceM))} />;
  }

  return (
    <>
      <TargetMap target={target} />
      <Row
        leading={<IconTile icon="flag" tone="green" size={36} />}
        title={target.name || taskDetail.reportLocation}
        subtitle={taskDetail.formatRadius(formatDistance(target.radiusM))}
        trailing={fix && renderDistance(calculateDistanceM(fix, target))}
      />
      {permission === "undetermined" && (
        <Button
          isCompact
          variant="text"
          icon="crosshairs-gps"
          label={taskDetail.showDistance}
          onPress={() => void requestPermission()}
        />
      )}
    </>
  );
}
