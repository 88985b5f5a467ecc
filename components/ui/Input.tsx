import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { useInputStyles } from "@/components/ui/Field";
import { RADII, SPACING } from "@/constants/theme";
import { useTextStyle } from "@/hooks/use-text-style";
import { useTheme } from "@/hooks/use-theme";

export interface InputProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Shows a short code large, spaced and centred. */
  isCode?: boolean;
}

/** The unlabelled box that `TextField` and `SearchField` share. */
export function Input({
  leading,
  trailing,
  isInvalid,
  isCode,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const { font, maxFontSizeMultiplier } = useTextStyle(isCode ? "title" : "body", true);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.frame,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brandText}
        keyboardAppearance={isDark ? "dark" : "light"}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.content,
          styles.input,
          { fontSize: font.fontSize, color: colors.text },
          isCode && styles.code,
          // A line height misaligns the text of a single-line input on iOS.
          props.multiline && [styles.multiline, { lineHeight: font.lineHeight }],
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    alignSelf: "stretch",
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  code: { fontWeight: "800", letterSpacing: SPACING.sm, textAlign: "center" },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: "top" },
});
