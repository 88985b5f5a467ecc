import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { ReviewFlag } from "@/types/fieldwork";

/** Red flags question the evidence itself; amber ones give context. */
export const REVIEW_FLAG_STYLES: Record<ReviewFlag, { icon: IconName; tone: Tone }> = {
  off_site: { icon: "map-marker-remove", tone: "red" },
  mock_location: { icon: "map-marker-question", tone: "red" },
  duplicate_photo: { icon: "image-multiple", tone: "red" },
  low_accuracy: { icon: "crosshairs-question", tone: "amber" },
  clock_skew: { icon: "clock-alert-outline", tone: "amber" },
  progress_decreased: { icon: "trending-down", tone: "amber" },
  task_changed: { icon: "account-switch", tone: "amber" },
};
