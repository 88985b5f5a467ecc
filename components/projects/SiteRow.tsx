import { useState } from "react";

import { TargetMap } from "@/components/fieldwork/TargetMap";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { ENTITY_ICONS } from "@/constants/history";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import type { Project } from "@/types/billing";

/** Opens a map of the site with its radius. */
export function SiteRow({ site }: { site: Project["sites"][number] }) {
  const { projects } = useStrings();
  const { formatDistance } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const radiusText = projects.formatRadius(formatDistance(site.radiusM));
  return (
    <>
      <Row
        title={site.name}
        subtitle={radiusText}
        leading={<IconTile icon={ENTITY_ICONS.site} tone="green" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={site.name}>
        <TargetMap target={site} />
        <Text color="textMuted">{radiusText}</Text>
      </Sheet>
    </>
  );
}
