import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { MapPin } from "@/components/ui/MapPin";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { StateView } from "@/components/ui/StateView";
import { ENTITY_ICONS } from "@/constants/history";
import { STREET_SPAN } from "@/constants/map";
import { RADII } from "@/constants/theme";
import { useAdapters } from "@/context/AppProvider";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import type { Project } from "@/types/billing";
import { fitRegion } from "@/utils/map-viewport";

/** A project can have thousands of sites; the Map tab clusters them all. */
const PAGE_SIZE = 20;
/** Leaves room for a pin, which is drawn above its position. */
const REGION_PADDING_RATIO = 1.9;

export function SitesSection({ project }: { project: Project }) {
  const { MapView } = useAdapters();
  const { common, projects } = useStrings();
  const { formatDistance } = useFormatter();
  const { isDark } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedId, setSelectedId] = useState<string>();
  const sites = project.sites.slice(0, visibleCount);

  if (sites.length === 0) {
    return (
      <StateView
        icon={ENTITY_ICONS.site}
        title={projects.noSites}
        message={projects.addInBackOffice}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <MapView
          key={sites.length}
          isStatic
          isDark={isDark}
          accessibilityLabel={projects.sitesMap}
          initialRegion={fitRegion(sites, REGION_PADDING_RATIO, STREET_SPAN.latDelta)}
          markers={sites.map(({ id, lat, lng }) => ({
            id,
            position: { lat, lng },
            content: (
              <MapPin icon={ENTITY_ICONS.site} tone="green" isSelected={id === selectedId} />
            ),
            contentKey: String(id === selectedId),
            zIndex: id === selectedId ? 1 : 0,
          }))}
          style={styles.map}
        />
      </View>
      <RowGroup>
        {sites.map(({ id, name, radiusM }) => (
          <Row
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            title={name}
            subtitle={projects.formatRadius(formatDistance(radiusM))}
            leading={
              <IconTile icon={ENTITY_ICONS.site} tone={id === selectedId ? "brand" : "green"} />
            }
            onPress={() => setSelectedId(id)}
          />
        ))}
      </RowGroup>
      {project.sites.length > visibleCount && (
        <Button
          variant="text"
          label={common.showMore}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.card },
  map: { height: 200 },
});
