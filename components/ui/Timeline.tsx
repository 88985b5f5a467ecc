import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING, type Tone } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/use-theme";

export interface TimelineStep {
  key: string;
  title: string;
  /** Omit it for a step that has not happened yet, which is drawn hollow. */
  tone?: Tone;
  time?: string;
  note?: string | null;
  /** Shown under the note, such as a photo. */
  content?: ReactNode;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Card role="list" style={styles.card}>
      {steps.map(({ key, title, tone, time, note, content }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={key} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[styles.dot, tone ? { backgroundColor: tones[tone].text } : styles.hollow]}
              />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.body, !isLast && styles.spaced]}>
              <View style={styles.heading}>
                <Text
                  variant="labelStrong"
                  color={tone ? "text" : "textMuted"}
                  style={styles.title}
                >
                  {title}
                </Text>
                {time !== undefined && (
                  <Text variant="caption" color="textMuted">
                    {time}
                  </Text>
                )}
              </View>
              {note ? (
                <Text variant="label" color="textMuted">
                  {note}
                </Text>
              ) : null}
              {content ? <View style={styles.content}>{content}</View> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0 },
  step: { flexDirection: "row", gap: SPACING.md },
  rail: { alignItems: "center", paddingTop: 3 },
  dot: { width: 14, height: 14, borderRadius: RADII.full },
  hollow: { borderWidth: 2, borderColor: colors.inputBorder },
  connector: { flex: 1, width: 2, marginBottom: -3, backgroundColor: colors.border },
  body: { flex: 1, gap: SPACING.xs },
  content: { marginTop: SPACING.xs },
  spaced: { paddingBottom: SPACING.lg },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  title: { flexGrow: 1, maxWidth: "100%" },
}));
