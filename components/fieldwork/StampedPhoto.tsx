import { PhotoPager } from "@/components/ui/PhotoPager";
import { PhotoStamp } from "@/components/ui/PhotoStamp";
import { useFormatFix } from "@/hooks/use-format-fix";
import { useFormatter } from "@/hooks/use-formatter";
import type { Schemas } from "@/types/api";
import type { UpdateSummary } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

interface StampedPhotoProps {
  source: string;
  placeholder?: string;
  stamp: Schemas["PhotoStamp"];
  submitterName?: string;
  height?: number;
}

/** A field photo with its time, submitter and position, which the full-screen viewer keeps. */
export function StampedPhoto({ stamp, submitterName, height, ...photo }: StampedPhotoProps) {
  const { formatTimestamp } = useFormatter();
  const formatFix = useFormatFix();
  const overlay = (
    <PhotoStamp
      title={joinMetadata(formatTimestamp(stamp.capturedAt), submitterName)}
      detail={stamp.fix ? formatFix(stamp.fix) : undefined}
    />
  );
  return <PhotoPager photos={[{ ...photo, overlay }]} height={height} />;
}

export function UpdatePhoto({ update, height }: { update: UpdateSummary; height?: number }) {
  const fix = { lat: update.photoLat, lng: update.photoLng, accuracyM: update.accuracyM };
  return (
    <StampedPhoto
      source={update.photoUrl}
      placeholder={update.thumbnailUrl}
      stamp={{ capturedAt: update.capturedAt, fix }}
      submitterName={update.submitterName}
      height={height}
    />
  );
}
