import { use, type PropsWithChildren, type ReactNode } from "react";
import { View, type PressableProps } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IsInRowSlotContext } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING, type Tone } from "@/constants/theme";
import { useTextScale } from "@/hooks/use-text-scale";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

const MIN_TITLE_WIDTH = 110;

interface RowProps extends PropsWithChildren, Pick<PressableProps, "role" | "aria-checked"> {
  title: string;
  /** 0 means no limit. */
  titleLineCount?: number;
  subtitle?: string;
  stripeTone?: Tone;
  /** A `Thumbnail` or an `IconTile`. */
  leading?: ReactNode;
  /** Beside the title, and under it when space is short: a chip or a figure. */
  trailing?: ReactNode;
  /** The start and the end of the last line: usually a chip and an age. */
  footer?: ReactNode;
  footerText?: string;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  title,
  titleLineCount = 2,
  subtitle,
  stripeTone,
  leading,
  trailing,
  footer,
  footerText,
  hasChevron = false,
  children,
  ...pressableProps
}: RowProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const textScale = useTextScale();
  const rowStyle = [styles.row, !use(IsInRowSlotContext) && styles.standalone];
  const content = (
    <>
      {stripeTone && <View style={[styles.stripe, { backgroundColor: tones[stripeTone].text }]} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * textScale }]}>
            <Text variant="labelStrong" numberOfLines={titleLineCount}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
        {(footer !== undefined || footerText !== undefined) && (
          <View style={styles.line}>
            {footer}
            {footerText !== undefined && (
              <Text variant="caption" color="textMuted">
                {footerText}
              </Text>
            )}
          </View>
        )}
      </View>
      {hasChevron && <Icon name="chevron-right" size={20} color={colors.textMuted} />}
    </>
  );
  if (!pressableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable style={rowStyle} {...pressableProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  standalone: {
    overflow: "hidden",
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  leading: { alignSelf: "flex-start" },
  body: { flex: 1, gap: SPACING.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titles: { flexGrow: 1, gap: 2 },
}));
