import { ASSET_ICONS } from "@/constants/assets";
import { CATEGORY_ICONS } from "@/constants/categories";
import type { Strings } from "@/constants/i18n";
import type { IconName } from "@/constants/icons";
import { STATUS_TONES, type Status } from "@/constants/statuses";
import type { Tone } from "@/constants/theme";
import type { Pin } from "@/utils/map-pins";

interface PinAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  /** What kind of record it is, where the title does not say so. */
  kind?: string;
  status?: Status;
}

export function getPinAppearance(pin: Pin, strings: Strings): PinAppearance {
  switch (pin.layer) {
    case "reports":
      return {
        icon: CATEGORY_ICONS[pin.category],
        tone: STATUS_TONES[pin.status],
        title: strings.categories[pin.category],
        status: pin.status,
      };
    case "assets":
      return {
        icon: ASSET_ICONS[pin.type],
        tone: STATUS_TONES[pin.condition],
        title: pin.name,
        kind: strings.assetTypes[pin.type],
        status: pin.condition,
      };
    case "sites":
      return { icon: "hard-hat", tone: "violet", title: pin.name, kind: strings.map.site };
    case "projects":
      return {
        icon: "briefcase",
        tone: STATUS_TONES[pin.status],
        title: pin.name,
        kind: strings.map.project,
        status: pin.status,
      };
  }
}
