import { StyleSheet, View } from "react-native";

import type { Action } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone } from "@/constants/theme";
import { useTextScale } from "@/hooks/use-text-scale";
import { useTheme } from "@/hooks/use-theme";

const MIN_TEXT_WIDTH = 116;

interface NoticeProps {
  tone?: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function Notice({ tone = "grey", icon, title, message, action }: NoticeProps) {
  const { colors, tones } = useTheme();
  const { text, fill } = tones[tone];
  const flexBasis = MIN_TEXT_WIDTH * useTextScale();
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        <View
          role={tone === "red" ? "alert" : undefined}
          aria-live="polite"
          style={[styles.texts, { flexBasis }]}
        >
          <Text variant="labelStrong" tone={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <View style={[styles.actionPill, { backgroundColor: colors.surface }]}>
              <Text variant="labelStrong" tone={tone} style={styles.actionLabel}>
                {action.label}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, gap: 2, paddingVertical: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  actionPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.header,
  },
  actionLabel: { textAlign: "center" },
});
