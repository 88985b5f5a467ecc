import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapSnippet } from "@/components/map/MapSnippet";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { PhotoHeader, type HeaderButtonVariant } from "@/components/ui/PhotoHeader";
import { PhotoPager } from "@/components/ui/PhotoPager";
import { ScrollContent, type ScrollContentProps } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { StatusChip } from "@/components/ui/StatusChip";
import { Text } from "@/components/ui/Text";
import { CATEGORY_ICONS } from "@/constants/categories";
import { STATUS_TONES } from "@/constants/statuses";
import { RADII, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useFormatter } from "@/hooks/use-formatter";
import { useStrings } from "@/hooks/use-strings";
import { createThemedStyles } from "@/hooks/use-theme";
import type { ReportPreview } from "@/hooks/use-unsent-reports";
import { useFeedAreaStore } from "@/stores/feed-area";
import { calculateDistanceM } from "@/utils/distance";
import { joinMetadata } from "@/utils/text";

const PHOTO_HEIGHT = 240;
/** The scroll offset past which floating buttons would cover the photo counter and the text. */
const OPAQUE_HEADER_OFFSET = PHOTO_HEIGHT / 2;

interface ReportDetailLayoutProps extends ScrollContentProps {
  report: ReportPreview;
  /** The button opposite the back button. */
  renderHeaderAction?: (variant: HeaderButtonVariant) => ReactNode;
  /** Follows the map. `children` come before it. */
  endContent?: ReactNode;
}

/** The parts of Report Detail that a sent and an unsent report have in common. */
export function ReportDetailLayout({
  report,
  renderHeaderAction,
  endContent,
  children,
  ...scrollProps
}: ReportDetailLayoutProps) {
  const styles = useStyles();
  const strings = useStrings();
  const { formatAge, formatProximity } = useFormatter();
  const { top } = useSafeAreaInsets();
  const [isPhotoScrolledAway, setIsPhotoScrolledAway] = useState(false);
  const lastLocation = useFeedAreaStore((area) => area.lastLocation);
  const distance =
    lastLocation &&
    formatProximity(calculateDistanceM(lastLocation, report), strings.report.formatAway);
  const icon = CATEGORY_ICONS[report.category];
  const tone = STATUS_TONES[report.status];
  const photos = report.photoUrls.map((source, index) => ({
    source,
    placeholder: index === 0 ? (report.thumbnailUrl ?? undefined) : undefined,
  }));

  return (
    <View style={styles.screen}>
      <ScrollContent
        {...scrollProps}
        onScroll={({ nativeEvent }) =>
          setIsPhotoScrolledAway(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
      >
        <View style={styles.hero}>
          <PhotoPager
            photos={photos}
            height={top + PHOTO_HEIGHT}
            bottomInset={RADII.header}
            style={styles.photos}
          />
          <View style={styles.sheetEdge} />
        </View>
        <View style={styles.heading}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.titles}>
            <View style={styles.titleLine}>
              <Text role="heading" variant="heading">
                {strings.categories[report.category]}
              </Text>
              <StatusChip status={report.status} />
            </View>
            <Text variant="caption" color="textMuted">
              {joinMetadata(distance, formatAge(report.createdAt))}
            </Text>
          </View>
        </View>
        {report.isHidden ? (
          <Notice
            icon="eye-off-outline"
            title={strings.report.hiddenTitle}
            message={strings.report.hiddenMessage}
          />
        ) : (
          <Text selectable>{report.description}</Text>
        )}
        {children}
        <Section title={strings.report.location}>
          <MapSnippet position={report} icon={icon} tone={tone} label={strings.newReport.pin} />
        </Section>
        {endContent}
      </ScrollContent>
      <PhotoHeader
        title={strings.categories[report.category]}
        isOpaque={isPhotoScrolledAway}
        renderAction={renderHeaderAction}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The negative margins cancel the scroll view's padding and gap.
  hero: { marginHorizontal: -SCREEN_MARGIN, marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
  photos: { borderRadius: 0 },
  sheetEdge: {
    height: RADII.header,
    marginTop: -RADII.header,
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    backgroundColor: colors.background,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
}));
