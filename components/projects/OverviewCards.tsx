import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Skeleton, SkeletonGroup } from "@/components/ui/Skeleton";
import { StackedBar } from "@/components/ui/StackedBar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { STATUS_TONES } from "@/constants/statuses";
import { MIN_TOUCH_SIZE, SPACING, type Tone } from "@/constants/theme";
import { useOverview } from "@/hooks/queries/projects";
import { getQueryPhase } from "@/hooks/queries/query-state";
import { useFormatter } from "@/hooks/use-formatter";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useStrings } from "@/hooks/use-strings";
import type { Schemas } from "@/types/api";

interface FigureProps {
  value: string;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

function FigureTile({ value, label, tone, onPress }: FigureProps) {
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
      <Card style={styles.tileCard}>
        <Text variant="title" tone={tone}>
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}

function OverviewFigures({ figures }: { figures: Schemas["Overview"] }) {
  const openTab = useOpenTab();
  const { overview, statuses } = useStrings();
  const { formatNumber } = useFormatter();
  const { openReports, countLimit, medianDaysToFix, fixWindowDays } = figures;
  const reportCounts = openReports.map(({ count }) => count);
  const allCounts = [...reportCounts, figures.pendingReviewCount, figures.overdueTaskCount];

  function formatTotal(...counts: number[]): string {
    const total = counts.reduce((sum, count) => sum + count, 0);
    return formatNumber(total) + (counts.includes(countLimit) ? "+" : "");
  }

  const notes = [
    medianDaysToFix === null
      ? overview.formatNoFixesNote(fixWindowDays)
      : overview.formatMedianNote(figures.fixSampleCount, fixWindowDays),
    allCounts.includes(countLimit) && overview.formatLimitNote(formatNumber(countLimit)),
  ];

  return (
    <>
      <Card style={styles.reportsCard}>
        <Touchable onPress={() => openTab("Review", { section: "reports" })} style={styles.total}>
          <Text variant="display">{formatTotal(...reportCounts)}</Text>
          <Text variant="caption" color="textMuted">
            {overview.openReports}
          </Text>
        </Touchable>
        <StackedBar
          hasLegend={false}
          segments={openReports.map(({ status, count }) => ({
            label: statuses[status],
            value: count,
            tone: STATUS_TONES[status],
          }))}
        />
        <View style={styles.statuses}>
          {openReports.map(({ status, count }) => (
            <Touchable
              key={status}
              aria-label={`${formatTotal(count)} ${statuses[status]}`}
              onPress={() => openTab("Review", { section: "reports", statuses: [status] })}
              style={styles.status}
            >
              <Text variant="bodyStrong">{formatTotal(count)}</Text>
              <Chip label={statuses[status]} tone={STATUS_TONES[status]} />
            </Touchable>
          ))}
        </View>
      </Card>
      <View style={styles.tiles}>
        <FigureTile
          value={medianDaysToFix === null ? "–" : formatNumber(medianDaysToFix)}
          label={overview.daysToFix}
          onPress={() => openTab("Review", { section: "reports", statuses: ["fixed"] })}
        />
        <FigureTile
          value={formatTotal(figures.pendingReviewCount)}
          label={overview.pendingReviews}
          onPress={() => openTab("Review", { section: "fieldwork" })}
        />
        <FigureTile
          value={formatTotal(figures.overdueTaskCount)}
          label={overview.overdueTasks}
          tone={figures.overdueTaskCount > 0 ? "red" : undefined}
          onPress={() => openTab("Tasks", { scope: "all", filter: "overdue" })}
        />
      </View>
      <Text variant="caption" color="textMuted">
        {notes.filter(Boolean).join(" ")}
      </Text>
    </>
  );
}

function OverviewSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="45%" height={36} />
        <Skeleton height={8} />
        <Skeleton width="80%" height={32} />
        <Skeleton width="80%" height={32} />
      </Card>
      <View style={styles.tiles}>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton width="60%" height={38} />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}

export function OverviewCards() {
  const { common, overview } = useStrings();
  const query = useOverview();
  if (query.data) return <OverviewFigures figures={query.data} />;
  if (getQueryPhase(query) === "loading") return <OverviewSkeleton />;
  return (
    <Notice
      tone="amber"
      icon="sync-alert"
      title={overview.unavailable}
      action={{ label: common.retry, onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  reportsCard: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  total: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  statuses: { flexDirection: "row", flexWrap: "wrap" },
  status: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: "50%",
    flexDirection: "row",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { minWidth: "28%", flexGrow: 1 },
  tileCard: { flexGrow: 1, gap: 0, padding: SPACING.md },
});
