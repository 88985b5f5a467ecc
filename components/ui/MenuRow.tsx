import type { ReactNode } from "react";

import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuRow({ icon, tone = "amber", ...rowProps }: MenuRowProps) {
  return <Row leading={<IconTile icon={icon} tone={tone} size={36} />} hasChevron {...rowProps} />;
}
