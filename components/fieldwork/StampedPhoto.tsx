import type { ComponentProps } from "react";

import { PhotoPager } from "@/components/ui/PhotoPager";
import { PhotoStamp } from "@/components/ui/PhotoStamp";
import { useFormatFix } from "@/hooks/use-format-fix";
import { useFormatter } from "@/hooks/use-formatter";
import type { Schemas } from "@/types/api";
import type { UpdateSummary } from "@/types/fieldwork";
import { joinMetadata } from "@/utils/text";

type LayoutProps = Pick<ComponentProps<typeof PhotoPager>, "height" | "inlineOverlay">;

interface StampedPhotoProps extends LayoutProps {
  source: string;
  placeholder?: string;
  stamp: Schemas["PhotoStamp"];
  submitterName?: string;
}

/** A field photo with its time, submitter and position, which the full-screen viewer keeps. */
export function StampedPhoto({
  source,
  placeholder,
  stamp,
  submitterName,
  ...layoutProps
}: StampedPhotoProps) {
  const { formatTimestamp } = useFormatter();
  const formatFix = useFormatFix();
  const overlay = (
    <PhotoStamp
      title={joinMetadata(formatTimestamp(stamp.capturedAt), submitterName)}
      detail={stamp.fix ? formatFix(stamp.fix) : undefined}
    />
  );
  return <PhotoPager photos={[{ source, placeholder, overlay }]} {...layoutProps} />;
}

export function UpdatePhoto({ update, ...layoutProps }: LayoutProps & { update: UpdateSummary }) {
  const fix = { lat: update.photoLat, lng: update.photoLng, accuracyM: update.accuracyM };
  return (
    <StampedPhoto
      source={update.photoUrl}
      placeholder={update.thumbnailUrl}
      stamp={{ capturedAt: update.capturedAt, fix }}
      submitterName={update.submitterName}
      {...layoutProps}
    />
  );
}
