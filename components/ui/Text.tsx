import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName, TextVariant, Tone } from "@/constants/theme";
import { useTextStyle } from "@/hooks/use-text-style";
import { useTheme } from "@/hooks/use-theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color`. */
  tone?: Tone;
}

const BANGLA_LETTER_PATTERN = /[\u0985-\u09b9]/;

export function Text({ variant = "body", color = "text", tone, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const hasBanglaText =
    typeof props.children === "string" && BANGLA_LETTER_PATTERN.test(props.children);
  const { font, maxFontSizeMultiplier } = useTextStyle(variant, hasBanglaText);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[font, { color: tone ? tones[tone].text : colors[color] }, style]}
      {...props}
    />
  );
}
