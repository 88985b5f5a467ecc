import { useNavigation } from "@react-navigation/native";

import { DistanceChip } from "@/components/fieldwork/DistanceChip";
import { TargetMap } from "@/components/fieldwork/TargetMap";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { useFormatter } from "@/hooks/use-formatter";
import { useLocation } from "@/hooks/use-location";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";
import { calculateDistanceM } from "@/utils/distance";

/** Any farther, a map that also showed the user would make the site too small to read. */
const MAX_MAPPED_DISTANCE_M = 1500;

interface TaskLocationProps {
  target: Schemas["LocationTarget"];
  assetId: string | null;
}

/** Where the work is. When that is the task's asset, the row opens it. */
export function TaskLocation({ target, assetId }: TaskLocationProps) {
  const navigation = useNavigation();
  const { taskDetail } = useStrings();
  const { formatDistance } = useFormatter();
  const { fix, permission, requestPermission } = useLocation();
  const distanceM = fix ? calculateDistanceM(fix, target) : Infinity;
  // On site, the user's pin would cover the target's.
  const isApproaching = fix && distanceM > target.radiusM && distanceM <= MAX_MAPPED_DISTANCE_M;

  const openAsset =
    target.kind === "asset" && assetId
      ? () => navigation.navigate("AssetDetail", { assetId })
      : undefined;

  return (
    <>
      <TargetMap target={target} position={isApproaching ? fix : undefined} positionIcon="walk" />
      <Row
        leading={<IconTile icon="flag" tone="green" size={36} />}
        title={target.name || taskDetail.reportLocation}
        subtitle={taskDetail.formatRadius(formatDistance(target.radiusM))}
        footer={fix ? <DistanceChip position={fix} target={target} /> : undefined}
        hasChevron={openAsset !== undefined}
        onPress={openAsset}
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
