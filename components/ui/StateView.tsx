import { StyleSheet, View } from "react-native";

import { Button, type Action } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import { SPACING, type Tone } from "@/constants/theme";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

export interface StateViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

/** Takes the place of content that is empty or unavailable, and offers the next action. */
export function StateView({
  icon,
  tone = "amber",
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps) {
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 80} />
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="textMuted" style={styles.centered}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxxl,
  },
  compact: { gap: SPACING.md, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  texts: { alignSelf: "stretch", gap: SPACING.sm },
  centered: { textAlign: "center" },
  button: { minWidth: 180, maxWidth: "100%" },
});
