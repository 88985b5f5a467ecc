import { Chip } from "@/components/ui/Chip";
import type { Tone } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Coordinates } from "@/platform/map-view";
import { calculateDistanceM } from "@/utils/distance";

interface DistanceChipProps {
  position: Coordinates;
  target: Coordinates & { radiusM: number };
  offSiteTone?: Tone;
}

/** Whether the user is on site now, or else how far away. */
export function DistanceChip({ position, target, offSiteTone }: DistanceChipProps) {
  const { submissions, taskDetail } = useStrings();
  const { formatDistance } = useFormatter();
  const distanceM = calculateDistanceM(position, target);
  if (distanceM <= target.radiusM) {
    return <Chip tone="green" icon="map-marker-check" label={submissions.onSite} />;
  }
  const label = taskDetail.formatAway(formatDistance(distanceM));
  return <Chip tone={offSiteTone} icon="walk" label={label} />;
}
