import { useEffect, type PropsWithChildren } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as "Optional". */
  hint?: string;
  error?: string;
}

/** A label above any control, and its error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  const { tones } = useTheme();

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
  }, [label, error]);

  return (
    <Section title={label} detail={hint}>
      {children}
      {error ? (
        <View style={styles.errorLine}>
          <Icon name="alert-circle" size={16} color={tones.red.text} />
          <Text role="alert" variant="label" tone="red" style={styles.error}>
            {error}
          </Text>
        </View>
      ) : null}
    </Section>
  );
}

export const useInputStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  invalid: { borderColor: tones.red.text, boxShadow: `0 0 0 1px ${tones.red.text}` },
  content: { flex: 1, minWidth: 0, padding: SPACING.md },
  icon: { paddingHorizontal: SPACING.md },
}));

const styles = StyleSheet.create({
  errorLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  error: { flex: 1 },
});
