import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADII, SPACING, type Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

/** A labelled action that a state view, notice or sheet renders as a button. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant | "disabled") {
  return {
    primary: { fill: colors.brand, border: colors.brand, text: colors.onBrand },
    secondary: { fill: "transparent", border: colors.inputBorder, text: colors.text },
    danger: { fill: tones.red.fill, border: tones.red.text, text: tones.red.text },
    text: { fill: "transparent", border: "transparent", text: colors.brandText },
    disabled: { fill: tones.grey.fill, border: tones.grey.fill, text: tones.grey.text },
  }[variant];
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { fill, border, text } = getButtonColors(useTheme(), isDisabled ? "disabled" : variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={text} />}
        <Text
          variant={isCompact ? "labelStrong" : "bodyStrong"}
          style={[styles.label, { color: text }]}
        >
          {label}
        </Text>
      </View>
      {isLoading && <ActivityIndicator color={text} aria-hidden style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  content: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  // The content keeps its size under the spinner, so that a row of buttons does not wrap. Android
  // treats the text colour "transparent" as unset, and draws black.
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: "center" },
});
